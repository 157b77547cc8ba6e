import { NoCourts } from '../../features/grid/NoCourts';
import { Screen } from '../../features/status/Screen';
import { useClub } from '../../hooks/clubs';
import { Announcements } from './Announcements';
import { ClubToday } from './ClubToday';
import { HomeHero } from './HomeHero';
import { LaterBookings } from './LaterBookings';
import { OpenGamesSection } from './OpenGamesSection';
import { PlayAgain } from './PlayAgain';
import { ReminderNotices } from './ReminderNotices';
import { WaitlistOffers } from './WaitlistOffers';

/** Each section loads its own data and renders nothing when it is empty. */
export function HomeScreen() {
  const club = useClub();
  return (
    <Screen key={club.id}>
      <HomeHero />
      <WaitlistOffers />
      <ReminderNotices />
      <LaterBookings />
      <PlayAgain />
      <OpenGamesSection />
      <Announcements />
      <ClubToday />
      {club.sports.length === 0 && <NoCourts />}
    </Screen>
  );
}
