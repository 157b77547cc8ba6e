import { memoize } from '@splitstep/shared/utils/memoize';
import type { Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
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

const styles = StyleSheet.create({
  ...typeScale,
  center: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
const getColorStyle = memoize((color: string) => StyleSheet.create({ text: { color } }).text);
const getFontStyle = memoize(
  (fontFamily: string) => StyleSheet.create({ text: { fontFamily } }).text,
);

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
        styles[variant],
        getColorStyle(colors[color]),
        weight && getFontStyle(fonts[weight]),
        center && styles.center,
        tabular && styles.tabular,
        style,
      ]}
      {...rest}
    />
  );
}
