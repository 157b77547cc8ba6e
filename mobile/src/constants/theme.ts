import { memoize } from '@splitstep/shared/utils/memoize';
import clsx from 'clsx';
import { createContext, use } from 'react';
import { StyleSheet, useColorScheme, type TextStyle } from 'react-native';
import { create, plugin } from 'twrnc';
import { brandColors } from './brand';

const light = {
  ...brandColors,
  primary: '#17694A',
  onPrimary: '#FFFFFF',
  primaryTint: '#E1F0E8',
  primaryLine: '#9CC4B1',
  page: '#EFF4F1',
  card: '#FFFFFF',
  line: '#DCE5DF',
  outline: '#7C8C85',
  text: '#0E1B17',
  muted: '#566660',
  taken: '#E4E8E6',
  warning: '#8A5A00',
  warningTint: '#FFF5DC',
  warningLine: '#E9D5A0',
  danger: '#B3203A',
  dangerTint: '#FCE9EC',
  dangerLine: '#F0C0C8',
  now: '#D42A45',
};

type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...brandColors,
  primary: '#7ADBAA',
  onPrimary: '#07201A',
  primaryTint: '#1D3A2E',
  primaryLine: '#42735B',
  page: '#101714',
  card: '#1A2420',
  line: '#2C3933',
  outline: '#6B7D75',
  text: '#F1F7F3',
  muted: '#9FB0A8',
  taken: '#27312D',
  warning: '#F0C264',
  warningTint: '#382D12',
  warningLine: '#5C4A1E',
  danger: '#FF9AA8',
  dangerTint: '#3D1C22',
  dangerLine: '#66303A',
  now: '#F0455F',
};

/** Behind initials, which are always drawn in `shell`. */
export const avatarTints = ['#CFE8D8', '#F3E3B5', '#D6E1F5', '#F7D3C6', '#E6D5F2'];

/** Each weight is its own family: phones don't pick a bundled font by `fontWeight`. */
export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typeScale = {
  display: { fontFamily: fonts.bold, fontSize: 38, lineHeight: 46, letterSpacing: -0.8 },
  hero: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  subtitle: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 22, letterSpacing: -0.2 },
  heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

/** The widest that content grows on a tablet; `column` centres a view at this width. */
export const COLUMN_WIDTH = 640;

const kebab = (name: string) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

function createTheme(colors: Palette, isDark: boolean) {
  const twrnc = create({
    theme: {
      extend: {
        colors: Object.fromEntries(Object.entries(colors).map(([key, hex]) => [kebab(key), hex])),
        borderRadius: { control: '14px', card: '16px', hero: '20px', sheet: '24px' },
      },
    },
    plugins: [
      plugin((tailwind) => {
        tailwind.addUtilities({
          column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
          raised: { boxShadow: '0 2px 6px rgba(7, 32, 26, 0.06)' },
          floating: { boxShadow: '0 6px 20px rgba(0, 0, 0, 0.28)' },
        });
      }),
    ],
  });
  // twrnc splits and deduplicates the class names on every call, before it checks its own cache.
  const getStyle = memoize(
    (classNames: string) => StyleSheet.create({ style: twrnc.style(classNames) }).style,
  );
  const tw = (template: TemplateStringsArray, ...values: (string | number)[]) =>
    getStyle(String.raw(template, ...values));
  tw.style = (...classNames: (string | false | undefined)[]) => getStyle(clsx(classNames));
  return { colors, tw, isDark };
}

const themes = { light: createTheme(light, false), dark: createTheme(dark, true) };

export const useDeviceTheme = () => themes[useColorScheme() === 'dark' ? 'dark' : 'light'];

/** A context, so that the app has one appearance listener rather than one per component. */
export const ThemeContext = createContext(themes.light);

/** In class names a colour is kebab-case: `colors.primaryTint` is `bg-primary-tint`. */
export const useTheme = () => use(ThemeContext);
