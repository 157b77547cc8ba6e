import { DefaultTheme, Stack, ThemeProvider, useSitemap } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useTheme } from '../../constants/theme';
import { usePushNavigation } from '../../features/notifications/usePushNavigation';
import { useStage } from '../../hooks/account';
import { inLandingOrder, isRouteOpen } from './routeAccess';
import { StackHeader } from './StackHeader';

const WITH_OWN_HEADER = ['sign-in', 'welcome', '(tabs)'];

/** Read from the route files, so that a new route is guarded without being listed anywhere. */
function useRouteNames() {
  const routes = useSitemap()?.children ?? [];
  return routes
    .filter((route) => !route.isInternal)
    .map((route) => route.contextKey.replace(/^\.\/|(\/_layout)?\.\w+$/g, ''));
}

/** A component of its own, because the hook re-renders its caller on every navigation. */
function PushNavigation() {
  usePushNavigation();
  return null;
}

export function RootLayout() {
  const stage = useStage();
  const names = inLandingOrder(useRouteNames());
  const { colors, isDark } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colors, isDark],
  );
  return (
    <ThemeProvider value={theme}>
      <StatusBar style="light" />
      <Stack screenOptions={{ header: (props) => <StackHeader {...props} /> }}>
        {names.map((name) => (
          <Stack.Protected key={name} guard={isRouteOpen(name, stage)}>
            <Stack.Screen name={name} options={{ headerShown: !WITH_OWN_HEADER.includes(name) }} />
          </Stack.Protected>
        ))}
      </Stack>
      <PushNavigation />
    </ThemeProvider>
  );
}
