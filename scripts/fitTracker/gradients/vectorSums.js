/** Adds `scale * values` to `target`, from `startIndex` on. */
export function addScaled(target, values, scale, startIndex = 0) {
  for (let index = 0; index < values.length; index++) {
    target[startIndex + index] += scale * values[index];
  }
}
