import { clsx } from 'clsx';
import { View } from 'react-native';
import { useTheme } from '../constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFontScale } from './useFontScale';

interface SegmentsProps<Value> {
  spokenLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** What it lies on, so that its track stands out. */
  surface?: 'page' | 'card';
}

export function Segments<Value extends string>({
  spokenLabel,
  options,
  value,
  onChange,
  surface = 'page',
}: SegmentsProps<Value>) {
  const { tw, isDark } = useTheme();
  // With large text, equal widths would break the longest label inside a word.
  const segmentWidth = useFontScale() > 1 ? 'shrink grow' : 'flex-1';
  return (
    <View
      role="tablist"
      aria-label={spokenLabel}
      style={tw.style(
        clsx('flex-row rounded-xl px-0.75', surface === 'card' ? 'bg-page' : 'bg-taken'),
      )}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            haptic
            role="tab"
            aria-selected={selected}
            spokenLabel={option.label}
            onPress={() => onChange(option.value)}
            style={tw.style('-my-1 py-1.75', segmentWidth)}
          >
            <View
              style={tw.style(
                clsx(
                  'min-h-8.5 grow justify-center rounded-[10px] px-0.5',
                  selected && (isDark ? 'bg-glass' : 'raised bg-card'),
                ),
              )}
            >
              <Text
                variant="control"
                color={selected ? 'text' : 'muted'}
                center
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
