const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const courtDefaults = {
  capacity: 4,
  note: null,
  peak: [],
  covers: [],
  hasBallMachine: false,
  ballMachineFeePerHour: 0,
};

/** A UTC club for unit tests of the rules, open 08:00–12:00 and 14:00–20:00. */
export const venue = {
  timezone: 'UTC',
  features: { lessons: true, ballMachine: true },
  policy: { maxAdvanceDays: 14 },
  hours: [
    { days: WEEKDAYS, from: 8 * 60, to: 12 * 60 },
    { days: WEEKDAYS, from: 14 * 60, to: 20 * 60 },
  ],
  courts: [
    {
      ...courtDefaults,
      id: 'tennis',
      sport: 'tennis',
      ratePerHour: 25_55,
      peak: [{ days: WEEKDAYS, from: 17 * 60, to: 19 * 60, ratePerHour: 40_01 }],
      hasBallMachine: true,
      ballMachineFeePerHour: 10_00,
      covers: ['north', 'south'],
    },
    { ...courtDefaults, id: 'north', sport: 'pickleball', ratePerHour: 18_00 },
    { ...courtDefaults, id: 'south', sport: 'pickleball', ratePerHour: 18_00 },
    { ...courtDefaults, id: 'retired', sport: 'padel', ratePerHour: 30_00, retired: true },
  ],
  coaches: [
    {
      id: 'coach',
      sports: ['tennis'],
      ratePerHour: 70_00,
      hours: [{ days: WEEKDAYS, from: 9 * 60, to: 18 * 60 }],
    },
    { id: 'retired', sports: ['tennis'], ratePerHour: 70_00, hours: null, retired: true },
  ],
};

export const PLAY_DATE = '2027-03-03';

/** The instant of `HH:MM` on `PLAY_DATE`. */
export const parseTime = (time: string) => `${PLAY_DATE}T${time}:00.000Z`;
