import { Tabs } from 'expo-router/js-tabs';
import { useClub } from '../../hooks/clubs';
import { TabBar } from './TabBar';
import { TabHeader } from './TabHeader';
import { TabScene } from './TabScene';
import { tabs } from './tabs';

export function TabsLayout() {
  const { features } = useClub();
  return (
    <>
      <TabHeader />
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      >
        {tabs.map(({ name, feature }) => (
          <Tabs.Protected key={name} guard={!feature || features[feature]}>
            <Tabs.Screen name={name} />
          </Tabs.Protected>
        ))}
      </Tabs>
    </>
  );
}
