import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { ListSkeleton } from '../../components/Skeleton';
import { QueryView } from '../../features/status/QueryView';
import { refreshScreen } from '../../features/status/refreshScreen';
import { Screen } from '../../features/status/Screen';
import { usePayments } from '../../hooks/wallet';
import { PaymentRow } from './PaymentRow';
import { ReceiptSheet } from './ReceiptSheet';

export function PaymentsScreen() {
  const { t } = useTranslation();
  const query = usePayments();
  const [openId, setOpenId] = useState<string>();
  const opened = query.data?.find(({ id }) => id === openId);
  return (
    <Screen title={t('wallet.payments.title')} scroll={!query.data}>
      <QueryView query={query} skeleton={<ListSkeleton rows={8} />}>
        {(payments) => (
          <PagedList
            items={payments}
            paging={query}
            renderRow={(payment) => (
              <PaymentRow payment={payment} onPress={() => setOpenId(payment.id)} />
            )}
            empty={
              <EmptyState
                icon="receipt-outline"
                title={t('wallet.payments.emptyTitle')}
                message={t('wallet.payments.emptyMessage')}
              />
            }
            onRefresh={refreshScreen}
          />
        )}
      </QueryView>
      {opened && <ReceiptSheet payment={opened} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}
