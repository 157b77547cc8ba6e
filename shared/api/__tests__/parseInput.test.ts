import { expect, test } from 'vitest';
import { parseInput } from '../parseInput';

test.each(['2000-01-01', '2099-12-31'])(
  'a grid for %s is refused, since its instants can fall in another century',
  (date) => {
    expect(() => parseInput('getAvailability', {}, { date })).toThrow('invalid_input');
  },
);
