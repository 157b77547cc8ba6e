import type { ProgramDetail } from '@splitstep/shared/api/types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateBadge } from '../../components/DateBadge';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useFormat } from '../../hooks/format';
import { useNow } from '../../hooks/now';
import { dotted } from '../../utils/text';

const COLLAPSED_ROW_COUNT = 4;

/** Collapsed, it shows the next sessions, or the last ones of a finished program. */
export function SessionList({ sessions }: Pick<ProgramDetail, 'sessions'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);

  const upcoming = sessions.filter(({ end }) => end > now);
  const collapsed =
    upcoming.length > 0
      ? upcoming.slice(0, COLLAPSED_ROW_COUNT)
      : sessions.slice(-COLLAPSED_ROW_COUNT);
  const visible = isExpanded ? sessions : collapsed;
  const expandAction = { label: t('common.seeAll'), onPress: () => setIsExpanded(true) };

  return (
    <Section
      title={t('programs.schedule')}
      action={visible.length < sessions.length ? expandAction : undefined}
    >
      <ListCard>
        {visible.map(({ start, end, courtNames, coachName }, index) => (
          <ListRow
            // Sessions have no id, and two can start at the same time.
            key={index}
            leading={
              <DateBadge
                label={format.month(start)}
                day={format.dayOfMonth(start)}
                muted={end <= now}
              />
            }
            title={dotted(format.weekday(start), format.timeRange(start, end))}
            subtitle={dotted(
              end <= now && t('programs.sessionFinished'),
              courtNames.join(', '),
              coachName,
            )}
          />
        ))}
      </ListCard>
    </Section>
  );
}
