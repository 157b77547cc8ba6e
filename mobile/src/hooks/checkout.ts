import type { Payment } from '@splitstep/shared/api/types';
import { MAX_RESTORED_RECEIPTS } from '@splitstep/shared/api/values';
import { formatMoney } from '@splitstep/shared/utils/money';
import { skipToken, useQuery } from '@tanstack/react-query';
import { api } from '../api/client';
import { myKey, queryClient } from '../api/queryClient';
import { showToast } from '../components/toast';
import { i18n } from '../i18n';
import type { BillingService } from '../ports/billing';
import { useSession } from '../stores/session';
import { useClub } from './clubs';
import { useLocale } from './format';
import { useServices } from './services';

const RESTORE_AGAIN_MS = 30_000;

/** A card needs a processor on both sides: the server's gateway and the app's billing. */
export function useAcceptsCard(): boolean {
  const { billing } = useServices();
  return useClub().acceptsCard && billing !== undefined;
}

function describeRestored({ amount, currency, refunds }: Payment, locale: string): string {
  const isRefunded = refunds.some(({ reason }) => reason === 'unfulfilled');
  return i18n.t(isRefunded ? 'pay.restoredRefund' : 'pay.restored', {
    amount: formatMoney(amount, currency, locale),
  });
}

async function handInReceipts(billing: BillingService, locale: string): Promise<null> {
  const unsent = [...(await billing.restore())];
  while (unsent.length > 0) {
    const receipts = unsent.splice(0, MAX_RESTORED_RECEIPTS);
    const { items } = await api('restoreReceipts', { receipts });
    if (items.length === 0) continue;
    showToast({ message: items.map((payment) => describeRestored(payment, locale)).join(' ') });
    void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'me' });
  }
  return null;
}

/**
 * At start-up and after sign-in, settles charges whose receipts never reached the server. As a
 * query, it waits out a lost connection and runs once for each player.
 */
export function useReceiptRecovery() {
  const { billing } = useServices();
  const locale = useLocale();
  useQuery({
    queryKey: myKey('receipts'),
    queryFn: billing ? () => handInReceipts(billing, locale) : skipToken,
    enabled: useSession(({ user }) => user !== null && !user.deletionRequestedAt),
    staleTime: Infinity,
    gcTime: 0,
    refetchInterval: ({ state }) => state.status === 'error' && RESTORE_AGAIN_MS,
  });
}

export function recoverReceipts() {
  void queryClient.invalidateQueries({ queryKey: myKey('receipts') });
}
