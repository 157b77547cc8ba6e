import { clsx } from 'clsx';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme, type ColorName } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { MAX_PINNED_FONT_SCALE } from './useFontScale';

const variants = {
  primary: { face: 'bg-primary', ink: 'onPrimary' },
  tinted: { face: 'bg-primary-tint', ink: 'primary' },
  plain: { face: '', ink: 'primary' },
  danger: { face: 'bg-danger-tint', ink: 'danger' },
  onHero: { face: 'rounded-full bg-glass', ink: 'onShell' },
  accent: { face: 'rounded-full bg-accent', ink: 'shell' },
} satisfies Record<string, { face: string; ink: ColorName }>;

/** A button that another component draws. */
export interface Action {
  label: string;
  onPress: () => void;
  /** For a label that is unclear out of context, such as "Join". */
  spokenLabel?: string;
  disabled?: boolean;
  busy?: boolean;
}

interface ButtonProps extends Action {
  variant?: keyof typeof variants;
  size?: 'small' | 'large';
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  spokenLabel = label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  busy,
  disabled,
  style,
}: ButtonProps) {
  const { tw, colors } = useTheme();
  const { face, ink } = variants[variant];
  const small = size === 'small';
  return (
    <View style={style}>
      <Touchable
        spokenLabel={spokenLabel}
        onPress={onPress}
        disabled={disabled || busy}
        aria-busy={busy}
        compact={small}
        style={tw.style(
          clsx(
            'flex-row items-center justify-center gap-1.5',
            small
              ? 'min-h-9 min-w-12 rounded-xl px-3.5 py-1'
              : 'min-h-13 rounded-control px-4 py-2',
            face,
            disabled && 'opacity-45',
          ),
        )}
      >
        {busy && <ActivityIndicator color={colors[ink]} aria-hidden />}
        {icon && !busy && <Icon name={icon} size={small ? 16 : 19} color={ink} />}
        <Text
          variant={small ? 'control' : 'heading'}
          weight="semibold"
          color={ink}
          center
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          style={tw`shrink`}
        >
          {label}
        </Text>
      </Touchable>
    </View>
  );
}
