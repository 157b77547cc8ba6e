import { DURATIONS } from '@splitstep/shared/api/values';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { ChoiceTile } from '../../components/ChoiceTile';
import { Section } from '../../components/Section';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { useFormat } from '../../hooks/format';
import { QueryView } from '../status/QueryView';
import type { SlotOffers } from './useSlotOffers';

const skeleton = (
  <SkeletonGroup>
    <Skeleton height={58} radius={14} />
  </SkeletonGroup>
);

export function DurationPicker({ slot, locked }: { slot: SlotOffers; locked: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();

  function formatPrice(minutes: number) {
    const offer = slot.findOffer(minutes);
    if (!offer) return t('book.sheet.notFree');
    return slot.isIncluded ? t('pay.included') : format.moneyShort(offer.price);
  }

  return (
    <Section title={t('book.sheet.duration')}>
      <QueryView query={slot.query} skeleton={skeleton} compact>
        {() => (
          <ChoiceGroup spokenLabel={t('book.sheet.duration')}>
            {DURATIONS.map((minutes) => (
              <ChoiceTile
                key={minutes}
                title={format.minutes(minutes)}
                subtitle={formatPrice(minutes)}
                selected={minutes === slot.minutes}
                disabled={!slot.findOffer(minutes) || (locked && minutes !== slot.minutes)}
                onPress={() => slot.selectMinutes(minutes)}
              />
            ))}
          </ChoiceGroup>
        )}
      </QueryView>
    </Section>
  );
}
