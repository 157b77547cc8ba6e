import type { Booking } from '@splitstep/shared/api/types';
import { playerCount } from '@splitstep/shared/rules/friends';
import {
  hasPaidShare,
  maxSplitWays,
  ownerShare,
  shareAmount,
  sharesLeft,
} from '@splitstep/shared/rules/shares';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Stepper } from '../../components/Stepper';
import { useFormat } from '../../hooks/format';
import { useSplitCost } from '../../hooks/guests';
import { dotted } from '../../utils/text';

export const MIN_SPLIT_WAYS = 2;

function SplitCostSheet({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const splitCost = useSplitCost();
  const { id, price, splitWays } = booking;
  const maxWays = maxSplitWays(booking);
  const defaultWays = Math.min(maxWays, Math.max(MIN_SPLIT_WAYS, playerCount(booking)));
  const [ways, setWays] = useState(splitWays ?? defaultWays);
  return (
    <Sheet
      open
      title={t('together.split.title')}
      subtitle={dotted(booking.courtName, format.money(price))}
      locked={splitCost.isPending}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('together.split.ways', { ways })}
            busy={splitCost.pendingInput?.ways === ways}
            disabled={splitCost.disabled}
            onPress={() => splitCost.mutate({ id, ways }, { onSuccess: onClose })}
          />
          {splitWays !== null && (
            <Button
              variant="plain"
              label={t('together.split.stop')}
              busy={splitCost.pendingInput?.ways === null}
              disabled={splitCost.disabled}
              onPress={() => splitCost.mutate({ id, ways: null }, { onSuccess: onClose })}
            />
          )}
        </>
      }
    >
      <ListCard>
        <ListRow
          title={t('together.split.playerCount')}
          trailing={
            <Stepper
              spokenLabel={t('together.split.playerCount')}
              value={ways}
              min={MIN_SPLIT_WAYS}
              max={maxWays}
              onChange={setWays}
            />
          }
        />
        <ListRow
          title={t('together.split.friendPays')}
          trailing={format.money(shareAmount(price, ways))}
        />
        <ListRow
          title={t('together.split.ownerPays')}
          trailing={format.money(ownerShare(price, ways))}
        />
      </ListCard>
      <Notice message={t('together.split.repayment')} />
      <Notice tone="warning" icon="lock-closed-outline" message={t('together.split.lockWarning')} />
    </Sheet>
  );
}

export function SplitCostRow({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { price, splitWays } = booking;

  function describeProgress(ways: number) {
    const shareCount = ways - 1;
    const paidCount = shareCount - sharesLeft(booking);
    return t('together.split.progress', {
      amount: format.money(shareAmount(price, ways)),
      paidCount,
      shareCount,
    });
  }

  return (
    <>
      <ListRow
        icon="pie-chart-outline"
        title={
          splitWays ? t('together.split.ways', { ways: splitWays }) : t('together.split.title')
        }
        subtitle={splitWays ? describeProgress(splitWays) : t('together.split.summary')}
        onPress={hasPaidShare(booking) ? undefined : () => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SplitCostSheet booking={booking} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
