import type { SlotAlert } from '@splitstep/shared/api/types';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DateBadge } from '../../components/DateBadge';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../features/status/QueryView';
import { Screen } from '../../features/status/Screen';
import { useFormat } from '../../hooks/format';
import { useRemoveSlotAlert, useSlotAlerts } from '../../hooks/slotAlerts';
import { formatDateAndTimeRange } from '../../utils/bookingText';
import { spoken } from '../../utils/text';

function SlotAlertRow({ alert }: { alert: SlotAlert }) {
  const { t } = useTranslation();
  const format = useFormat();
  const removeAlert = useRemoveSlotAlert();
  const sportName = t(`common.sports.${alert.sport}`);
  const description = spoken(sportName, formatDateAndTimeRange(alert, format));
  return (
    <ListRow
      leading={
        <DateBadge label={format.weekday(alert.start)} day={format.dayOfMonth(alert.start)} />
      }
      title={sportName}
      subtitle={format.timeRange(alert.start, alert.end)}
      action={
        <Button
          size="small"
          variant="tinted"
          label={t('common.remove')}
          spokenLabel={t('together.alerts.remove', { description })}
          busy={removeAlert.isPending}
          disabled={removeAlert.disabled}
          onPress={() => removeAlert.mutate({ id: alert.id })}
        />
      }
    />
  );
}

export function SlotAlertsScreen() {
  const { t } = useTranslation();
  const query = useSlotAlerts();
  return (
    <Screen title={t('together.alerts.title')}>
      <QueryView query={query}>
        {(alerts) =>
          alerts.length > 0 ? (
            <>
              <ListCard>
                {alerts.map((alert) => (
                  <SlotAlertRow key={alert.id} alert={alert} />
                ))}
              </ListCard>
              <Notice message={t('together.alerts.lapses')} />
            </>
          ) : (
            <EmptyState
              icon="notifications-outline"
              title={t('together.alerts.none')}
              message={t('together.alerts.noneHint')}
              action={{ label: t('bookings.bookCourt'), onPress: () => router.dismissTo('/book') }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
