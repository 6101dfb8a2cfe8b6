/** Returns the value of `key`, after storing `createValue()` if it has none. */
export function getOrCreateValue(map, key, createValue) {
  if (!map.has(key)) {
    map.set(key, createValue());
  }
  return map.get(key);
}

/** Returns one array of `values` for each distinct result of `getKey(value)`. */
export function groupValues(values, getKey) {
  const groups = new Map();
  for (const value of values) {
    getOrCreateValue(groups, getKey(value), () => []).push(value);
  }
  return [...groups.values()];
}
