import { describe, expect, test } from 'vitest';
import { paymentOptions, preselect } from '../paymentMethods';
import { bookingBill } from '../price';

const club = { timezone: 'America/New_York', acceptsCard: true };

/** One session is worth 28.00. */
const buildPack = (expiresAt) => ({
  appliesTo: 'court',
  sessions: 10,
  remaining: 5,
  price: 280_00,
  expiresAt,
});

function getPreselectedOption({ price = 40_00, included = false, credit = 100_00, packs = [] }) {
  const bill = bookingBill({ type: 'court', start: '2027-03-03T15:00:00.000Z', price }, included);
  return preselect(paymentOptions(bill, { credit, packs, subscriptions: [] }, club), bill);
}

describe('the preselected method', () => {
  const packs = [buildPack('2027-06-01'), buildPack('2027-04-01')];

  test('is the membership when it includes the play', () => {
    expect(getPreselectedOption({ included: true, packs }).method).toBe('membership');
  });

  test('is otherwise the pack that expires first', () => {
    expect(getPreselectedOption({ packs }).pack.expiresAt).toBe('2027-04-01');
  });

  test('is credit when the slot costs less than a pack session', () => {
    expect(getPreselectedOption({ price: 27_99, packs }).method).toBe('credit');
  });

  test('is credit when the pack expires before the day of play', () => {
    expect(getPreselectedOption({ packs: [buildPack('2027-03-02')] }).method).toBe('credit');
  });

  test('is the card when the credit is insufficient', () => {
    expect(getPreselectedOption({ credit: 39_99 }).method).toBe('card');
  });
});
