import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { fonts, typeScale, useTheme } from '../../constants/theme';
import { CELL_MARGIN, GUTTER_WIDTH, ROW_HEIGHT } from './gridLayout';

export type CellStyles = ReturnType<typeof useCellStyles>;

/** Built once per grid: a theme subscription and style lookup per cell would dominate a render. */
export function useCellStyles(columnWidth: number) {
  const { tw, colors } = useTheme();
  return useMemo(() => {
    const cell = { width: columnWidth - 2 * CELL_MARGIN, marginHorizontal: CELL_MARGIN };
    return StyleSheet.create({
      row: { flexDirection: 'row', height: ROW_HEIGHT },
      timeLabel: { ...tw`pr-1.5 pt-0.5 text-right`, width: GUTTER_WIDTH },

      openSlot: {
        ...cell,
        ...tw`justify-center rounded-[10px] border border-primary-line`,
        marginVertical: CELL_MARGIN,
      },
      currentSlot: { ...tw`border-dashed border-primary bg-primary-tint` },
      price: { ...typeScale.caption, ...tw`text-center text-primary`, fontFamily: fonts.semibold },
      longPrice: { ...typeScale.small, fontFamily: fonts.semibold },
      pressed: { opacity: 0.6 },

      slice: { ...cell, ...tw`justify-center overflow-hidden bg-taken` },
      firstSlice: { ...tw`rounded-t-[10px]`, marginTop: CELL_MARGIN },
      lastSlice: { ...tw`rounded-b-[10px]`, marginBottom: CELL_MARGIN },
      ownSlice: { backgroundColor: colors.primary },
      tooFarSlice: { backgroundColor: colors.page },
      ownLabel: { alignItems: 'center' },
      blockText: { ...typeScale.small, ...tw`text-center text-muted`, fontSize: 12 },
    });
  }, [tw, colors, columnWidth]);
}
