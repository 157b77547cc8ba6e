import type { Translation } from '@splitstep/shared/i18n/translation';
import type { programs as english } from '../en/programs';

export const programs: Translation<typeof english> = {};
