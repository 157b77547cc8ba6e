import type { Booking, GameInvitation } from '@splitstep/shared/api/types';
import { GAME_LEVELS, MAX_GAME_NOTE_LENGTH } from '@splitstep/shared/api/values';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useCloseGame, usePublishGame } from '../../hooks/openGames';
import { dotted } from '../../utils/text';

const DEFAULT_INVITATION: GameInvitation = { level: 'any', note: '' };

export function OpenGameRow({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const publishGame = usePublishGame();
  const closeGame = useCloseGame();
  const { id, openGame } = booking;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Outlives the sheet, so that dismissing it does not discard a typed note.
  const [edits, setEdits] = useState<Partial<GameInvitation>>({});
  const invitation = { ...(openGame ?? DEFAULT_INVITATION), ...edits };
  const closeSheet = () => setIsSheetOpen(false);
  const isDisabled = publishGame.disabled || closeGame.disabled;
  return (
    <>
      <ListRow
        icon="megaphone-outline"
        title={t(openGame ? 'together.games.published' : 'together.games.publish')}
        subtitle={
          openGame
            ? dotted(t(`together.games.levels.${openGame.level}`), openGame.note)
            : t('together.games.publishSummary')
        }
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        open={isSheetOpen}
        title={t('together.games.publish')}
        subtitle={t('together.games.publishSummary')}
        locked={publishGame.isPending || closeGame.isPending}
        onClose={closeSheet}
        footer={
          <>
            <Button
              label={t(openGame ? 'common.save' : 'together.games.publish')}
              busy={publishGame.isPending}
              disabled={isDisabled}
              onPress={() => publishGame.mutate({ id, ...invitation }, { onSuccess: closeSheet })}
            />
            {openGame && (
              <Button
                variant="plain"
                label={t('together.games.close')}
                busy={closeGame.isPending}
                disabled={isDisabled}
                onPress={() => closeGame.mutate({ id }, { onSuccess: closeSheet })}
              />
            )}
          </>
        }
      >
        {/* First in the sheet, so that the keyboard and the footer cannot cover it. */}
        <TextField
          label={t('together.games.note')}
          hint={t('together.games.noteHint')}
          maxLength={MAX_GAME_NOTE_LENGTH}
          enterKeyHint="done"
          value={invitation.note}
          onChangeText={(note) => setEdits({ ...edits, note })}
        />
        <Section title={t('together.games.level')}>
          <ChoiceGroup spokenLabel={t('together.games.level')}>
            {GAME_LEVELS.map((level) => (
              <Chip
                key={level}
                label={t(`together.games.levels.${level}`)}
                selected={level === invitation.level}
                onPress={() => setEdits({ ...edits, level })}
              />
            ))}
          </ChoiceGroup>
        </Section>
      </Sheet>
    </>
  );
}
