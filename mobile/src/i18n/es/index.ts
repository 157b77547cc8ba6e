export { errors } from '@splitstep/shared/i18n/es/errors';
export { common } from './common';
export { status } from './status';
