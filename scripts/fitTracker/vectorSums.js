/** Adds `scale * values` to `target` from `startIndex` on, as far as it fits. */
export function addScaled(target, values, scale, startIndex = 0) {
  const count = Math.min(values.length, target.length - startIndex);
  for (let index = 0; index < count; index++) {
    target[startIndex + index] += scale * values[index];
  }
}
