import type { ColorName } from '../constants/theme';

export const tones = {
  primary: { surface: 'border-primary-line bg-primary-tint', ink: 'primary' },
  neutral: { surface: 'border-line bg-taken', ink: 'muted' },
  warning: { surface: 'border-warning-line bg-warning-tint', ink: 'warning' },
  danger: { surface: 'border-danger-line bg-danger-tint', ink: 'danger' },
} satisfies Record<string, { surface: string; ink: ColorName }>;

export type Tone = keyof typeof tones;
