import type { OpenGame } from '@splitstep/shared/api/types';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { JoinGameSheet } from '../../features/openGames/JoinGameSheet';
import { OpenGameList } from '../../features/openGames/OpenGameList';
import { QueryView } from '../../features/status/QueryView';
import { Screen } from '../../features/status/Screen';
import { useOpenGames } from '../../hooks/openGames';

export function OpenGamesScreen() {
  const { t } = useTranslation();
  const query = useOpenGames();
  const [selectedGame, setSelectedGame] = useState<OpenGame>();
  return (
    <Screen title={t('together.games.title')}>
      <QueryView query={query}>
        {(games) =>
          games.length > 0 ? (
            <OpenGameList games={games} onSelect={setSelectedGame} />
          ) : (
            <EmptyState
              icon="people-outline"
              title={t('together.games.none')}
              message={t('together.games.noneHint')}
              action={{ label: t('bookings.all'), onPress: () => router.push('/bookings') }}
            />
          )
        }
      </QueryView>
      {selectedGame && (
        <JoinGameSheet game={selectedGame} onClose={() => setSelectedGame(undefined)} />
      )}
    </Screen>
  );
}
