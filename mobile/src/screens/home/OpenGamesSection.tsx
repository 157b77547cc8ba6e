import type { OpenGame } from '@splitstep/shared/api/types';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Section';
import { JoinGameSheet } from '../../features/openGames/JoinGameSheet';
import { OpenGameList } from '../../features/openGames/OpenGameList';
import { useOpenGames } from '../../hooks/openGames';

const HOME_GAME_COUNT = 3;

export function OpenGamesSection() {
  const { t } = useTranslation();
  const games = useOpenGames().data ?? [];
  const [selectedGame, setSelectedGame] = useState<OpenGame>();
  return (
    <>
      {games.length > 0 && (
        <Section
          title={t('together.games.title')}
          action={{
            label: t('common.seeAll'),
            spokenLabel: t('together.games.seeAll'),
            onPress: () => router.push('/open-games'),
          }}
        >
          <OpenGameList games={games.slice(0, HOME_GAME_COUNT)} onSelect={setSelectedGame} />
        </Section>
      )}
      {selectedGame && (
        <JoinGameSheet game={selectedGame} onClose={() => setSelectedGame(undefined)} />
      )}
    </>
  );
}
