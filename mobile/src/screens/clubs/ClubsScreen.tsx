import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../components/HeroCard';
import { Section } from '../../components/Section';
import { JoinedClubs } from '../../features/clubSwitcher/JoinedClubs';
import { QueryView } from '../../features/status/QueryView';
import { Screen } from '../../features/status/Screen';
import { useMe } from '../../hooks/account';
import { useActiveClub, useMyClubs } from '../../hooks/clubs';
import { switchClub } from '../../stores/session';
import { firstName } from '../../utils/text';
import { AccountSection } from '../me/AccountSection';
import { ClubSearch } from './ClubSearch';

export function ClubsScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const myClubs = useMyClubs();
  const activeId = useActiveClub()?.id;
  const [pickedId, setPickedId] = useState<string>();

  // Home stays closed until a first club has become the active one.
  useEffect(() => {
    if (pickedId && pickedId === activeId) router.dismissTo('/');
  }, [pickedId, activeId]);

  function open(clubId: string) {
    switchClub(clubId);
    setPickedId(clubId);
  }

  return (
    <Screen title={t('clubs.title')}>
      <QueryView query={myClubs}>
        {(clubs) => (
          <>
            {clubs.length === 0 && (
              <HeroCard
                overline={t('clubs.first.overline', { name: firstName(me.name) })}
                title={t('clubs.first.title')}
                subtitle={t('clubs.first.message')}
              />
            )}
            <ClubSearch joined={clubs} onOpen={open}>
              {clubs.length > 0 && (
                <Section title={t('clubs.yours')}>
                  <JoinedClubs clubs={clubs} onPick={open} />
                </Section>
              )}
            </ClubSearch>
            {clubs.length === 0 && <AccountSection />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
