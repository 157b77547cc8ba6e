import fc from 'fast-check';
import { endpoints } from '@splitstep/shared/api/endpoints';
import type { RouteName } from '@splitstep/shared/api/routes';

/** Set `FUZZ_SEED` to generate other values. */
export const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RANDOM_VALUES_PER_FIELD = 6;

const WRONG_TYPES = [undefined, null, true, {}, [], [null], { toString: 1 }];
const BOUNDARY_NUMBERS = [-1, 0, 1.5, 30, 1e9, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e308];
const UNUSUAL_TEXT = ['', ' ', 'a\u0000b', '\ud800', '%_\\\'"', '{a,b}', '🎾é', 'x'.repeat(3000)];
const EXTREME_DATES = [
  '2000-01-01',
  '2099-12-31',
  '2027-02-30',
  '0000-01-01T00:00:00Z',
  '2000-01-01T00:00:00+23:59',
  '2099-12-31T23:59:59.999999-23:59',
  '2027-03-09T15:00:60Z',
  '+275760-09-13T00:00:00.000Z',
];
const UNKNOWN_IDS = [
  '00000000-0000-0000-0000-000000000000',
  'FFFFFFFF-FFFF-4FFF-BFFF-FFFFFFFFFFFF',
];

export const EDGE_VALUES = [
  ...WRONG_TYPES,
  ...BOUNDARY_NUMBERS,
  ...UNUSUAL_TEXT,
  ...EXTREME_DATES,
  ...UNKNOWN_IDS,
];

const randomValue = fc.oneof(
  fc.jsonValue({ maxDepth: 3, stringUnit: 'binary' }),
  fc.string({ unit: 'binary' }),
  fc.maxSafeInteger(),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
);

/** Returns copies of `original` in which one nested field is replaced by one of `values`. */
function replaceEachField(original: unknown, values: unknown[]) {
  if (!(original instanceof Object)) return [];
  return Object.entries(original).flatMap(([key, field]) =>
    [...values, ...replaceEachField(field, values)].map((value) =>
      Array.isArray(original) ? original.with(Number(key), value) : { ...original, [key]: value },
    ),
  );
}

/** Varies each path parameter and each field of the route's schema, one at a time. */
export function generateRequests(name: RouteName, validRequest: object, extraValues: unknown[]) {
  const fieldNames = Object.keys(endpoints[name].input.shape);
  const emptyFields = Object.fromEntries(fieldNames.map((field) => [field, undefined]));
  const randomValues = fc.sample(randomValue, { seed: SEED, numRuns: RANDOM_VALUES_PER_FIELD });
  return replaceEachField({ ...emptyFields, ...validRequest }, [
    ...EDGE_VALUES,
    ...randomValues,
    ...extraValues,
  ]);
}
