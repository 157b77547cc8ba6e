import { errors } from '@splitstep/shared/i18n/es/errors';
import type { Translation } from '@splitstep/shared/i18n/translation';
import type { en } from '../en';
import { signIn } from './signIn';

export const es: Translation<typeof en> = {
  errors,
  signIn,
};
