/**
 * Calls `onChange` with `selector`'s value now, then whenever it changes.
 * @returns {Function} Unsubscribes.
 */
export function observeStore(store, selector, onChange) {
  let currentValue = selector(store.getState());
  onChange(currentValue);
  return store.subscribe(() => {
    const nextValue = selector(store.getState());
    if (nextValue !== currentValue) {
      currentValue = nextValue;
      onChange(nextValue);
    }
  });
}
