import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { HeaderHeightContext } from 'expo-router/react-navigation';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../constants/theme';
import { useRefreshControl } from './useRefreshControl';

const MIN_FOOTER_PADDING = 12;

export interface PageProps {
  children: ReactNode;
  /** False for a body that scrolls by itself, such as a list or the grid. It gets no padding. */
  scroll?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** Pinned under the header. */
  banner?: ReactNode;
  /** Pinned above the home bar and the keyboard. */
  footer?: ReactNode;
  surface?: 'page' | 'card';
}

export function Page({
  children,
  scroll = true,
  onRefresh,
  banner,
  footer,
  surface = 'page',
}: PageProps) {
  const { tw, colors } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const headerHeight = use(HeaderHeightContext) ?? 0;
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const homeBar = isAboveTabBar ? 0 : insets.bottom;
  const bodyInset = footer ? 0 : homeBar;
  const footerPadding = Math.max(homeBar, MIN_FOOTER_PADDING);
  // The keyboard covers the bottom safe area, so it may overlap the padding reserved for it.
  const keyboardOverlap = footerPadding - MIN_FOOTER_PADDING;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight - keyboardOverlap}
      style={{ flex: 1, backgroundColor: colors[surface] }}
    >
      {banner}
      {scroll ? (
        <ScrollView
          tabIndex={0}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            tw`column grow gap-4 px-4 pt-3.5`,
            { paddingBottom: bodyInset + 24 },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[tw`column flex-1`, { paddingBottom: bodyInset }]}>{children}</View>
      )}
      {!!footer && (
        <View style={[tw`border-t border-line bg-card`, { paddingBottom: footerPadding }]}>
          <View style={tw`column gap-2 px-4 pt-3`}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
