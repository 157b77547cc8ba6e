import type { Translation } from '@splitstep/shared/i18n/translation';
import type { legal as english } from '../en/legal';

export const legal: Translation<typeof english> = {};
