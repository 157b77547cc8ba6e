import type { Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { fonts, typeScale, useTheme, type ColorName } from '../constants/theme';

interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: keyof typeof typeScale;
  color?: ColorName;
  weight?: keyof typeof fonts;
  center?: boolean;
  /** Digits of one width, for countdowns and columns of numbers. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  center,
  tabular,
  style,
  ...rest
}: TextProps) {
  const { colors } = useTheme();
  const type = typeScale[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={type.fontSize > typeScale.subtitle.fontSize ? 1.5 : 2}
      style={[
        type,
        { color: colors[color] },
        weight && { fontFamily: fonts[weight] },
        center && { textAlign: 'center' },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...rest}
    />
  );
}
