import {createNumberedScenes} from '../../dev/seeds/scenes';
import {BUILT_IN_PALETTES} from '../../src/constants/palettes';
import {
  LONGEST_SCENE_NAME,
  openAiCreate,
  submitMood,
} from '../support/aiScenes';
import {expect, test} from '../support/fixtures';

const FAILURE_MESSAGE = "Couldn't create that scene — try again";

const LARGEST_REPLY = JSON.stringify({
  name: LONGEST_SCENE_NAME,
  colors: BUILT_IN_PALETTES.slice(1).flatMap(palette => palette.colors),
  motion: 'flicker',
  soundscape: 'fireworks',
  beatReactive: true,
});

const NOTICE_TITLES_BY_AVAILABILITY = {
  unsupported: 'AI Create is unavailable',
  disabled: 'Apple Intelligence is off',
  downloading: "Downloading your phone's AI",
  downloadable: 'One download to go',
};

test('AI Create before a result', async ({app}) => {
  await app.launch({fakes: {sceneAi: {replyMode: 'malformed'}}});
  await openAiCreate(app);
  await app.saveScreenshot('ai-create');

  await submitMood(app, 'ok');
  await expect(app.getText('Describe a little more')).toBeVisible();
  await app.saveScreenshot('ai-create-too-short');

  await submitMood(app, 'a long, slow evening by the sea '.repeat(7));
  await app.saveScreenshot('ai-create-too-long');

  await submitMood(app);
  await expect(app.getText(FAILURE_MESSAGE)).toBeVisible();
  await app.saveScreenshot('ai-create-failed');

  await app.callFake('sceneAi', 'setReplyMode', 'slow');
  await app.pressButton('Generate');
  await app.saveScreenshot('ai-create-generating');
});

test('AI Create with a result', async ({app}) => {
  await app.launch();
  await openAiCreate(app);
  await submitMood(app);
  await expect(app.getText('Dusk Tide')).toBeVisible();
  await app.saveScreenshot('ai-create-preview');

  await app.pressButton('Regenerate');
  await expect(app.getText('2/2')).toBeVisible();
  await app.pressButton('Try');
  await app.saveScreenshot('ai-create-trying');

  await app.pressButton('Save');
  await app.saveScreenshot('ai-create-one-saved');

  await app.pressButton('Previous version');
  await app.callFake('network', 'setState', 'offline');
  await app.saveScreenshot('ai-create-draft-offline');

  await app.pressButton('Back');
  await expect(app.getText('Discard this scene?')).toBeVisible();
  await app.saveScreenshot('ai-create-discard');
});

test('AI Create with the largest result', async ({app, page}) => {
  await app.launch({stored: {scenes: createNumberedScenes(2)}});
  await openAiCreate(app);
  await page.evaluate(reply => {
    window.fakes.sceneAi.generate = async () => reply;
  }, LARGEST_REPLY);
  await submitMood(app, 'fireworks over the lake at midsummer');
  await expect(app.getText(LONGEST_SCENE_NAME)).toBeVisible();
  await app.saveScreenshot('ai-create-longest-name');

  await app.pressButton('Save');
  await expect(app.getText(/^Buy for/)).toBeVisible();
  await app.saveScreenshot('unlock-free-limit');
});

test('AI Create with no answer to the check', async ({app}) => {
  await app.launch({fakes: {sceneAi: {availability: 'unresponsive'}}});
  await openAiCreate(app);
  await expect(app.getText("Checking your phone's AI…")).toBeVisible();
  await app.saveScreenshot('ai-create-checking');

  await app.getControl('button', 'Check again').waitFor();
  await app.saveScreenshot('ai-create-check-failed');
});

test('AI Create unavailable', async ({app}) => {
  await app.launch({fakes: {sceneAi: {replyMode: 'error'}}});
  await openAiCreate(app);
  await app.callFake('network', 'setState', 'offline');
  await app.saveScreenshot('ai-create-offline');
  await app.callFake('network', 'setState', 'online');

  const notices = Object.entries(NOTICE_TITLES_BY_AVAILABILITY);
  for (const [availability, title] of notices) {
    await app.callFake('sceneAi', 'setAvailability', availability);
    await app.pressButton('Back');
    await app.pressButton('Create');
    await expect(app.getText(title)).toBeVisible();
    await app.saveScreenshot(`ai-create-${availability}`);
  }

  await app.pressButton('Download');
  await expect(app.getText("The download didn't finish")).toBeVisible();
  await app.saveScreenshot('ai-create-download-failed');
});
