import {advanceTime, startTestSession} from './testSession';

/** Starts a session with a sleep timer. `options` go to `startTestSession`. */
export async function startSleepSession(durationMs, options) {
  const context = await startTestSession(options);
  context.engine.setSleepTimer(durationMs);
  await advanceTime(0);
  return {...context, endsAt: Date.now() + durationMs};
}

export const moveWallClock = jumpMs => jest.setSystemTime(Date.now() + jumpMs);

export const listPowerStates = ({getLightStates}) =>
  getLightStates().map(state => state.on);
