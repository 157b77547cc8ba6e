import { errors } from '@splitstep/shared/i18n/es/errors';
import { notices } from '@splitstep/shared/i18n/es/notices';
import type { Translation } from '@splitstep/shared/i18n/translation';
import type { en } from '../en';
import { signIn } from './signIn';

export const es: Translation<typeof en> = {
  errors,
  notices,
  signIn,
};
