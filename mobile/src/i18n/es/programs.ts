import type { Translation } from '@splitstep/shared/i18n/translation';
import type { programs as english } from '../en/programs';

export const programs: Translation<typeof english> = {
  title: 'Programas',
  mine: 'Mis programas',
  past: 'Programas anteriores',
  emptyTitle: 'Aún no hay programas',
  emptyMessage: 'Los clínics, las ligas y los cursos aparecerán aquí cuando el club los publique.',
  filterLabel: 'Tipo de programa',
  filters: { all: 'Todo', program: 'Programas', clinic: 'Clínics', league: 'Ligas' },
  kinds: { program: 'Programa', clinic: 'Clínic', league: 'Liga' },

  weekly: 'Cada {{weekday}}, {{time}}',
  nextSession: 'Próxima: {{date}}, {{time}}',
  free: 'Gratis',
  spotsTaken: 'Plazas ocupadas',
  sessionsLeft_one: 'Queda {{count}} de {{sessionCount}} sesiones',
  sessionsLeft_other: 'Quedan {{count}} de {{sessionCount}} sesiones',
  availability: {
    spotsLeft_one: 'Queda {{count}} plaza',
    spotsLeft_other: 'Quedan {{count}} plazas',
    full: 'Completo',
    waiting: '{{waitingCount}} en espera',
    closed: 'Inscripción cerrada',
    finished: 'Terminado',
    cancelled: 'Cancelado',
  },
  status: {
    enrolled: 'Tienes plaza',
    pending: 'Sin pagar',
    offered: 'Plaza ofrecida',
    waitlisted: 'N.º {{position}} en espera',
  },

  about: 'Descripción',
  schedule: 'Calendario',
  sessionFinished: 'Terminada',
  cancelledTitle: 'El club ha cancelado este programa',
  cancelledMessage: 'Quienes tenían plaza reciben el reembolso completo.',
  enroll: 'Inscribirme',
  finishEnrolling: 'Terminar inscripción',
  enrolled: 'Tienes plaza',
  policy: {
    fullRefund: 'Reembolso completo si te das de baja hasta el {{date}}, {{time}}.',
    fullThenPartialRefund:
      'Reembolso completo si te das de baja hasta el {{date}}, {{time}}; después, el {{percent}}\u00a0% hasta que empiece.',
    partialRefund: 'Empieza pronto: si te das de baja antes, te devolvemos el {{percent}}\u00a0%.',
    noRefund: 'El plazo de reembolso ha terminado: si te das de baja, no se devuelve el importe.',
  },

  waitlist: {
    join: 'Unirme a la lista de espera',
    terms:
      'Esperar es gratis. Cuando haya plaza para ti, tendrás hasta {{hours}} h para aceptarla.',
    position: 'N.º {{position}} en la lista de espera',
    joinedInstead:
      'Se acaba de ocupar la última plaza, así que estás en la lista de espera. No te hemos cobrado.',
  },
  offer: {
    title: 'Hay una plaza para ti',
    held: 'Te la guardamos',
    timeLeft: 'quedan\u00a0{{countdown}}',
    take: 'La quiero',
    accept: 'Aceptar plaza',
    expiredTitle: 'Tu oferta ha caducado',
    expiredMessage: 'Ya no te guardamos la plaza.',
  },

  withdraw: {
    enrolled: {
      action: 'Darme de baja',
      title: '¿Dejas tu plaza?',
      message: 'Tu plaza en {{program}} quedará libre para otra persona.',
      confirm: 'Sí, darme de baja',
      keep: 'Conservar mi plaza',
      done: 'Te has dado de baja.',
    },
    offered: {
      action: 'Rechazar',
      title: '¿Rechazas la plaza?',
      message:
        'La plaza en {{program}} pasará a la siguiente persona y saldrás de la lista de espera.',
      confirm: 'Sí, rechazar',
      keep: 'Conservar la oferta',
      done: 'Has rechazado la oferta.',
    },
    waitlisted: {
      action: 'Salir de la lista',
      title: '¿Sales de la lista de espera?',
      message: 'Si vuelves a la lista de {{program}}, empezarás por el final.',
      confirm: 'Sí, salir',
      keep: 'Seguir esperando',
      done: 'Has salido de la lista de espera.',
    },
  },
  refund: {
    full: 'Reembolso completo',
    partial: 'Reembolso del {{percent}}\u00a0%',
    toCard: 'A tu tarjeta',
    toCredit: 'A tu saldo del club',
    none: 'Sin reembolso',
    tooLate: 'El plazo de reembolso del club ha terminado.',
    nothingPaid: 'No has pagado nada por esta plaza.',
    issued: 'Te has dado de baja. Te devolvemos {{amount}}.',
  },

  standings: {
    title: 'Clasificación',
    live: 'En directo',
    emptyTitle: 'Aún no hay resultados',
    emptyMessage: 'La tabla aparecerá cuando el club publique los primeros resultados.',
    columns: {
      rank: '#',
      participantName: 'Participante',
      played: 'PJ',
      won: 'PG',
      lost: 'PP',
      points: 'Pts',
    },
    spokenRow:
      'Puesto {{rank}}, {{participantName}}, jugados {{played}}, ganados {{won}}, perdidos {{lost}}, puntos {{points}}',
  },
};
