import { Screen } from '../../features/status/Screen';
import { AccountSection } from './AccountSection';
import { ClubSection } from './ClubSection';
import { ProfileCard } from './ProfileCard';

export function MeScreen() {
  return (
    <Screen>
      <ProfileCard />
      <ClubSection />
      <AccountSection />
    </Screen>
  );
}
