import type { Translation } from '@splitstep/shared/i18n/translation';
import type { me as english } from '../en/me';

export const me: Translation<typeof english> = {
  atClub: 'En {{club}}',
  editDetails: 'Editar tus datos',
  account: 'Cuenta',
  profile: {
    title: 'Perfil',
    summary: 'Nombre, teléfono e idioma',
    name: 'Nombre',
    nameMissing: 'Escribe tu nombre.',
    phone: 'Teléfono (opcional)',
    phoneHint: 'Los demás socios nunca lo ven.',
    phoneNotValid: 'Escribe un número como +34 600 123 456, o déjalo vacío.',
    emailHint: 'Inicias sesión con esta dirección.',
    saved: 'Perfil guardado',
  },
  notificationsSummary: 'Recordatorios, lista de espera y ofertas',
  language: {
    title: 'Idioma',
    en: 'English',
    es: 'Español',
    hint: 'También se usa en tus correos y notificaciones.',
  },
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Aún no se han guardado.',
    confirm: 'Descartar',
    keep: 'Seguir editando',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Tus reservas y tu saldo se quedan en tu cuenta. Para volver necesitarás un código enviado a {{email}}.',
  },
};
