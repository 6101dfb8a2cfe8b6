export const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_DISTANCE = 24;

let previousTap = {};

/**
 * Records a press `event` on `targetId`. Returns true if it is the second tap
 * of a double tap whose first tap had another target, which has been replaced.
 * A screen reader's press has no position, so it never matches.
 */
export function detectRetargetedDoubleTap(targetId, event) {
  const {pageX, pageY} = event?.nativeEvent ?? {};
  const timeMs = event?.timeStamp;
  const distance = Math.hypot(
    pageX - previousTap.pageX,
    pageY - previousTap.pageY,
  );
  const isRetargeted =
    targetId !== previousTap.targetId &&
    distance < DOUBLE_TAP_DISTANCE &&
    timeMs - previousTap.timeMs < DOUBLE_TAP_INTERVAL_MS;
  previousTap = {targetId, pageX, pageY, timeMs};
  return isRetargeted;
}
