import type { Translation } from '@splitstep/shared/i18n/translation';
import type { legal as english } from '../en/legal';

export const legal: Translation<typeof english> = {
  privacy: 'Privacidad',
  privacySummary: 'Qué guardamos y quién lo ve',
  deletion: 'Eliminación de la cuenta',
};
