import type { notices as english } from '../en/notices';
import type { Translation } from '../translation';

export const notices: Translation<typeof english> = {
  headline: '{{title}} · {{club}}',
  someone: 'Alguien',
  refund: 'Te devolvemos {{amount}}.',
  mailFooter: 'Abre Splitstep para ver los detalles.\n\n{{club}}',
  kinds: {
    reminder: { title: 'Juegas pronto', body: '{{what}}, {{when}}.' },
    invited: { title: '{{who}} te invita a jugar', body: '{{what}}, {{when}}. ¿Te apuntas?' },
    guestAccepted: { title: '{{who}} se apunta', body: '{{what}}, {{when}}.' },
    guestDeclined: {
      title: '{{who}} no puede ir',
      body: '{{what}}, {{when}}. Su plaza vuelve a estar libre.',
    },
    guestRemoved: { title: 'Ya no estás en una reserva', body: '{{what}}, {{when}}.' },
    guestJoined: { title: '{{who}} se ha unido al partido', body: '{{what}}, {{when}}.' },
    bookingMoved: {
      title: '{{who}} ha cambiado tu partido',
      body: 'Ahora es en {{what}}, {{when}}.',
    },
    bookingCancelled: {
      title: 'Tu partido se ha cancelado',
      body: 'Ya no se juega en {{what}}, {{when}}.',
    },
    bookingCancelledByClub: {
      title: 'El club ha cancelado tu reserva',
      body: 'Ya no se juega en {{what}}, {{when}}.',
    },
    bookingCancelledWithPlan: {
      title: 'Tu reserva se ha cancelado',
      body: 'Ya no se juega en {{what}}, {{when}}: ha terminado la membresía que la incluía.',
    },
    shareRequested: {
      title: '{{who}} divide el coste',
      body: 'Tu parte de {{what}}, {{when}} es de {{amount}}.',
    },
    sharePaid: { title: '{{who}} ha pagado su parte', body: '{{amount}} por {{what}}, {{when}}.' },
    shareRefunded: {
      title: 'Te hemos devuelto tu parte',
      body: '{{amount}} por {{what}}, {{when}}.',
    },
    slotFreed: {
      title: 'Ha quedado una pista libre',
      body: '{{what}}, {{when}}. Es para quien reserve primero.',
    },
    waitlistOffer: {
      title: 'Hay una plaza para ti',
      body: 'Te guardamos la plaza en {{what}} hasta el {{when}}.',
    },
    offerExpired: {
      title: 'Tu oferta ha caducado',
      body: 'Ya no te guardamos la plaza en {{what}}.',
    },
    programCancelled: {
      title: 'El club ha cancelado un programa',
      body: '{{what}} no sigue adelante.',
    },
    renewalFailed: {
      title: 'Tu membresía no se ha renovado',
      body: 'No hemos podido cobrar {{what}}. Págala en tu cartera para conservarla.',
    },
    planEnded: { title: 'Tu membresía ha terminado', body: '{{what}} ya no está en vigor.' },
    orderReady: {
      title: 'Tu pedido está listo',
      body: 'Recógelo en recepción con el código {{what}}.',
    },
    orderRefunded: {
      title: 'Pedido reembolsado',
      body: 'El club ha reembolsado el pedido {{what}}.',
    },
    paymentRefunded: {
      title: 'Pago con tarjeta reembolsado',
      body: 'Ya no podíamos completar la compra.',
    },
    memberOffer: { title: 'Oferta para socios', body: '{{what}}' },
  },
};
