export { errors } from '@splitstep/shared/i18n/es/errors';
export { common } from './common';
export { pay } from './pay';
export { status } from './status';
export { shell } from './shell';
export { signIn } from './signIn';
export { clubs } from './clubs';
export { me } from './me';
