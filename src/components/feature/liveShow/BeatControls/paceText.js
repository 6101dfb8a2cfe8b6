export const PACE_LABELS = {half: 'Half', normal: 'Normal', double: 'Double'};

/**
 * Returns what each pace does on the user's lights at the current tempo.
 * @param {number[]} [minStepBeatCounts] From the engine's `beat` event.
 */
export function describePaces(minStepBeatCounts = []) {
  const fastestBeatCount = Math.min(...minStepBeatCounts);

  function selectText(requiredBeatCount, text, limitedText) {
    if (minStepBeatCounts.every(count => count <= requiredBeatCount)) {
      return text;
    }
    return fastestBeatCount <= requiredBeatCount
      ? `${text}, on your faster lights`
      : limitedText;
  }

  return {
    half: selectText(
      1,
      'One change every two beats',
      `One change every ${2 * fastestBeatCount} beats`,
    ),
    normal: selectText(
      1,
      'One change on every beat',
      `One change every ${fastestBeatCount} beats`,
    ),
    double: selectText(
      0.5,
      'Up to two changes a beat',
      "Your lights can't go any faster",
    ),
  };
}
