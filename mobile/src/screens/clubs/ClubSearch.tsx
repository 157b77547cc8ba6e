import type { Club, ClubListing } from '@splitstep/shared/api/types';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { Section } from '../../components/Section';
import { QueryView } from '../../features/status/QueryView';
import { useClubSearch, useJoinClub } from '../../hooks/clubs';
import { useDebounced } from '../../hooks/debounced';
import { sportNames } from '../../utils/sports';

interface ClubResultProps {
  club: ClubListing;
  /** What found it, which is the join code of an unlisted club. */
  term: string;
  isJoined: boolean;
  onOpen: (clubId: string) => void;
}

function ClubResult({ club, term, isJoined, onOpen }: ClubResultProps) {
  const { t } = useTranslation();
  const join = useJoinClub();
  const open = () => onOpen(club.id);
  const sports = sportNames(club.sports);
  return (
    <ListRow
      leading={<Avatar club name={club.name} size={40} />}
      title={club.name}
      subtitle={[sports, club.address].filter(Boolean).join('\n')}
      action={
        isJoined ? (
          <Button
            variant="tinted"
            size="small"
            label={t('clubs.search.open')}
            spokenLabel={t('clubs.search.openClub', { club: club.name })}
            onPress={open}
          />
        ) : (
          <Button
            size="small"
            label={t('clubs.search.join')}
            spokenLabel={t('clubs.search.joinClub', { club: club.name })}
            busy={join.isPending}
            disabled={join.disabled}
            onPress={() =>
              join.mutate({ clubId: club.id, joinCode: term || undefined }, { onSuccess: open })
            }
          />
        )
      }
    />
  );
}

interface ClubSearchProps {
  joined: Club[];
  onOpen: (clubId: string) => void;
  /** Shown under the field until the player types. */
  children: ReactNode;
}

export function ClubSearch({ joined, onOpen, children }: ClubSearchProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const term = useDebounced(text.trim());
  const search = useClubSearch(term);
  const isJoined = (club: ClubListing) => joined.some(({ id }) => id === club.id);

  function renderResults(found: ClubListing[]) {
    const clubs = term ? found : found.filter((club) => !isJoined(club));
    if (clubs.length === 0) {
      return (
        !!term &&
        !search.isPlaceholderData && (
          <Card>
            <EmptyState
              compact
              icon="search"
              title={t('clubs.search.none')}
              message={t('clubs.search.noneHint')}
            />
          </Card>
        )
      );
    }
    return (
      <Section title={t(term ? 'clubs.search.results' : 'clubs.search.suggested')}>
        <ListCard>
          {clubs.map((club) => (
            <ClubResult
              key={club.id}
              club={club}
              term={term}
              isJoined={isJoined(club)}
              onOpen={onOpen}
            />
          ))}
        </ListCard>
      </Section>
    );
  }

  return (
    <>
      <SearchField label={t('clubs.search.label')} value={text} onChangeText={setText} />
      {!term && children}
      <QueryView compact query={search}>
        {renderResults}
      </QueryView>
    </>
  );
}
