import type { CartLine } from '@splitstep/shared/api/types';
import { sum } from '@splitstep/shared/utils/money';
import { i18n } from '../../i18n';

/** From here down, the count is worth telling. */
export const LOW_STOCK = 3;

export const describeStock = (count: number): string =>
  count === 0 ? i18n.t('shop.soldOut') : i18n.t('errors.out_of_stock', { count });

export const countItems = (lines: CartLine[]): string =>
  i18n.t('shop.items', { count: sum(lines.map(({ qty }) => qty)) });
