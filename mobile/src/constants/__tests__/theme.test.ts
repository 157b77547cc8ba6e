import { useColorScheme } from 'react-native';
import { renderHook } from '@testing-library/react-native';
import { useDeviceTheme } from '../theme';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const levels = [luminance(a) + 0.05, luminance(b) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

const surfaces = ['page', 'card', 'taken', 'primaryTint', 'warningTint', 'dangerTint'];
const groundsOf = {
  text: surfaces,
  muted: surfaces,
  primary: surfaces,
  warning: surfaces,
  danger: surfaces,
  onPrimary: ['primary'],
  onShell: ['shell', 'hero'],
  onShellMuted: ['shell', 'hero'],
  accent: ['shell', 'hero'],
};

it.each(['light', 'dark'])('keeps a text contrast of 4.5 in the %s theme', (scheme) => {
  jest.mocked(useColorScheme).mockReturnValue(scheme);
  const { colors, isDark } = renderHook(useDeviceTheme).result.current;
  const tooFaint = Object.entries(groundsOf).flatMap(([ink, grounds]) =>
    grounds
      .filter((ground) => contrast(colors[ink], colors[ground]) < 4.5)
      .map((ground) => `${ink} on ${ground}`),
  );
  expect(isDark).toBe(scheme === 'dark');
  expect(tooFaint).toEqual([]);
});
