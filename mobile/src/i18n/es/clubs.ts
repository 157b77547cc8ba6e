import type { Translation } from '@splitstep/shared/i18n/translation';
import type { clubs as english } from '../en/clubs';

export const clubs: Translation<typeof english> = {
  title: 'Clubes',
  yours: 'Tus clubes',
  switchFrom: '{{club}}, cambiar de club',
  joinAnother: 'Unirme a otro club',
  first: {
    overline: 'Hola, {{name}}',
    title: 'Únete a tu primer club',
    message: 'Búscalo por su nombre o escribe el código que te den en recepción.',
  },
  search: {
    label: 'Nombre o código del club',
    results: 'Resultados',
    suggested: 'Clubes a los que unirte',
    join: 'Unirme',
    joinClub: 'Unirme a {{club}}',
    open: 'Abrir',
    openClub: 'Abrir {{club}}',
    none: 'No se encontró ningún club',
    noneHint: 'Revisa lo que has escrito. Un club privado solo se encuentra con su código.',
  },
  info: {
    title: 'Información del club',
    summary: 'Horario, contacto y normas',
    hours: 'Horario',
    hoursToday: 'Horario de hoy',
    allDay: 'Abierto 24 horas',
    closed: 'Cerrado',
    zone: 'Todas las horas son las del club (hora de {{zone}}).',
    contact: 'Contacto',
    call: 'Llamar a recepción',
    write: 'Escribir al club',
    noApp: 'Este dispositivo no tiene una app para eso.',
  },
  policy: {
    title: 'Normas del club',
    booking: 'Reservar',
    advance_one: 'Reserva con hasta {{count}} día de antelación.',
    advance_other: 'Reserva con hasta {{count}} días de antelación.',
    fairShare: 'Límite por jugador',
    limit_one: 'Puedes tener {{count}} reserva pendiente a la vez.',
    limit_other: 'Puedes tener hasta {{count}} reservas pendientes a la vez.',
    rescheduling: 'Cambiar de hora',
    moveUntil: 'Cambia una reserva hasta {{hours}} h antes de que empiece.',
    moveAnyTime: 'Cambia una reserva hasta que empiece.',
    cancelling: 'Cancelar',
    cancelAnyTime: 'Reembolso total hasta que empiece el juego.',
    cancelThenPart:
      'Reembolso total hasta {{hours}} h antes del inicio, y del {{percent}}% después.',
    cancelThenNothing:
      'Reembolso total hasta {{hours}} h antes del inicio; después no hay reembolso.',
  },
  leave: {
    action: 'Dejar este club',
    title: '¿Dejar {{club}}?',
    message:
      'Tus membresías aquí dejarán de renovarse y saldrás de las listas de espera. Tu saldo y tus bonos seguirán aquí si vuelves.',
    confirm: 'Dejar el club',
    stay: 'Quedarme',
    done: 'Has dejado {{club}}.',
  },
};
