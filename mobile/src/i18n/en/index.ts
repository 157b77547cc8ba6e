export { errors } from '@splitstep/shared/i18n/en/errors';
export { common } from './common';
export { status } from './status';
