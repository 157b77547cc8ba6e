import type { Translation } from '@splitstep/shared/i18n/translation';
import type { notifications as english } from '../en/notifications';

export const notifications: Translation<typeof english> = {
  channelName: 'Avisos del club',
  switchedClub: 'Has cambiado a {{club}}.',
  inbox: {
    title: 'Buzón',
    new: 'Nuevo',
    unreadCount_one: '{{count}} sin leer',
    unreadCount_other: '{{count}} sin leer',
    emptyTitle: 'Aún no hay nada',
    emptyMessage: 'Aquí llegan los recordatorios, las invitaciones y las ofertas de tus clubes.',
  },
  settings: {
    title: 'Notificaciones',
    open: 'Ajustes de notificaciones',
    heading: 'Quiero recibir',
    reminders: { title: 'Recordatorios', description: '24 horas y 2 horas antes de jugar' },
    waitlist: { title: 'Lista de espera', description: 'Cuando haya plaza o pista para ti' },
    offers: { title: 'Ofertas', description: 'Ofertas para socios de tus clubes' },
    footnote:
      'Las invitaciones y los cambios en tus reservas o pagos se envían siempre. Todo llega también a tu buzón.',
  },
  permission: {
    title: 'Notificaciones desactivadas',
    homeMessage: 'Verás tus recordatorios aquí, en Inicio.',
    settingsMessage: 'Permítelas en este teléfono para recibir avisos.',
    waitlistMessage: 'Permítelas para saber cuándo hay plaza.',
    turnOn: 'Activar',
    openSettings: 'Ajustes',
  },
  reminders: { title: 'Recordatorios', manage: 'Gestionar', startsIn: 'Juegas en {{duration}}' },
  announcements: {
    title: 'Novedades del club',
    kinds: { news: 'Noticia', offer: 'Oferta para socios' },
    missingTitle: 'Esta publicación no está disponible',
    missingMessage: 'Las últimas noticias y ofertas del club están en Inicio.',
  },
};
