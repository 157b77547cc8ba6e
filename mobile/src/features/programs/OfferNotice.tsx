import type { Enrollment } from '@splitstep/shared/api/types';
import type { Instant } from '@splitstep/shared/utils/instant';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/Button';
import { NoticeCard } from '../../components/NoticeCard';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/format';
import { useNow } from '../../hooks/now';

interface OfferContent {
  /** The text before the countdown. */
  caption: string;
  action?: Action;
}

function OfferCountdown({ caption, action, expiresAt }: OfferContent & { expiresAt: Instant }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow('second');
  if (now >= expiresAt) return null;
  return (
    <NoticeCard
      icon="hourglass-outline"
      title={t('programs.offer.title')}
      action={action}
      message={
        <>
          {`${caption} · `}
          <Text variant="caption" weight="bold" color="warning" tabular>
            {t('programs.offer.timeLeft', { countdown: format.countdown(now, expiresAt) })}
          </Text>
        </>
      }
    />
  );
}

/** Renders a countdown while `enrollment` is an open waitlist offer, and nothing otherwise. */
export function OfferNotice({
  enrollment,
  ...content
}: OfferContent & { enrollment: Enrollment | null }) {
  if (enrollment?.status !== 'offered' || !enrollment.offerExpiresAt) return null;
  return <OfferCountdown {...content} expiresAt={enrollment.offerExpiresAt} />;
}
