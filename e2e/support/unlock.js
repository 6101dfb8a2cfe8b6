export const BUY_LABEL = 'Buy for $4.99';
export const TRIAL_LABEL = 'Try on my lights for 30 seconds';

/** Launches the free tier on `fakes` options and opens Unlock from Storm. */
export async function openUnlock(app, fakes) {
  await app.launch({fakes});
  await app.pressButton('Storm, locked');
}
