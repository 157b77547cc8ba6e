import type { Translation } from '@splitstep/shared/i18n/translation';
import type { notifications as english } from '../en/notifications';

export const notifications: Translation<typeof english> = {};
