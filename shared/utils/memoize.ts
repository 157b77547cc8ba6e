const MAX_ENTRY_COUNT = 2000;

/** Caches the result of `compute` by its argument. The cache is cleared when it is full. */
export function memoize<Key, Value extends NonNullable<unknown>>(compute: (key: Key) => Value) {
  const cache = new Map<Key, Value>();
  return (key: Key): Value => {
    const cachedValue = cache.get(key);
    if (cachedValue !== undefined) return cachedValue;
    if (cache.size >= MAX_ENTRY_COUNT) cache.clear();
    const value = compute(key);
    cache.set(key, value);
    return value;
  };
}
