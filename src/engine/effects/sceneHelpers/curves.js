import {INTENSITY} from '../../../constants/limits';
import {clamp, interpolateLinear} from '../../../utils/math';

// A light takes one command per 100 ms, so a shorter peak can be skipped.
const MIN_FEATURE_MS = 130;

export const SLOW_SWELL_MS = 3200;
const SLOW_SWELL_ATTACK_MS = 1400;

/** Returns `valueAtMin` at intensity 0 and `valueAtMax` at intensity 100. */
export const scaleByIntensity = (context, valueAtMin, valueAtMax) =>
  interpolateLinear(valueAtMin, valueAtMax, context.intensity / INTENSITY.max);

/** Smoothstep: 0 up to `fraction` 0, 1 from `fraction` 1. */
export function easeInOut(fraction) {
  const clamped = clamp(fraction, 0, 1);
  return clamped * clamped * (3 - 2 * clamped);
}

/** Raised cosine: 0 at every integer `phase`, 1 halfway between. */
export const getCosineWave = phase => 0.5 - 0.5 * Math.cos(2 * Math.PI * phase);

const getDecayFraction = (ageMs, decayMs, holdMs) =>
  clamp((ageMs - holdMs) / Math.max(1, decayMs - holdMs), 0, 1);

/**
 * Returns the extra time for which an event's peak is held so that the light
 * reaches it: `fadeMs`, plus `writeIntervalMs` for a triggered event, which has
 * no Reservation.
 */
export function getPeakHoldMs(context, lightIndex, isTriggered = false) {
  const {fadeMs = 0, writeIntervalMs = 0} = context.lights[lightIndex] ?? {};
  return fadeMs + (isTriggered ? writeIntervalMs : 0);
}

/**
 * Rises from 0 to 1 over `attackMs`, then falls to 0 over `releaseMs`, of which
 * the first `holdMs` stay at 1.
 */
export function getSwellEnvelope(ageMs, attackMs, releaseMs, holdMs = 0) {
  if (ageMs < attackMs) {
    return easeInOut(ageMs / attackMs);
  }
  return 1 - easeInOut(getDecayFraction(ageMs - attackMs, releaseMs, holdMs));
}

/**
 * Steps to 1 for MIN_FEATURE_MS, then falls to 0 over `decayMs`, of which the
 * first `holdMs` stay at 1.
 */
export function getFlashEnvelope(ageMs, decayMs, holdMs = 0) {
  if (ageMs < 0) {
    return 0;
  }
  return (1 - getDecayFraction(ageMs - MIN_FEATURE_MS, decayMs, holdMs)) ** 2;
}

/** The envelope that replaces a flash when `reduceFlashing` is set. */
export const getSlowSwellEnvelope = ageMs =>
  getSwellEnvelope(
    ageMs,
    SLOW_SWELL_ATTACK_MS,
    SLOW_SWELL_MS - SLOW_SWELL_ATTACK_MS,
  );
