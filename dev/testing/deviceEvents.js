import {createStartUrl} from '../../src/utils/deepLinks';
import {advanceTime, applyEvent} from './renderApp';

const FAILURE_DETECTION_MS = 10000;

export const openStartLink = (deepLinks, modeId) =>
  applyEvent(() => deepLinks.openUrl(createStartUrl(modeId)));

export const moveWallClock = jumpMs => jest.setSystemTime(Date.now() + jumpMs);

/** Keeps the app in `appState` for `durationMs`, during which no timer runs. */
export async function leaveAndReturn(
  {appLifecycle},
  durationMs = 0,
  appState = 'background',
) {
  await applyEvent(() => appLifecycle.setState(appState));
  moveWallClock(durationMs);
  await applyEvent(() => appLifecycle.setState('active'));
}

/** Makes every light unreachable, and waits until the engine reports it. */
export async function disconnectLights(lights) {
  await applyEvent(() =>
    lights.getLights().forEach(({id}) => lights.setReachable(id, false)),
  );
  await advanceTime(FAILURE_DETECTION_MS);
}
