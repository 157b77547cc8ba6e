import type { GridCourt } from '@splitstep/shared/rules/grid';
import { startTransition, useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { COLUMN_WIDTH } from '../../constants/theme';
import { computeGridLayout, getMinColumnWidth } from './gridLayout';

export type StickyLeftStyle = ReturnType<typeof useHorizontalScroll>['stickyLeftStyle'];

/** Tracks the scroll offset on the UI thread, and re-renders only at a column boundary. */
export function useHorizontalScroll(courts: GridCourt[]) {
  const { width, fontScale } = useWindowDimensions();
  const minColumnWidth = getMinColumnWidth(courts, fontScale);
  const viewportWidth = Math.min(width, COLUMN_WIDTH);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const layout = computeGridLayout(viewportWidth, courts.length, firstVisibleIndex, minColumnWidth);
  const { columnWidth } = layout;

  // A transition, so that rendering the new columns yields to scroll events.
  const showColumn = useCallback(
    (index: number) => startTransition(() => setFirstVisibleIndex(index)),
    [],
  );

  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    const previousIndex = Math.floor(scrollX.get() / columnWidth);
    const index = Math.floor(contentOffset.x / columnWidth);
    if (index !== previousIndex) scheduleOnRN(showColumn, index);
    scrollX.set(contentOffset.x);
  });

  // Offsets a view by `scrollX`, so that it stays at the viewport's left edge.
  const stickyLeftStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));

  return { layout, stickyLeftStyle, handleScroll };
}
