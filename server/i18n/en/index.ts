import { errors } from '@splitstep/shared/i18n/en/errors';
import { notices } from '@splitstep/shared/i18n/en/notices';
import { signIn } from './signIn';

export const en = {
  errors,
  notices,
  signIn,
};
