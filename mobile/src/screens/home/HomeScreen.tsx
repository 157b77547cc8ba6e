import { Screen } from '../../features/status/Screen';
import { useClub } from '../../hooks/clubs';
import { Announcements } from './Announcements';
import { ClubToday } from './ClubToday';
import { ReminderNotices } from './ReminderNotices';
import { WaitlistOffers } from './WaitlistOffers';

/** Each section reads its own data, and draws nothing when it has nothing to show. */
export function HomeScreen() {
  const club = useClub();
  return (
    <Screen key={club.id}>
      <WaitlistOffers />
      <ReminderNotices />
      <Announcements />
      <ClubToday />
    </Screen>
  );
}
