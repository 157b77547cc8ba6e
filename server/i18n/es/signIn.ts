import type { Translation } from '@splitstep/shared/i18n/translation';
import type { signIn as english } from '../en/signIn';

export const signIn: Translation<typeof english> = {
  subject: '{{code}} es tu código de Splitstep',
  text: 'Tu código para entrar en Splitstep es {{code}}. Sirve durante {{minutes}} minutos.\n\nSi no lo has pedido, puedes ignorar este mensaje.',
};
