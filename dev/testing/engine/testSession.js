import {createBeatProgram, createPresetProgram} from './programs';
import {createTestEngine, getMusicSignal, recordWrites} from './testEngine';

const DISPLAY_FRAME_MS = 16;

/** The time in which a release repeats its write to a light with no fade. */
export const RESTORE_SETTLE_MS = 600;

export const advanceTime = durationMs =>
  jest.advanceTimersByTimeAsync(durationMs);

/** Installs a clock with no timers, at a fixed time that seeds the scenes. */
export function resetClock() {
  jest.useFakeTimers({now: Date.UTC(2027, 0, 1)});
}

export const resetClockBeforeEach = () => beforeEach(resetClock);

/** Makes each timer of the enclosing tests one display frame late, as on a phone. */
export function delayTimersBeforeEach() {
  let setExactTimeout;
  beforeEach(() => {
    setExactTimeout = global.setTimeout;
    global.setTimeout = (callback, delayMs) =>
      setExactTimeout(callback, delayMs + DISPLAY_FRAME_MS);
  });
  afterEach(() => {
    global.setTimeout = setExactTimeout;
  });
}

/** Starts `program`, by default Campfire, and advances time by 1 s. */
export async function startTestSession({
  program = createPresetProgram('campfire'),
  settings = {},
  ...options
} = {}) {
  const context = createTestEngine(options);
  context.engine.updateSettings(settings);
  context.engine.startSession(program);
  await advanceTime(1000);
  return context;
}

/** Starts Beat Sync, and supplies music at 120 BPM for 8 s. */
export async function startBeatSession(options) {
  const context = await startTestSession({
    program: createBeatProgram(),
    ...options,
  });
  context.microphone.setSignal(getMusicSignal());
  await advanceTime(8000);
  return context;
}

export const getStoredLightIds = ({snapshotStore}) =>
  Object.keys(snapshotStore.getSnapshots());

export const NO_RESOURCES = {
  isCapturing: false,
  loopKey: null,
  audioCategory: 'none',
  isKeepAwakeEnabled: false,
  countdown: null,
  timerCount: 0,
};

/** Returns the engine's held resources, for comparison with NO_RESOURCES. */
export const getHeldResources = context => ({
  isCapturing: context.microphone.isCapturing(),
  loopKey: context.soundscape.getLoopKey(),
  audioCategory: context.audioSession.getAudioCategory(),
  isKeepAwakeEnabled: context.keepAwake.isEnabled(),
  countdown: context.notifications.getCountdown(),
  timerCount: jest.getTimerCount(),
});

/**
 * Leaves the app for a call, during which no timer runs and no end-of-call
 * event arrives. Returns the writes made after the return.
 */
export async function simulateAnsweredCall(
  {audioSession, appLifecycle, lights},
  durationMs,
) {
  audioSession.setInterrupted(true);
  appLifecycle.setState('background');
  await advanceTime(RESTORE_SETTLE_MS);
  jest.setSystemTime(Date.now() + durationMs - RESTORE_SETTLE_MS);

  const writes = recordWrites(lights);
  audioSession.setInterrupted(false, {emitEvent: false});
  appLifecycle.setState('active');
  await advanceTime(1000);
  return writes;
}
