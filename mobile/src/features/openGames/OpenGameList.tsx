import type { OpenGame } from '@splitstep/shared/api/types';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DateBadge } from '../../components/DateBadge';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../hooks/format';
import { formatDateAndTimeRange } from '../../utils/bookingText';
import { dotted, spoken } from '../../utils/text';

interface OpenGameListProps {
  games: OpenGame[];
  onSelect: (game: OpenGame) => void;
}

export function OpenGameList({ games, onSelect }: OpenGameListProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ListCard>
      {games.map((game) => (
        <ListRow
          key={game.id}
          leading={
            <DateBadge label={format.weekday(game.start)} day={format.dayOfMonth(game.start)} />
          }
          title={dotted(t(`common.sports.${game.sport}`), t(`together.games.levels.${game.level}`))}
          subtitle={dotted(
            format.time(game.start),
            t('programs.availability.spotsLeft', { count: game.capacity - game.players }),
            game.share > 0 ? format.moneyShort(game.share) : t('programs.free'),
          )}
          onPress={() => onSelect(game)}
          action={
            <Button
              size="small"
              variant="tinted"
              label={t('together.games.join')}
              spokenLabel={spoken(
                t('together.games.joinNamed', { name: game.ownerName }),
                formatDateAndTimeRange(game, format),
              )}
              onPress={() => onSelect(game)}
            />
          }
        />
      ))}
    </ListCard>
  );
}
