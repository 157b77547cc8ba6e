import { Screen } from '../../features/status/Screen';
import { useClub } from '../../hooks/clubs';
import { ClubToday } from './ClubToday';

/** Each section reads its own data, and draws nothing when it has nothing to show. */
export function HomeScreen() {
  const club = useClub();
  return (
    <Screen key={club.id}>
      <ClubToday />
    </Screen>
  );
}
