import type { Sport } from '@splitstep/shared/api/types';
import { SLOT_MINUTES } from '@splitstep/shared/api/values';
import type { LocalDate } from '@splitstep/shared/utils/clubTime';
import { addMinutes, type Instant } from '@splitstep/shared/utils/instant';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/failure';
import { describeFailure } from '../../api/failureMessage';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Stepper } from '../../components/Stepper';
import { showToast } from '../../components/toast';
import { useClub } from '../../hooks/clubs';
import { useFormat } from '../../hooks/format';
import { useCreateSlotAlert } from '../../hooks/slotAlerts';
import { groupByDayPart } from '../../utils/dayParts';
import { dotted } from '../../utils/text';

interface AlertSheetProps {
  sport: Sport;
  date: LocalDate;
  /** The start times of `date` inside the booking window. */
  starts: Instant[];
  onClose: () => void;
}

export function AlertSheet({ sport, date, starts, onClose }: AlertSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { timezone } = useClub();
  const createAlert = useCreateSlotAlert();
  // Snapshot on mount, so that the indexes stay valid when the earliest start time passes.
  const [halfHours] = useState(() =>
    starts.map((start, index) => ({ index, start, end: addMinutes(start, SLOT_MINUTES) })),
  );
  const [{ firstIndex, lastIndex }, setRange] = useState({
    firstIndex: 0,
    lastIndex: halfHours.length - 1,
  });
  const [start, end] = [halfHours[firstIndex]?.start, halfHours[lastIndex]?.end];
  if (!start || !end) return null;

  const presets = [
    { name: 'anyTime' as const, items: halfHours },
    ...groupByDayPart(halfHours, date, timezone).filter(
      ({ items }) => items.length < halfHours.length,
    ),
  ].map(({ name, items }) => ({
    name,
    firstIndex: items[0]?.index ?? 0,
    lastIndex: items.at(-1)?.index ?? 0,
  }));

  function handleSuccess() {
    onClose();
    showToast({
      message: t('together.alerts.created'),
      action: { label: t('together.alerts.view'), onPress: () => router.push('/slot-alerts') },
    });
  }

  return (
    <Sheet
      open
      title={t('together.alerts.ask')}
      subtitle={dotted(t(`common.sports.${sport}`), format.dateLong(date))}
      onClose={onClose}
      locked={createAlert.isPending}
      footer={
        <>
          {isRefusal(createAlert.error, 'too_many_alerts') && (
            <Notice tone="danger" message={describeFailure(createAlert.error)} />
          )}
          <Button
            label={t('together.alerts.create')}
            busy={createAlert.isPending}
            disabled={createAlert.disabled}
            onPress={() => createAlert.mutate({ sport, start, end }, { onSuccess: handleSuccess })}
          />
        </>
      }
    >
      {presets.length > 1 && (
        <ChoiceGroup spokenLabel={t('together.alerts.when')}>
          {presets.map((preset) => (
            <Chip
              key={preset.name}
              label={t(`book.dayParts.${preset.name}`)}
              selected={preset.firstIndex === firstIndex && preset.lastIndex === lastIndex}
              onPress={() => setRange(preset)}
            />
          ))}
        </ChoiceGroup>
      )}
      <ListCard>
        <ListRow
          title={t('together.alerts.from')}
          trailing={
            <Stepper
              spokenLabel={t('together.alerts.fromSpoken')}
              value={firstIndex}
              valueLabel={format.time(start)}
              min={0}
              max={lastIndex}
              onChange={(index) => setRange({ firstIndex: index, lastIndex })}
            />
          }
        />
        <ListRow
          title={t('together.alerts.until')}
          trailing={
            <Stepper
              spokenLabel={t('together.alerts.untilSpoken')}
              value={lastIndex}
              valueLabel={format.time(end)}
              min={firstIndex}
              max={halfHours.length - 1}
              onChange={(index) => setRange({ firstIndex, lastIndex: index })}
            />
          }
        />
      </ListCard>
      <Notice message={t('together.alerts.hint')} />
    </Sheet>
  );
}
