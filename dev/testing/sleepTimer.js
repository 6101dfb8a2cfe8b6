import {renderLiveShow} from './liveShow';
import {advanceTime, pressButton, typeText} from './renderApp';

export const TIMER_MS = 5 * 60 * 1000;
export const FADE_MS = 40000;
const CONTROLS_TIMEOUT_MS = 5000;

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

/** Advances a timer of TIMER_MS to `remainingMs` before its deadline. */
export async function advanceToDeadline(remainingMs = 0) {
  // The first step renders DarkScreen, so the second simulates no animation.
  await advanceTime(CONTROLS_TIMEOUT_MS);
  await advanceTime(TIMER_MS - CONTROLS_TIMEOUT_MS - remainingMs);
}
