import { Screen } from '../../features/status/Screen';
import { AccountSection } from './AccountSection';
import { ClubSection } from './ClubSection';
import { MyPrograms } from './MyPrograms';
import { ProfileCard } from './ProfileCard';

export function MeScreen() {
  return (
    <Screen>
      <ProfileCard />
      <MyPrograms />
      <ClubSection />
      <AccountSection />
    </Screen>
  );
}
