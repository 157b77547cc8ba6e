import type { Payment } from '@splitstep/shared/api/types';
import { i18n } from '../../i18n';
import type { Format } from '../../utils/format';

/** "$40.00", "1 session" or "Included". */
export function formatAmountPaid(
  { method, amount }: Pick<Payment, 'method' | 'amount'>,
  format: Format,
): string {
  if (method === 'pack') return i18n.t('pay.oneSession');
  return method === 'membership' ? i18n.t('pay.included') : format.money(amount);
}
