import type { Translation } from '@splitstep/shared/i18n/translation';
import type { deletion as english } from '../en/deletion';

export const deletion: Translation<typeof english> = {};
