import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { memo } from 'react';
import { Text as NativeText, Pressable, View } from 'react-native';
import { create } from 'zustand';
import { Text } from '../../components/Text';
import type { Format } from '../../utils/format';
import { spoken } from '../../utils/text';
import { CELL_MARGIN, MAX_FONT_SCALE, ROW_HEIGHT } from './gridLayout';
import type { BlockCell, OwnBooking } from './gridRows';
import type { CellStyles } from './useCellStyles';

interface SliceProps extends Pick<BlockCell, 'rowIndex' | 'rowCount'> {
  styles: CellStyles;
}

interface OwnBookingSliceProps extends SliceProps {
  booking: OwnBooking;
  courtName: string;
  t: TFunction;
  format: Format;
}

interface BlockSliceProps extends SliceProps {
  label: string;
  /** Set on a block's first slice only, so that a screen reader announces the block once. */
  spokenLabel: string | undefined;
  isTooFar: boolean;
}

/** A taller block repeats its label, so that one is always in the viewport. */
const ROWS_PER_LABEL = 7;

/** Shared by all slices, so that pressing one highlights the whole block. */
const usePressedBookingId = create<string | null>(() => null);

const getSliceStyles = ({ rowIndex, rowCount, styles }: SliceProps) => [
  styles.slice,
  rowIndex === 0 && styles.firstSlice,
  rowIndex === rowCount - 1 && styles.lastSlice,
];

/**
 * Returns the distance from the slice's centre to the label's, or null if the label is outside the
 * slice. On a row boundary, both adjacent slices render a clipped half.
 */
function getLabelOffset({ rowIndex, rowCount }: SliceProps): number | null {
  const indexInGroup = rowIndex % ROWS_PER_LABEL;
  const groupSize = Math.min(ROWS_PER_LABEL, rowCount - rowIndex + indexInGroup);
  const rowsToCenter = (groupSize - 1) / 2 - indexInGroup;
  if (Math.abs(rowsToCenter) >= 1) return null;
  const marginTop = rowIndex === 0 ? CELL_MARGIN : 0;
  const marginBottom = rowIndex === rowCount - 1 ? CELL_MARGIN : 0;
  return rowsToCenter * ROW_HEIGHT + (marginBottom - marginTop) / 2;
}

export function OwnBookingSlice({ booking, courtName, t, format, ...slice }: OwnBookingSliceProps) {
  const { rowIndex, styles } = slice;
  const { id, start, end, guestCount } = booking;
  const isPressed = usePressedBookingId((pressedId) => pressedId === id);
  const labelOffset = getLabelOffset(slice);
  const isFirstRow = rowIndex === 0;
  const title = t(guestCount > 0 ? 'book.grid.youPlus' : 'book.grid.you', { guestCount });
  const textProps = { color: 'onPrimary', maxFontSizeMultiplier: MAX_FONT_SCALE } as const;
  return (
    <Pressable
      role="button"
      aria-label={spoken(courtName, format.timeRange(start, end), title)}
      aria-hidden={!isFirstRow}
      tabIndex={isFirstRow ? 0 : -1}
      onPress={() => router.push(`/bookings/${id}`)}
      onPressIn={() => usePressedBookingId.setState(id)}
      onPressOut={() => usePressedBookingId.setState(null)}
      style={[getSliceStyles(slice), styles.ownSlice, isPressed && styles.pressed]}
    >
      {labelOffset !== null && (
        <View aria-hidden style={[styles.ownLabel, { top: labelOffset }]}>
          <Text variant="caption" weight="bold" numberOfLines={1} {...textProps}>
            {title}
          </Text>
          <Text variant="small" numberOfLines={1} adjustsFontSizeToFit {...textProps}>
            {format.timeRangeShort(start, end)}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

/** FlashList recycles rows, so a multi-row block is rendered as one slice per row. */
export const BlockSlice = memo(function BlockSlice(props: BlockSliceProps) {
  const { label, spokenLabel, isTooFar, ...slice } = props;
  const { styles } = slice;
  const labelOffset = getLabelOffset(slice);
  const accessibilityProps = spokenLabel !== undefined && {
    accessible: true,
    role: 'img' as const,
    'aria-label': spokenLabel,
  };
  return (
    <View style={[getSliceStyles(slice), isTooFar && styles.tooFarSlice]} {...accessibilityProps}>
      {labelOffset !== null && (
        <NativeText
          aria-hidden
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.blockText, { top: labelOffset }]}
        >
          {label}
        </NativeText>
      )}
    </View>
  );
});
