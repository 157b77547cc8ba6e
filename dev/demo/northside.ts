/** A new club: the required keys only, and no courts. */
export const NORTHSIDE_FILE = {
  slug: 'demo-northside',
  name: 'Northside Pickleball',
  timezone: 'America/Los_Angeles',
  joinCode: 'DEMONORTH',
  policy: {
    currency: 'USD',
    cancelHours: 24,
    refundPercentLate: 50,
    rescheduleHours: 24,
    maxAdvanceDays: 14,
  },
};
