/** Whether two objects or arrays have the same keys with identical values. */
export function isShallowEqual(first, second) {
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length &&
    keys.every(key => Object.is(first[key], second[key]))
  );
}
