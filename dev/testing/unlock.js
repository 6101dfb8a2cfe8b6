import {screen} from '@testing-library/react-native';
import {pressButton, renderApp} from './renderApp';

export const BUY_LABEL = 'Buy for $4.99';
export const TRIAL_LABEL = 'Try on my lights for 30 seconds';
export const OFFLINE_MESSAGE = 'You seem to be offline';

/** Renders the free tier on `fakes` options and opens Unlock from Storm. */
export async function openUnlock(fakes) {
  const services = await renderApp({fakes});
  await pressButton('Storm, locked');
  return services;
}

/** Opens Unlock and presses Buy. `outcome` is one of BILLING_OUTCOMES. */
export async function buyWithOutcome(outcome) {
  const services = await openUnlock({billing: {outcome}});
  await pressButton(BUY_LABEL);
  return services;
}

/** Counts the lock badges on every mounted screen, covered ones included. */
export const countLockBadges = () =>
  screen.queryAllByLabelText(/, locked$/, {includeHiddenElements: true}).length;
