import {getMedian} from './statistics';

export const REQUIRED_TAP_COUNT = 8;

// Allows two outliers, such as the first taps, which react rather than anticipate.
const MIN_INLIER_COUNT = 6;
const MAX_INLIER_DEVIATION_MS = 100;
// A tap anticipates a flash by less than this, so an earlier one is a late tap
// for the previous pulse.
const MAX_ANTICIPATION_MS = 150;

/**
 * Returns `taps` (`[{pulseAt, offsetMs}]`) plus a tap at `tappedAt`.
 *
 * The tap is matched to the latest pulse up to MAX_ANTICIPATION_MS after it.
 * That can be a pulse not yet sent, which gives a negative offset.
 * A second tap for the same pulse is ignored.
 * @param {{sentAt: number, periodMs: number}} latestPulse
 */
export function appendTap(taps, tappedAt, {sentAt, periodMs}) {
  const periodCount = Math.floor(
    (tappedAt - sentAt + MAX_ANTICIPATION_MS) / periodMs,
  );
  const pulseAt = sentAt + periodCount * periodMs;
  if (taps.some(tap => Math.abs(tap.pulseAt - pulseAt) < periodMs / 2)) {
    return taps;
  }
  return [...taps, {pulseAt, offsetMs: tappedAt - pulseAt}];
}

/** Returns the rounded median of `offsetsMs`, or null if they are scattered. */
export function estimateLatencyMs(offsetsMs) {
  const medianMs = getMedian(offsetsMs);
  const inliers = offsetsMs.filter(
    offsetMs => Math.abs(offsetMs - medianMs) <= MAX_INLIER_DEVIATION_MS,
  );
  if (inliers.length < MIN_INLIER_COUNT) {
    return null;
  }
  return Math.round(medianMs);
}
