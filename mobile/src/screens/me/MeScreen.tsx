import { Screen } from '../../features/status/Screen';
import { AccountSection } from './AccountSection';
import { ClubSection } from './ClubSection';
import { MyBookings } from './MyBookings';
import { MyPrograms } from './MyPrograms';
import { ProfileCard } from './ProfileCard';

export function MeScreen() {
  return (
    <Screen>
      <ProfileCard />
      <MyBookings />
      <ClubSection />
      <MyPrograms />
      <AccountSection />
    </Screen>
  );
}
