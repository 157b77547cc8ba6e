import type { Sport } from '@splitstep/shared/api/types';
import { i18n } from '../i18n';
import { dotted } from './text';

/** "Padel · Tennis" */
export const sportNames = (sports: readonly Sport[]): string =>
  dotted(...sports.map((sport) => i18n.t(`common.sports.${sport}`)));
