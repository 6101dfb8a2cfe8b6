import {LATENCY_MS, MIC_GAIN, SENSITIVITY} from '../../constants/limits';

const MAX_SUSPENSION_MS = 30 * 60 * 1000;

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
  /** The sleep deadline of an active or resumable session. */
  sleepEndsAt: null,
  pendingSleepDurationMs: null,
  /** True from the start of a session or preview until its lights are released. */
  areLightsHeld: false,
  preview: null,
  isLevelMeterEnabled: false,
  isForeground: true,
  /** When a session outside the foreground began to wait for the user's return. */
  suspendedAt: null,
  isInterrupted: false,
  isMicrophoneStalled: false,
  audioState: 'listening',
  lights: [],
  unresponsiveLightIds: [],
  isBlockedByStorage: false,
  settings: {
    latencyMs: LATENCY_MS.default,
    micGain: MIC_GAIN.default,
    sensitivity: SENSITIVITY.default,
    restoreOnExit: true,
    reduceFlashing: false,
  },
};

export const assignFields = (state, fields) => ({...state, ...fields});

export const updateSettings = (state, changes) => ({
  ...state,
  settings: {...state.settings, ...changes},
});

export const updateProgram = (state, changes) =>
  state.phase === 'active'
    ? {...state, program: {...state.program, ...changes}}
    : state;

/** Sets the deadline of an active session, or the duration for the next one. */
export function setSleepTimer(state, {durationMs, now}) {
  if (state.phase !== 'active') {
    return {...state, sleepEndsAt: null, pendingSleepDurationMs: durationMs};
  }
  return {...state, sleepEndsAt: durationMs === null ? null : now + durationMs};
}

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

const isSleepTimerExpired = ({sleepEndsAt}, now) =>
  sleepEndsAt !== null && now >= sleepEndsAt;

/** Starts a session. It replaces an active or resumable one, whose sleep timer carries over. */
export function startSession(state, {id, program, now}) {
  const nextState = {
    ...state,
    phase: 'active',
    id,
    program,
    startedAt: now,
    areLightsHeld: true,
    endReason: null,
    isResumable: false,
    sleepEndsAt: isSleepTimerExpired(state, now) ? null : state.sleepEndsAt,
    pendingSleepDurationMs: null,
    preview: null,
    suspendedAt: state.isForeground ? null : now,
  };
  const durationMs = state.pendingSleepDurationMs;
  return durationMs === null
    ? nextState
    : setSleepTimer(nextState, {durationMs, now});
}

const endSession = (state, endReason) => ({
  ...state,
  phase: 'restoring',
  endReason,
  isResumable: endReason === 'background',
  sleepEndsAt: endReason === 'background' ? state.sleepEndsAt : null,
  preview: null,
});

export function stopSession(state, endReason = 'stop') {
  if (state.phase === 'sleepFade') {
    return endSession(state, 'sleep');
  }
  return state.phase === 'active'
    ? endSession(state, endReason)
    : stopPreview(state);
}

export const dismissResume = state =>
  state.isResumable ? {...state, isResumable: false, sleepEndsAt: null} : state;

export const finishRestore = state => ({
  ...state,
  phase: state.phase === 'restoring' ? 'ended' : state.phase,
  areLightsHeld: state.preview !== null,
});

export const expireSleepTimer = state => ({
  ...endSession(state, 'sleep'),
  phase: state.isForeground ? 'sleepFade' : 'restoring',
});

export function startPreview(state, preview) {
  if (!state.isForeground) {
    return state;
  }
  return {
    ...(state.phase === 'sleepFade' ? stopSession(state) : state),
    preview,
    areLightsHeld: true,
  };
}

export const stopPreview = state => ({...state, preview: null});

/** Releases the lights at once, because HomeKit may refuse writes a moment later. */
export function leaveForeground(state) {
  const nextState = state.phase === 'sleepFade' ? stopSession(state) : state;
  return {...nextState, isForeground: false, preview: null};
}

/** Pauses a session until the app returns: iOS `inactive`, or an answered call. */
export const suspendSession = (state, {now}) => ({
  ...leaveForeground(state),
  suspendedAt: state.suspendedAt ?? now,
});

/** Completes `background` once the call state is known. */
export const enterBackground = (state, {now}) =>
  state.isInterrupted
    ? suspendSession(state, {now})
    : stopSession(state, 'background');

export function enterForeground(state, {now}) {
  let nextState = state;
  if (state.phase === 'active' && state.suspendedAt !== null) {
    if (isSleepTimerExpired(state, now)) {
      nextState = expireSleepTimer(state);
    } else if (now - state.suspendedAt > MAX_SUSPENSION_MS) {
      nextState = stopSession(state, 'background');
    }
  }
  return {...nextState, isForeground: true, suspendedAt: null};
}
