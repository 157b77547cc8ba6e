import type { Calendar } from '../calendar';

export const SMALL_GROUP_CAPACITY = 6;

export const STANDINGS_CSV = `Team,Played,Won,Lost,Points
Glass Wall,7,6,1,18
Lob City,7,5,2,15
Chen / Okafor,7,5,2,14
Bandeja Bros,7,4,3,12
Net Gains,7,3,4,9
Golden Point,7,1,6,4
Double Fault,6,0,6,1`;

export const buildPrograms = ({ getDate, getWednesday, getWeekday }: Calendar) => [
  {
    key: 'padel-league',
    kind: 'league',
    title: 'Harbor Padel League',
    sport: 'padel',
    description: 'Doubles, all levels. One match every Wednesday, and a finals night to finish.',
    capacity: 16,
    price: 120,
    start: getWednesday(-7),
    end: getWednesday(7),
    sessions: [{ days: ['wed'], from: '19:00', to: '21:00', courts: ['padel-3', 'padel-4'] }],
  },
  {
    key: 'padel-basics',
    kind: 'clinic',
    title: 'Playing off the glass',
    sport: 'padel',
    description: 'Read the rebound, turn early and stop fearing the back wall. Rackets provided.',
    capacity: 8,
    price: 90,
    start: getDate(0),
    end: getDate(28),
    sessions: [
      { days: [getWeekday(0)], from: '18:00', to: '19:30', courts: ['padel-1'], coach: 'tomas' },
    ],
  },
  {
    key: 'third-shot',
    kind: 'clinic',
    title: 'Third-shot clinic',
    sport: 'pickleball',
    description: 'Drop or drive? Ninety minutes on the shot that gets you to the kitchen line.',
    capacity: SMALL_GROUP_CAPACITY,
    price: 35,
    start: getDate(4),
    end: getDate(4),
    sessions: [
      {
        days: [getWeekday(4)],
        from: '18:00',
        to: '19:30',
        courts: ['pickleball-1', 'pickleball-2'],
        coach: 'dana',
      },
    ],
  },
  {
    key: 'cardio-tennis',
    kind: 'program',
    title: 'Sunrise cardio tennis',
    sport: 'tennis',
    description: 'Four weeks of fast feeds and footwork before the working day.',
    capacity: SMALL_GROUP_CAPACITY,
    price: 96,
    start: getDate(7),
    end: getDate(34),
    sessions: [
      { days: ['mon', 'fri'], from: '07:00', to: '08:00', courts: ['tennis-3'], coach: 'ines' },
    ],
  },
  {
    key: 'tennis-restart',
    kind: 'program',
    title: 'Back to tennis',
    sport: 'tennis',
    description: 'Six weeks for adults who have not held a racket in years.',
    capacity: 10,
    price: 180,
    start: getDate(10),
    end: getDate(51),
    sessions: [
      {
        days: ['tue', 'thu'],
        from: '16:30',
        to: '18:00',
        courts: ['tennis-1', 'tennis-2'],
        coach: 'ines',
      },
    ],
  },
];
