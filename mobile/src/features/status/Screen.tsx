import { useIsFocused, useNavigation } from 'expo-router';
import { useLayoutEffect } from 'react';
import { Page, type PageProps } from '../../components/Page';
import { ConnectionBanner } from './ConnectionBanner';
import { refreshScreen } from './refreshScreen';

interface ScreenProps extends Omit<PageProps, 'banner' | 'onRefresh'> {
  /** For the header. */
  title?: string;
  /** False on a form. */
  refreshable?: boolean;
}

/** The root of every screen: a page with its title, the connection banner and pull to refresh. */
export function Screen({ title, refreshable = true, ...page }: ScreenProps) {
  const navigation = useNavigation();
  // Screens underneath stay mounted, and each would announce the banner again.
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    if (title !== undefined) navigation.setOptions({ title });
  }, [navigation, title]);

  return (
    <Page
      {...page}
      banner={isFocused && <ConnectionBanner />}
      onRefresh={refreshable ? refreshScreen : undefined}
    />
  );
}
