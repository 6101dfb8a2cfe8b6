import {renderLiveShow} from './liveShow';
import {applyEvent, pressButton, typeText} from './renderApp';

export const moveWallClock = jumpMs => jest.setSystemTime(Date.now() + jumpMs);

/** Starts Campfire on the light `sofa` alone, and returns the fakes. */
export const renderCampfire = stored =>
  renderLiveShow('campfire', {
    stored: {enabledLights: [{id: 'sofa'}], ...stored},
  });

/** Runs `renderCampfire`, then starts a timer of `minutesText` from the sheet. */
export async function submitCustomTimer(minutesText, stored) {
  const services = await renderCampfire(stored);
  await pressButton('Sleep Timer');
  await typeText('Custom minutes', minutesText);
  await pressButton('Start timer');
  return services;
}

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
