import {LATENCY_MS} from '../constants/limits';
import {clamp} from './math';
import {getMedian} from './statistics';

export const REQUIRED_TAP_COUNT = 8;

// Allows two outliers, such as the first taps, which react rather than anticipate.
const MIN_INLIER_COUNT = 6;
const MAX_INLIER_DEVIATION_MS = 100;
const MID_LATENCY_MS = (LATENCY_MS.min + LATENCY_MS.max) / 2;

/**
 * Returns `taps` (`[{pulseAt, offsetMs}]`) plus a tap at `tappedAt`.
 *
 * The tap is matched to the pulse that puts its offset nearest the middle of the
 * latency range. That can be a pulse not yet sent, which gives a negative offset.
 * A second tap for the same pulse is ignored.
 * @param {{sentAt: number, periodMs: number}} latestPulse
 */
export function appendTap(taps, tappedAt, {sentAt, periodMs}) {
  const periodCount = Math.round(
    (tappedAt - sentAt - MID_LATENCY_MS) / periodMs,
  );
  const pulseAt = sentAt + periodCount * periodMs;
  if (taps.some(tap => Math.abs(tap.pulseAt - pulseAt) < periodMs / 2)) {
    return taps;
  }
  return [...taps, {pulseAt, offsetMs: tappedAt - pulseAt}];
}

/** Returns the median of `offsetsMs`, clamped to LATENCY_MS, or null if they are scattered. */
export function estimateLatencyMs(offsetsMs) {
  const medianMs = getMedian(offsetsMs);
  const inliers = offsetsMs.filter(
    offsetMs => Math.abs(offsetMs - medianMs) <= MAX_INLIER_DEVIATION_MS,
  );
  if (inliers.length < MIN_INLIER_COUNT) {
    return null;
  }
  return clamp(Math.round(medianMs), LATENCY_MS.min, LATENCY_MS.max);
}
