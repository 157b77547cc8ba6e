import { errors } from '@splitstep/shared/i18n/en/errors';
import { signIn } from './signIn';

export const en = {
  errors,
  signIn,
};
