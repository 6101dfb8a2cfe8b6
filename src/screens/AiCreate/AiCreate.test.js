import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {SLOW_REPLY_DELAY_MS} from '../../../dev/sceneai.fake';
import {
  openAiCreate,
  openDraft,
  submitMood,
  waitForReply,
} from '../../../dev/testing/aiCreate';
import {
  advanceTime,
  getButton,
  pressButton,
  typeText,
} from '../../../dev/testing/renderApp';

const FAILURE_MESSAGE = "Couldn't create that scene — try again";

async function startRequest(replyMode) {
  const services = await openAiCreate({fakes: {sceneAi: {replyMode}}});
  await submitMood();
  return services;
}

describe('the mood', () => {
  test.each([
    ['2 characters after trimming', '  ab  ', 'Describe a little more'],
    ['2 emoji', '🌊🌙', 'Describe a little more'],
    ['201 characters', 'a'.repeat(201), 'Keep it to 200 characters or fewer'],
  ])('is rejected with %s', async (_title, moodText, expectedMessage) => {
    const {sceneAi} = await openAiCreate();

    await submitMood(moodText);

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(sceneAi.getPrompts()).toEqual([]);
  });

  test.each([
    ['3 Japanese characters', '夜の海'],
    ['200 emoji', '🌊'.repeat(200)],
  ])('is sent trimmed with %s', async (_title, moodText) => {
    const {sceneAi} = await openAiCreate();

    await submitMood(` ${moodText}\n`);

    expect(sceneAi.getPrompts()).toMatchObject([{moodText}]);
  });

  test('is filled in by a suggestion', async () => {
    await openAiCreate();

    await pressButton('Misty forest');

    expect(screen.getByLabelText('Mood')).toHaveDisplayValue('Misty forest');
  });

  test.each([
    ['Keep mine', 'my own words'],
    ['Replace', 'Misty forest'],
  ])('after "%s" on a suggestion is "%s"', async (answer, expected) => {
    await openAiCreate();
    await typeText('Mood', 'my own words');

    await pressButton('Misty forest');
    await pressButton(answer);

    expect(screen.getByLabelText('Mood')).toHaveDisplayValue(expected);
  });
});

describe('a request', () => {
  test('previews the generated attributes', async () => {
    await openDraft();

    expect(screen.getByText('Drift')).toBeVisible();
    expect(screen.getByText('Waves')).toBeVisible();
  });

  test.each(['malformed', 'error'])('fails in reply mode %s', async mode => {
    await startRequest(mode);

    await waitForReply();

    expect(screen.getByText(FAILURE_MESSAGE)).toBeVisible();
  });

  test('times out after 15 seconds', async () => {
    await startRequest('slow');

    await advanceTime(14700);
    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
    await advanceTime(400);
    expect(screen.getByText(FAILURE_MESSAGE)).toBeVisible();
  });

  test('ignores a reply after the timeout', async () => {
    await startRequest('slow');

    await advanceTime(SLOW_REPLY_DELAY_MS);

    expect(screen.queryByText('Dusk Tide')).toBeNull();
  });

  test('ignores a reply after a newer request', async () => {
    const {sceneAi} = await startRequest('good');
    await pressButton('Cancel');
    sceneAi.setReplyMode('slow');

    await submitMood('misty forest');
    await waitForReply();
    await pressButton('Cancel');

    expect(screen.getByText('Your scene will appear here')).toBeVisible();
  });

  test('is sent once on a double tap', async () => {
    const {sceneAi} = await startRequest('good');

    await pressButton('Generate');

    expect(sceneAi.getPrompts()).toHaveLength(1);
  });
});

describe('Regenerate', () => {
  async function regenerateDraft(replyMode) {
    const {sceneAi} = await openDraft();
    sceneAi.setReplyMode(replyMode);
    await pressButton('Regenerate');
    await waitForReply();
  }

  test('shows a new draft', async () => {
    await regenerateDraft('good');

    expect(screen.getByText('Dusk Tide Reverie')).toBeVisible();
  });

  test('keeps the previous draft available', async () => {
    await regenerateDraft('good');

    await pressButton('Previous version');

    expect(screen.getByText('Dusk Tide')).toBeVisible();
  });

  test('announces the draft that the pager selects', async () => {
    await regenerateDraft('good');

    await pressButton('Previous version');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Dusk Tide',
    );
  });

  test('keeps the draft when it fails', async () => {
    await regenerateDraft('malformed');

    expect(screen.getByText('Dusk Tide')).toBeVisible();
  });
});

describe('Back', () => {
  test('closes an untouched screen', async () => {
    await openAiCreate();

    await pressButton('Back');

    expect(screen.queryByText('AI Create')).toBeNull();
  });

  test('requires confirmation to discard a typed mood', async () => {
    await openAiCreate();
    await typeText('Mood', 'half a thought');

    await pressButton('Back');

    expect(screen.getByText('Discard your mood?')).toBeOnTheScreen();
  });

  test('keeps the draft after "Keep editing"', async () => {
    await openDraft();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByText('Dusk Tide')).toBeVisible();
  });

  test('saves nothing after "Discard"', async () => {
    await openDraft();

    await pressButton('Back');
    await pressButton('Discard');

    expect(getButton('Create a scene')).toBeVisible();
  });
});
