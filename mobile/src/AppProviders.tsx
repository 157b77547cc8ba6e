import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './api/queryClient';
import { BackgroundWork } from './BackgroundWork';
import { SheetHost } from './components/SheetHost';
import { ToastHost } from './components/ToastHost';
import { fontFiles } from './constants/fontFiles';
import { ThemeContext, useDeviceTheme } from './constants/theme';
import { ActiveClubContext, useMyClubs } from './hooks/clubs';
import { LocaleContext, useDeviceLocale } from './hooks/format';
import { ServicesContext } from './hooks/services';
import { useStartUp } from './hooks/startUp';
import type { Services } from './ports/services';
import { switchClub, useSession } from './stores/session';

function DeviceSettings({ children }: { children: ReactNode }) {
  return (
    <ThemeContext value={useDeviceTheme()}>
      <LocaleContext value={useDeviceLocale()}>{children}</LocaleContext>
    </ThemeContext>
  );
}

function ActiveClub({ children }: { children: ReactNode }) {
  const { user, activeClubId } = useSession();
  const { data: clubs = [] } = useMyClubs();
  const club = user ? (clubs.find(({ id }) => id === activeClubId) ?? clubs[0]) : undefined;

  // Pinned, so that joining a club that sorts earlier does not move the player there.
  useEffect(() => {
    // Read from the store: a child effect may have switched clubs for the push that launched the app.
    if (club && !useSession.getState().activeClubId) switchClub(club.id);
  }, [club]);

  return <ActiveClubContext value={club}>{children}</ActiveClubContext>;
}

/** Everything that the routes stand on. The splash screen stays up until it is ready. */
export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const [hasFonts, fontError] = useFonts(fontFiles);
  const isReady = useStartUp(services) && (hasFonts || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ActiveClub>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <DeviceSettings>
                <SheetHost>{children}</SheetHost>
                <ToastHost />
                <BackgroundWork />
              </DeviceSettings>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ActiveClub>
      </QueryClientProvider>
    </ServicesContext>
  );
}
