import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { COLUMN_WIDTH } from '../../constants/theme';
import { computeGridLayout } from './gridLayout';

export type StickyLeftStyle = ReturnType<typeof useHorizontalScroll>['stickyLeftStyle'];

/** Tracks the scroll offset on the UI thread, and re-renders only at a column boundary. */
export function useHorizontalScroll(courtCount: number) {
  const viewportWidth = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const layout = computeGridLayout(viewportWidth, courtCount, firstVisibleIndex);
  const { columnWidth } = layout;

  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    const previousIndex = Math.floor(scrollX.get() / columnWidth);
    const index = Math.floor(contentOffset.x / columnWidth);
    if (index !== previousIndex) scheduleOnRN(setFirstVisibleIndex, index);
    scrollX.set(contentOffset.x);
  });

  // Offsets a view by `scrollX`, so that it stays at the viewport's left edge.
  const stickyLeftStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));

  return { layout, stickyLeftStyle, handleScroll };
}
