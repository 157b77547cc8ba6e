import type { Translation } from '@splitstep/shared/i18n/translation';
import type { signIn as english } from '../en/signIn';

export const signIn: Translation<typeof english> = {
  email: {
    title: 'Tu pista, a tres toques',
    message: 'Reserva, invita a tus amigos y sigue a tu club.',
    label: 'Correo electrónico',
    placeholder: 'tu@ejemplo.com',
    hint: 'Sin contraseña: te enviaremos un código.',
    notValid: 'Escribe una dirección como tu@ejemplo.com.',
    send: 'Enviar código',
  },
  code: {
    overline: 'Ya casi está',
    title: 'Revisa tu correo',
    message: 'Enviamos un código a {{email}}.',
    label: 'Código de {{length}} dígitos',
    submit: 'Iniciar sesión',
    changeEmail: 'Cambiar correo',
    resend: 'Reenviar código',
    resent: 'Te hemos enviado un código nuevo.',
  },
  welcome: {
    overline: 'Te damos la bienvenida',
    title: '¿Cómo te llamas?',
    message: 'Así te encontrarán tus amigos del club.',
    otherAccount: 'Usar otra cuenta',
  },
};
