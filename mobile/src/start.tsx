import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppProviders } from './AppProviders';
import type { Services } from './ports/services';

const routeFiles = require.context('../app');

export function startApp(services: Services) {
  void preventAutoHideAsync();
  registerRootComponent(function App() {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routeFiles} />
      </AppProviders>
    );
  });
}
