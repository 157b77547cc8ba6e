import type { Translation } from '@splitstep/shared/i18n/translation';
import type { deletion as english } from '../en/deletion';

export const deletion: Translation<typeof english> = {
  title: 'Eliminar cuenta',
  summary: 'Mira qué pasará antes de decidir',
  request: 'Solicitar la eliminación',
  keepAccount: 'Conservar mi cuenta',
  readNotice: 'Leer el aviso de eliminación',
  noEffects: 'No tienes reservas propias ni saldo en ningún club.',
  steps: {
    title: 'Qué pasará',
    requestTitle: 'De inmediato',
    requestMessage:
      'Tus próximas reservas se cancelan según las normas de cada club, sales de los partidos de tus amigos, las renovaciones se detienen y se cierra tu sesión en todos tus dispositivos.',
    erasureTitle: 'En un plazo de {{days}} días',
    erasureMessage:
      'Se borran tu nombre, tu correo y tu teléfono. Hasta entonces, inicia sesión si cambias de idea.',
  },
  effect: {
    booking: 'Se cancelará',
    share: 'Solo recuperas tu parte de {{amount}} si otra persona la paga',
    program: 'Dejas tu plaza',
    plan: 'No se renovará',
    sessions_one: '{{count}} sesión',
    sessions_other: '{{count}} sesiones',
    credit: 'Saldo del club',
    settlement:
      'El saldo y los bonos no se abonan automáticamente. Avisamos a soporte de lo que queda por liquidar contigo.',
  },
  refund: {
    card: '{{amount}} de vuelta a tu tarjeta',
    credit: '{{amount}} de vuelta como saldo',
    pack: 'La sesión vuelve a tu bono',
    none: 'Sin reembolso',
  },
  confirm: {
    title: '¿Eliminar tu cuenta?',
    message: 'Las reservas y plazas canceladas no se recuperan, aunque cambies de idea.',
    action: 'Eliminar mi cuenta',
  },
  result: {
    requested: 'Eliminación solicitada. Se ha cerrado tu sesión en todos tus dispositivos.',
    previewChanged: 'Tus reservas o reembolsos han cambiado. Revísalos y vuelve a solicitarla.',
  },
  pending: {
    overline: 'Eliminación solicitada',
    title: 'Tu cuenta se borrará a más tardar el {{date}}',
    message: '¿Has cambiado de idea? Aún puedes conservarla.',
    keptTitle: 'Qué recuperas',
    keptMessage: 'Tus clubes, tu historial y el saldo o los bonos que aún tengas.',
    cancelledTitle: 'Qué no',
    cancelledMessage:
      'Las reservas y plazas canceladas. La renovación automática sigue desactivada.',
    withdrawn: 'Qué bien que vuelvas. Tu cuenta no se eliminará.',
  },
};
