import type { OpenGame } from '@splitstep/shared/api/types';
import { shareBill } from '@splitstep/shared/rules/shares';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/toast';
import { useFormat } from '../../hooks/format';
import { PLAYER_TOPICS } from '../../hooks/guests';
import { useJoinGame } from '../../hooks/openGames';
import { formatDateAndTimeRange } from '../../utils/bookingText';
import { describeSharePolicy } from '../../utils/cancelPolicy';
import { dotted, firstName } from '../../utils/text';
import { PaySheet } from '../pay/PaySheet';

/** Mount it outside the list: holding the last place removes `game` from `listOpenGames`. */
export function JoinGameSheet({ game, onClose }: { game: OpenGame; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const joinGame = useJoinGame(game.id);
  return (
    <PaySheet
      title={t('together.games.joinNamed', { name: firstName(game.ownerName) })}
      subtitle={formatDateAndTimeRange(game, format)}
      bill={shareBill(game.share, game.start)}
      reserve={joinGame}
      changes={PLAYER_TOPICS}
      policy={game.share > 0 ? describeSharePolicy(game.terms) : undefined}
      onPaid={() => {
        showToast({ message: t('together.invite.accepted') });
        router.push(`/bookings/${game.id}`);
      }}
      onClose={onClose}
    >
      <ListCard>
        <ListRow
          leading={<Avatar name={game.ownerName} size={36} />}
          title={game.ownerName}
          subtitle={game.note}
        />
        <ListRow
          icon="tennisball-outline"
          title={dotted(game.courtName, t(`together.games.levels.${game.level}`))}
          subtitle={t('together.games.playerCount', { taken: game.players, total: game.capacity })}
        />
      </ListCard>
    </PaySheet>
  );
}
