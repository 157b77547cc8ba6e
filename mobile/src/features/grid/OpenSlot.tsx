import { memo } from 'react';
import { Pressable, Text } from 'react-native';
import { haptics } from '../../utils/haptics';
import { CELL_MARGIN, MAX_FONT_SCALE } from './gridLayout';
import type { CellStyles } from './useCellStyles';

interface OpenSlotProps {
  courtId: string;
  label: string;
  spokenLabel: string;
  isCurrent: boolean;
  styles: CellStyles;
  onSelect: (courtId: string) => void;
}

/** A longer `label` uses the smaller font. */
const MAX_LABEL_LENGTH = 8;

/** No prop depends on the date, so a slot that is also open on the next date does not re-render. */
export const OpenSlot = memo(function OpenSlot(props: OpenSlotProps) {
  const { courtId, label, spokenLabel, isCurrent, styles, onSelect } = props;
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      hitSlop={CELL_MARGIN}
      onPress={() => {
        haptics.select();
        onSelect(courtId);
      }}
      style={({ pressed }) => [
        styles.openSlot,
        isCurrent && styles.currentSlot,
        pressed && styles.pressed,
      ]}
    >
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.price, label.length > MAX_LABEL_LENGTH && styles.longPrice]}
      >
        {label}
      </Text>
    </Pressable>
  );
});
