import type { useStage } from '../../hooks/account';

type Stage = ReturnType<typeof useStage>;

const always: Stage[] = ['signedOut', 'deletionRequested', 'needsName', 'needsClub', 'inClub'];

/** A player lands on the first route that is open. One that is not listed needs an active club. */
const openAt: Record<string, Stage[]> = {
  'sign-in': ['signedOut'],
  welcome: ['needsName'],
  '(tabs)': ['inClub'],
  clubs: ['needsClub', 'inClub'],
  profile: ['needsClub', 'inClub'],
  'delete-account': ['deletionRequested', 'needsClub', 'inClub'],
  'legal/[document]': always,
  '+not-found': always,
};

const listed = Object.keys(openAt);

export const isRouteOpen = (name: string, stage: Stage): boolean =>
  openAt[name]?.includes(stage) ?? stage === 'inClub';

export const inLandingOrder = (names: string[]): string[] => [
  ...listed.filter((name) => names.includes(name)),
  ...names.filter((name) => !listed.includes(name)),
];

export const landingRoute = (stage: Stage): string =>
  listed.find((name) => isRouteOpen(name, stage)) ?? 'sign-in';
