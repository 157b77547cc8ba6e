import { Tabs } from 'expo-router/js-tabs';
import { useClub } from '../../hooks/clubs';
import { TabBar } from './TabBar';
import { TabHeader } from './TabHeader';
import { TabScene } from './TabScene';
import { tabs } from './tabs';

// One element for every render, so that navigating does not re-render each mounted tab's header.
const header = <TabHeader />;

export function TabsLayout() {
  const { features } = useClub();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ header: () => header }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
    >
      {tabs.map(({ name, feature }) => (
        <Tabs.Protected key={name} guard={!feature || features[feature]}>
          <Tabs.Screen name={name} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
