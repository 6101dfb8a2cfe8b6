import {MINUTE_MS} from '../../utils/sleepMinutes';

const PENDING_TIMER_LIFETIME_MS = 12 * 60 * MINUTE_MS;

/**
 * A sleep timer that was set for the next session.
 * @typedef {{durationMs: number, expiresAt: number}} PendingSleepTimer
 */

/** @returns {?PendingSleepTimer} Null if `durationMs` is null. */
export const createPendingTimer = (durationMs, now) =>
  durationMs === null
    ? null
    : {durationMs, expiresAt: now + PENDING_TIMER_LIFETIME_MS};

export const discardExpiredTimer = (pendingTimer, now) =>
  pendingTimer && now < pendingTimer.expiresAt ? pendingTimer : null;

export const isDeadlineExpired = ({sleepEndsAt}, now) =>
  sleepEndsAt !== null && now >= sleepEndsAt;

/** Whether leaving the foreground applies the sleep timer's final state. */
export const shouldEndEarly = ({sleepEndsAt, settings}) =>
  sleepEndsAt !== null && settings.endsEarlyOnLeave;

/**
 * Returns the sleep deadline of a session that starts `program`, or null. A
 * pending timer comes first, then the program's own, then the previous
 * session's. Restarting a mode does not restart its own timer.
 */
export function getInitialDeadline(state, program, now) {
  const pendingTimer = discardExpiredTimer(state.pendingSleepTimer, now);
  if (pendingTimer) {
    return now + pendingTimer.durationMs;
  }
  const previousDeadline = isDeadlineExpired(state, now)
    ? null
    : state.sleepEndsAt;
  const isRestart =
    previousDeadline !== null && state.program.modeId === program.modeId;
  return program.sleepMinutes && !isRestart
    ? now + program.sleepMinutes * MINUTE_MS
    : previousDeadline;
}
