import type { Features } from '@splitstep/shared/api/types';

interface Tab {
  name: 'index' | 'book' | 'programs' | 'shop' | 'me';
  icon: 'home' | 'calendar' | 'trophy' | 'bag-handle' | 'person';
  /** The tab is hidden at a club that has this switched off. */
  feature?: keyof Features;
  /** What its screen is painted with, which shows around the bar's corners. */
  surface?: 'card';
}

export const tabs: Tab[] = [
  { name: 'index', icon: 'home' },
  { name: 'book', icon: 'calendar', surface: 'card' },
  { name: 'programs', icon: 'trophy', feature: 'programs' },
  { name: 'shop', icon: 'bag-handle', feature: 'shop' },
  { name: 'me', icon: 'person' },
];
