import type { Payment } from '@splitstep/shared/api/types';
import { MAX_RESTORED_RECEIPTS } from '@splitstep/shared/api/values';
import { inBatches } from '@splitstep/shared/utils/batches';
import { formatMoney } from '@splitstep/shared/utils/money';
import { useQuery } from '@tanstack/react-query';
import { api } from '../api/client';
import { myKey, queryClient, refetch } from '../api/queryClient';
import { releaseHold } from '../api/releaseHold';
import { showToast } from '../components/toast';
import { i18n } from '../i18n';
import type { BillingService } from '../ports/billing';
import { listAbandonedHolds } from '../stores/holds';
import { useSession } from '../stores/session';
import { useLocale } from './format';
import { useServices } from './services';

const RETRY_INTERVAL_MS = 30_000;
const recoveryKey = myKey('checkoutRecovery');

function describeRestored({ amount, currency, refunds }: Payment, locale: string): string {
  const isRefunded = refunds.some(({ reason }) => reason === 'unfulfilled');
  return i18n.t(isRefunded ? 'pay.restoredRefund' : 'pay.restored', {
    amount: formatMoney(amount, currency, locale),
  });
}

async function restoreReceipts(billing: BillingService, locale: string) {
  for (const receipts of inBatches(await billing.restore(), MAX_RESTORED_RECEIPTS)) {
    const { items } = await api('restoreReceipts', { receipts });
    if (items.length === 0) continue;
    showToast({ message: items.map((payment) => describeRestored(payment, locale)).join(' ') });
    void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'me' });
  }
}

/** Receipts go first: the server refunds a charge whose hold has already been released. */
async function recoverCheckouts(billing: BillingService | undefined, locale: string) {
  // Listed before `restore`, whose result may lack the receipt of a hold abandoned later.
  const holds = listAbandonedHolds();
  if (billing) await restoreReceipts(billing, locale);
  for (const hold of holds) {
    // A pay sheet may have reopened the same checkout meanwhile.
    if (listAbandonedHolds().includes(hold)) await releaseHold(hold);
  }
  return null;
}

/**
 * Sends the receipts that never reached the server, then releases abandoned holds. As a query, it
 * runs once at start-up or sign-in, and pauses while the app is offline.
 */
export function useCheckoutRecovery() {
  const { billing } = useServices();
  const locale = useLocale();
  useQuery({
    queryKey: recoveryKey,
    queryFn: () => recoverCheckouts(billing, locale),
    enabled: useSession(({ user }) => user !== null && !user.deletionRequestedAt),
    staleTime: Infinity,
    gcTime: 0,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
  });
}

export function startCheckoutRecovery() {
  void refetch(recoveryKey);
}
