import type { Refusal } from '@splitstep/shared/api/errors';
import { translatorFor } from './translator';

const t = translatorFor('en');

export const describeRefusal = ({ code, details }: Refusal): string =>
  t(`errors.${code}`, { ...details });
