const Y_PERCENTAGES = [50, 74, 42, 70, 47];
const INDICATOR_SIZE = 28;
const SPAN_PERCENT = 88;

/** Spaces one indicator per light, five at most, evenly across the card. */
export function getLightPositions(lightCount) {
  const yPercentages = Y_PERCENTAGES.slice(0, lightCount);
  const centerIndex = (yPercentages.length - 1) / 2;
  const spacingPercent = SPAN_PERCENT / yPercentages.length;
  return yPercentages.map((y, index) => ({
    x: 50 + (index - centerIndex) * spacingPercent,
    y,
    size: INDICATOR_SIZE,
  }));
}
