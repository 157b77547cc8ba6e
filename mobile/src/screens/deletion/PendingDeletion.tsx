import { ERASURE_DELAY_DAYS } from '@splitstep/shared/api/values';
import { addHours, type Instant } from '@splitstep/shared/utils/instant';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/toast';
import { Screen } from '../../features/status/Screen';
import { signOut } from '../../hooks/account';
import { useWithdrawDeletion } from '../../hooks/deletion';
import { useLocale } from '../../hooks/format';
import { DeletionNoticeRow } from './DeletionNoticeRow';

export function PendingDeletion({ requestedAt }: { requestedAt: Instant }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const withdrawal = useWithdrawDeletion();
  // Uses the phone's time zone, because there is no active club while deletion is pending.
  const erasureDate = new Date(addHours(requestedAt, ERASURE_DELAY_DAYS * 24)).toLocaleDateString(
    locale,
    { month: 'long', day: 'numeric' },
  );

  function withdrawRequest() {
    withdrawal.mutate(undefined, {
      onSuccess: () => showToast({ message: t('deletion.pending.withdrawn') }),
    });
  }

  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <>
          <Button
            label={t('deletion.keepAccount')}
            busy={withdrawal.isPending}
            disabled={withdrawal.disabled}
            onPress={withdrawRequest}
          />
          <Button
            variant="plain"
            label={t('me.signOut.action')}
            disabled={withdrawal.isPending}
            onPress={() => void signOut()}
          />
        </>
      }
    >
      <HeroCard
        overline={t('deletion.pending.overline')}
        title={t('deletion.pending.title', { date: erasureDate })}
        subtitle={t('deletion.pending.message')}
      />
      <ListCard>
        <ListRow
          icon="wallet-outline"
          title={t('deletion.pending.keptTitle')}
          subtitle={t('deletion.pending.keptMessage')}
        />
        <ListRow
          icon="calendar-clear-outline"
          title={t('deletion.pending.cancelledTitle')}
          subtitle={t('deletion.pending.cancelledMessage')}
        />
        <DeletionNoticeRow />
      </ListCard>
    </Screen>
  );
}
