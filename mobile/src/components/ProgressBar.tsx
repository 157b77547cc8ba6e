import { View } from 'react-native';
import { useTheme, type ColorName } from '../constants/theme';

interface ProgressBarProps {
  spokenLabel: string;
  value: number;
  max: number;
  color?: ColorName;
}

export function ProgressBar({ spokenLabel, value, max, color = 'primary' }: ProgressBarProps) {
  const { tw, colors } = useTheme();
  const filled = Math.max(0, Math.min(value, max));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={spokenLabel}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={filled}
      style={tw`h-1.5 overflow-hidden rounded-full bg-line`}
    >
      <View
        style={[
          tw`h-full rounded-full`,
          { width: `${max > 0 ? (100 * filled) / max : 0}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}
