export const METER_HEIGHT = 34;
export const BAR_WIDTH = 4;
export const MAX_BAR_COUNT = 56;

const MIN_BAR_PITCH = 7.3;
const MIN_LINE_LENGTH = 1;
// Music varies little on a decibel scale, so bars below the peak are shortened.
const CONTRAST_EXPONENT = 3;
// A round cap adds half of BAR_WIDTH to each end of a line.
const MAX_LINE_LENGTH = METER_HEIGHT - BAR_WIDTH;

/**
 * Returns SVG path data with one vertical line for each of the newest `levels`
 * that fit in `width` points.
 * @param {number[]} levels From 0 to 1, oldest first.
 */
export function createBarPath(levels, width) {
  'worklet';
  const barCount = Math.max(2, Math.floor(width / MIN_BAR_PITCH));
  const visibleLevels = levels.slice(-barCount);
  const pitch = (width - BAR_WIDTH) / (visibleLevels.length - 1);
  const peak = Math.max(Number.EPSILON, ...visibleLevels);
  return visibleLevels
    .map((level, index) => {
      const height = peak * (level / peak) ** CONTRAST_EXPONENT;
      const length = Math.max(MIN_LINE_LENGTH, height * MAX_LINE_LENGTH);
      const x = BAR_WIDTH / 2 + index * pitch;
      const y = (METER_HEIGHT - length) / 2;
      return `M${x.toFixed(1)} ${y.toFixed(1)}v${length.toFixed(1)}`;
    })
    .join('');
}
