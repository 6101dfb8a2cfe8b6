import {REPLY_DELAY_MS} from '../sceneai.fake';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from './renderApp';

/** Renders the app with the options of `renderApp` and opens AI Create. */
export async function openAiCreate(options) {
  const services = await renderApp(options);
  await openTab('My Scenes');
  await pressButton('Create');
  return services;
}

export async function submitMood(moodText = 'calm ocean at dusk') {
  await typeText('Mood', moodText);
  await pressButton('Generate');
}

export const waitForReply = () => advanceTime(REPLY_DELAY_MS);

/** Opens AI Create and generates the draft "Dusk Tide". */
export async function openDraft(options) {
  const services = await openAiCreate(options);
  await submitMood();
  await waitForReply();
  return services;
}
