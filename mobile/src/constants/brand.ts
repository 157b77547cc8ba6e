// Imported by the native configuration and the icon generator, so it must not import React Native.

/** Colours that are the same in the light and dark themes. */
export const brandColors = {
  shell: '#07201A',
  onShell: '#FFFFFF',
  onShellMuted: '#B9CFC4',
  glass: 'rgba(255, 255, 255, 0.13)',
  glassLine: 'rgba(255, 255, 255, 0.2)',
  accent: '#D9F45B',
  hero: '#0F4A35',
  scrim: 'rgba(4, 14, 11, 0.6)',
};

export const BRAND_ROTATION_DEGREES = -24;

/** SVG path of the ball's seams, in a 48 × 48 view box. */
export const BALL_SEAMS_PATH = 'M8 7C21 16 21 32 8 41M40 7C27 16 27 32 40 41';

/** SVG path of the court's lines, in a 240 × 120 view box. */
export const COURT_LINES_PATH =
  'M1 1H239V119H1ZM1 16H239M1 104H239M58 16V104M182 16V104M120 1V119M58 60H182';
