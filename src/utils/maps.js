/** Returns the value of `key`, after storing `createValue()` if it has none. */
export function getOrCreateValue(map, key, createValue) {
  if (!map.has(key)) {
    map.set(key, createValue());
  }
  return map.get(key);
}
