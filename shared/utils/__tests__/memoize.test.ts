import { expect, it } from 'vitest';
import { memoize } from '../memoize';

it('returns the cached value for a repeated key', () => {
  const getValue = memoize((key) => ({ key }));

  expect(getValue('a')).toBe(getValue('a'));
});

it('computes a separate value for each key', () => {
  const getValue = memoize((key) => ({ key }));

  expect([getValue('a'), getValue('b')]).toEqual([{ key: 'a' }, { key: 'b' }]);
});

it('evicts values when the cache is full', () => {
  const getValue = memoize((key) => ({ key }));
  const firstValue = getValue('first');

  for (let key = 0; key < 10_000; key++) getValue(key);

  expect(getValue('first')).not.toBe(firstValue);
});
