import {LATENCY_MS, MIC_GAIN, SENSITIVITY} from '../../constants/limits';
import {INITIAL_LIGHT_STATUS} from '../lights/lightStatus';
import {
  createPendingTimer,
  discardExpiredTimer,
  getInitialDeadline,
  isDeadlineExpired,
  shouldEndEarly,
} from './sleepDeadline';

const MAX_SUSPENSION_MS = 30 * 60 * 1000;
// A sleep deadline that is overdue by more than this starts no fade.
const MAX_OVERDUE_MS = 10 * 60 * 1000;

/**
 * The engine's whole state. The functions below are its pure transitions, and
 * `sessionSelectors.js` derives the status and every output from it.
 */
export const INITIAL_STATE = {
  /** @type {'idle'|'active'|'sleepFade'|'restoring'|'ended'} */
  phase: 'idle',
  id: null,
  /** @type {?Program} */
  program: null,
  startedAt: null,
  endReason: null,
  isResumable: false,
  /** The sleep deadline of an active, fading or resumable session. */
  sleepEndsAt: null,
  /** @type {?PendingSleepTimer} */
  pendingSleepTimer: null,
  /** True from the start of a session or preview until its lights are released. */
  hasLightControl: false,
  preview: null,
  isLevelMeterEnabled: false,
  isForeground: true,
  /** Epoch ms at which the session was paused outside the foreground. */
  suspendedAt: null,
  isInterrupted: false,
  isMicrophoneStalled: false,
  audioState: 'listening',
  /** Selects one of the Program's `shufflePalettes`, and wraps around. */
  shuffleIndex: 0,
  lights: [],
  ...INITIAL_LIGHT_STATUS,
  settings: {
    latencyMs: LATENCY_MS.default,
    micGain: MIC_GAIN.default,
    sensitivity: SENSITIVITY.default,
    restoreOnExit: true,
    reduceFlashing: false,
    endsWithNightLight: false,
    endsEarlyOnLeave: false,
  },
};

export const assignFields = (state, fields) => ({...state, ...fields});

export const advanceShuffle = state => ({
  ...state,
  shuffleIndex: state.shuffleIndex + 1,
});

export const updateSettings = (state, changes) => ({
  ...state,
  settings: {...state.settings, ...changes},
});

export const updateProgram = (state, changes) =>
  state.phase === 'active'
    ? {...state, program: {...state.program, ...changes}}
    : state;

/**
 * Sets the deadline of an active session, or the duration for the next one.
 * During the sleep fade it makes the session active again.
 */
export function setSleepTimer(state, {durationMs, now}) {
  if (state.phase !== 'active' && state.phase !== 'sleepFade') {
    const pendingSleepTimer = createPendingTimer(durationMs, now);
    return {...state, sleepEndsAt: null, pendingSleepTimer};
  }
  const sleepEndsAt = durationMs === null ? null : now + durationMs;
  return {...state, phase: 'active', endReason: null, sleepEndsAt};
}

export const restorePendingTimer = (state, {pendingTimer, now}) => ({
  ...state,
  pendingSleepTimer: discardExpiredTimer(pendingTimer, now),
});

/**
 * Keeps the remaining durations when the wall clock is set. A forward jump
 * outside the foreground is time that the phone slept, so it counts as elapsed.
 */
export function applyClockJump(state, jumpMs) {
  if (jumpMs > 0 && !state.isForeground) {
    return state;
  }
  const shiftTime = time => (time === null ? null : time + jumpMs);
  return {
    ...state,
    sleepEndsAt: shiftTime(state.sleepEndsAt),
    suspendedAt: shiftTime(state.suspendedAt),
  };
}

/** Starts a session, which replaces an active or resumable one. */
export function startSession(state, {id, program, now}) {
  return {
    ...state,
    phase: 'active',
    id,
    program,
    startedAt: now,
    hasLightControl: true,
    endReason: null,
    isResumable: false,
    sleepEndsAt: getInitialDeadline(state, program, now),
    pendingSleepTimer: null,
    preview: null,
    suspendedAt: state.isForeground ? null : now,
  };
}

const endSession = (state, endReason) => ({
  ...state,
  phase: 'restoring',
  endReason,
  sleepEndsAt: null,
  preview: null,
});

const endResumableSession = (state, endReason) => ({
  ...endSession(state, endReason),
  isResumable: true,
  sleepEndsAt: state.sleepEndsAt,
});

function endInBackground(state) {
  const endReason = shouldEndEarly(state) ? 'sleep' : 'background';
  return state.phase === 'active'
    ? endResumableSession(state, endReason)
    : state;
}

export function stopSession(state, endReason = 'stop') {
  if (state.phase === 'sleepFade') {
    return endSession(state, 'sleep');
  }
  return state.phase === 'active'
    ? endSession(state, endReason)
    : stopPreview(state);
}

/** Skips the rest of a sleep fade, so that its lights get their final state. */
export const finishSleepFade = state =>
  state.phase === 'sleepFade' ? stopSession(state) : state;

export const dismissResume = state =>
  state.isResumable ? {...state, isResumable: false, sleepEndsAt: null} : state;

export const finishRestore = state => ({
  ...state,
  phase: state.phase === 'restoring' ? 'ended' : state.phase,
  hasLightControl: state.preview !== null,
});

const startSleepFade = state => ({
  ...state,
  phase: 'sleepFade',
  endReason: 'sleep',
  preview: null,
});

/** Outside the foreground, the deadline is handled by `enterForeground`. */
export const expireSleepTimer = state =>
  state.isForeground ? startSleepFade(state) : state;

export function startPreview(state, preview) {
  if (!state.isForeground) {
    return state;
  }
  return {
    ...state,
    preview,
    hasLightControl: true,
  };
}

export const stopPreview = state => ({...state, preview: null});

/** A preview has no paused state, so `isBlockedByStorage` ends it. */
export const applyLightStatus = (state, lightStatus) => ({
  ...(lightStatus.isBlockedByStorage ? stopPreview(state) : state),
  ...lightStatus,
});

/** Releases the lights at once, because HomeKit may refuse writes a moment later. */
export function leaveForeground(state) {
  return {...finishSleepFade(state), isForeground: false, preview: null};
}

/** Pauses a session until the app returns: iOS `inactive`, or an answered call. */
export const suspendSession = (state, {now}) => ({
  ...leaveForeground(state),
  suspendedAt: state.suspendedAt ?? now,
});

/** Completes `background` once the call state is known. */
export const enterBackground = (state, {now}) =>
  state.isInterrupted ? suspendSession(state, {now}) : endInBackground(state);

function applyOverdueDeadline(state, now) {
  if (shouldEndEarly(state)) {
    // The lights received their final state when the app left the foreground.
    return dismissResume(stopSession(state, 'sleep'));
  }
  if (state.phase !== 'active') {
    return state;
  }
  return now - state.sleepEndsAt <= MAX_OVERDUE_MS
    ? startSleepFade(state)
    : endResumableSession(state, 'sleep');
}

export function enterForeground(state, {now}) {
  let nextState = state;
  if (!state.isForeground && isDeadlineExpired(state, now)) {
    nextState = applyOverdueDeadline(state, now);
  } else if (now - (state.suspendedAt ?? now) > MAX_SUSPENSION_MS) {
    nextState = endInBackground(state);
  }
  return {
    ...nextState,
    isForeground: true,
    suspendedAt: null,
    pendingSleepTimer: discardExpiredTimer(state.pendingSleepTimer, now),
  };
}
