import type { Instant } from '@splitstep/shared/utils/instant';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useActiveClub } from '../../hooks/clubs';
import { useIsOffline } from '../../hooks/connection';
import { useFormat } from '../../hooks/format';
import { useLiveStatus } from '../../hooks/live';
import { useNow } from '../../hooks/now';
import { useServerClock } from '../../stores/serverClock';

function LastUpdatedBanner({ at }: { at: Instant }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isToday = format.localDate(useNow()) === format.localDate(at);
  const when = { time: format.time(at), date: format.date(at) };
  return <Banner message={t(isToday ? 'status.offlineSince' : 'status.offlineSinceDay', when)} />;
}

function OfflineBanner() {
  const { t } = useTranslation();
  const club = useActiveClub();
  const lastHeardAt = useServerClock((clock) => clock.lastHeardAt);
  if (!club || !lastHeardAt) return <Banner message={t('status.offline')} />;
  return <LastUpdatedBanner at={lastHeardAt} />;
}

export function ConnectionBanner() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isReconnecting = useLiveStatus((status) => status === 'reconnecting');
  if (isOffline) return <OfflineBanner />;
  return isReconnecting ? <Banner icon="sync-outline" message={t('status.reconnecting')} /> : null;
}
