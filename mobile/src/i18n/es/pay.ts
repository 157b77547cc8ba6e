import type { Translation } from '@splitstep/shared/i18n/translation';
import type { pay as english } from '../en/pay';

export const pay: Translation<typeof english> = {
  payWith: 'Pagar con',
  card: 'Tarjeta',
  credit: 'Saldo del club',
  creditAvailable: '{{amount}} disponibles',
  creditShort: '{{amount}} disponibles · faltan {{missing}}',
  membership: 'Membresía',
  includedInPlan: 'Incluido en tu plan',
  sessionsLeft_one: 'Queda {{count}} sesión',
  sessionsLeft_other: 'Quedan {{count}} sesiones',

  confirm: 'Confirmar',
  priced: '{{action}} · {{price}}',
  oneSession: '1 sesión',
  included: 'Incluido',

  deskTitle: 'El saldo se vende en recepción',
  deskMessage: 'Pide en {{club}} que te añadan saldo y paga con él aquí.',
  deskMessageShort: 'Pide en {{club}} que te añadan {{missing}} o más de saldo y paga con él aquí.',
  needsConnection: 'No tienes conexión. Conéctate para pagar.',
  held: 'Te lo guardamos · quedan {{left}}',
  holdLapsed: 'Se acabó el tiempo. Confirma para intentarlo de nuevo.',
  declinedTitle: 'Tarjeta rechazada: {{reason}}',
  declinedMessage: 'No se ha cobrado nada. Puedes intentarlo de nuevo.',
  repricedTitle: 'El precio ahora es {{amount}}',
  repricedMessage: 'Antes era {{shown}}. Todavía no se ha cobrado nada.',
  refundedTitle: 'Pago reembolsado',
  unansweredTitle: 'Aún no hemos podido confirmar tu pago',
  unansweredMessage: 'Confirma de nuevo para terminar. No pagarás dos veces.',

  wentThrough: 'Tu pago se ha completado.',
  restored: 'Tu pago con tarjeta de {{amount}} se ha completado y la compra ya es tuya.',
  restoredRefund: 'No se pudo completar una compra, así que devolvemos {{amount}} a tu tarjeta.',
};
