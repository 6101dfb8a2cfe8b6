import {act, screen} from '@testing-library/react-native';
import {openStartLink} from '../../../dev/testing/deviceEvents';
import {
  advanceTime,
  applyEvent,
  openTab,
  pressButton,
  queryButton,
  renderApp,
} from '../../../dev/testing/renderApp';
import {BUY_LABEL, openUnlock, TRIAL_LABEL} from '../../../dev/testing/unlock';
import {TRIAL_DURATION_MS} from '../../constants/billing';

const TRANSITION_MS = 2000;
const MINUTE_MS = 60000;
const HOUR_MS = 60 * MINUTE_MS;

let services;
let initialLightStates;

const listLightStates = () =>
  services.lights.getLights().map(({id}) => services.lights.getState(id));

const setAppState = appState =>
  applyEvent(() => services.appLifecycle.setState(appState));

/** Starts Storm's trial with `restoreOnExit` off, over a session of `playingModeId` if given. */
async function startTrial({outcome, playingModeId} = {}) {
  services = await renderApp({
    stored: {settings: {restoreOnExit: false}},
    fakes: {billing: {outcome}},
  });
  initialLightStates = listLightStates();
  if (playingModeId) {
    await openStartLink(services.deepLinks, playingModeId);
    await openStartLink(services.deepLinks, 'storm');
  } else {
    await pressButton('Storm, locked');
  }
  await pressButton(TRIAL_LABEL);
  await advanceTime(TRANSITION_MS);
}

async function expectTrialRestored() {
  await advanceTime(TRANSITION_MS);
  expect(services.soundscape.getLoopKey()).toBeNull();
  expect(listLightStates()).toEqual(initialLightStates);
}

// Only a session keeps the screen awake.
function expectSessionWithLoop(loopKey) {
  expect(services.keepAwake.isEnabled()).toBe(true);
  expect(services.soundscape.getLoopKey()).toBe(loopKey);
}

test('plays the scene on the lights with its sound', async () => {
  await startTrial();

  expect(listLightStates()).not.toEqual(initialLightStates);
  expect(services.soundscape.getLoopKey()).toBe('storm');
});

test.each([0, -HOUR_MS, HOUR_MS])(
  'counts down TRIAL_DURATION_MS with a clock change of %i ms',
  async clockChangeMs => {
    await startTrial();

    jest.setSystemTime(Date.now() + clockChangeMs);
    await advanceTime(TRIAL_DURATION_MS - TRANSITION_MS - 1000);
    expect(screen.getByText('0:01')).toBeOnTheScreen();
    await advanceTime(1000);

    await expectTrialRestored();
  },
);

test.each([
  ['Stop', () => pressButton('Stop')],
  ['Close', () => pressButton('Close')],
  ['another tile', () => pressButton('See Aurora')],
  [
    'a link to another locked scene',
    () => openStartLink(services.deepLinks, 'aurora'),
  ],
  [
    'a call',
    () => applyEvent(() => services.audioSession.setInterrupted(true)),
  ],
  ['leaving the app', () => setAppState('background')],
])('restores on %s', async (_, interruptTrial) => {
  await startTrial();

  await interruptTrial();

  await expectTrialRestored();
});

test.each([
  [
    'a link to the same scene',
    () => openStartLink(services.deepLinks, 'storm'),
  ],
  [
    'a store sheet that hangs',
    async () => {
      await pressButton(BUY_LABEL);
      await setAppState('inactive');
    },
  ],
])('is not extended by %s', async (_, triggerEvent) => {
  await startTrial({outcome: 'hang'});

  await triggerEvent();
  await advanceTime(TRIAL_DURATION_MS - TRANSITION_MS);

  expect(queryButton('Stop')).toBeNull();
  await expectTrialRestored();
});

test('ends without a JavaScript timer', async () => {
  services = await openUnlock();
  let finishDelay;
  jest.spyOn(services.lights, 'waitForDuration').mockReturnValueOnce(
    new Promise(resolve => {
      finishDelay = resolve;
    }),
  );
  await pressButton(TRIAL_LABEL);

  await act(async () => finishDelay());

  expect(services.soundscape.getLoopKey()).toBeNull();
});

test('ends if the native delay rejects', async () => {
  services = await openUnlock();
  jest
    .spyOn(services.lights, 'waitForDuration')
    .mockRejectedValueOnce(new Error('waitForDuration failed'));

  await pressButton(TRIAL_LABEL);
  await advanceTime(TRIAL_DURATION_MS);

  expect(queryButton(TRIAL_LABEL)).toBeOnTheScreen();
  expect(services.soundscape.getLoopKey()).toBeNull();
});

test('is not ended by the timeout of a stopped trial', async () => {
  await startTrial();
  await pressButton('Stop');
  await pressButton(TRIAL_LABEL);

  await advanceTime(TRIAL_DURATION_MS - 1000);

  expect(services.soundscape.getLoopKey()).toBe('storm');
});

test('offers no Resume after leaving the app', async () => {
  await startTrial();
  await setAppState('background');
  await advanceTime(TRANSITION_MS);
  await setAppState('active');

  await pressButton('Close');

  expect(queryButton(/Resume/)).toBeNull();
});

test('returns to the session that was playing', async () => {
  await startTrial({playingModeId: 'campfire'});
  expect(services.soundscape.getLoopKey()).toBe('storm');

  await pressButton('Stop');

  expectSessionWithLoop('fire');
});

test('ends when the sleep timer of the playing session expires', async () => {
  services = await renderApp({
    stored: {modeSettings: {byModeId: {'movie-night': {sleepMinutes: 5}}}},
  });
  await openStartLink(services.deepLinks, 'movie-night');
  await advanceTime(5 * MINUTE_MS - TRANSITION_MS);
  await openStartLink(services.deepLinks, 'storm');
  await pressButton(TRIAL_LABEL);
  expect(services.soundscape.getLoopKey()).toBe('storm');

  await advanceTime(2 * TRANSITION_MS);

  expect(services.soundscape.getLoopKey()).toBeNull();
  // The fade replaces Unlock with Live Show's dark screen.
  expect(queryButton('Show controls')).toBeOnTheScreen();
});

describe('with no light selected', () => {
  beforeEach(async () => {
    await renderApp({stored: {enabledLights: []}});
    await openTab('Scenes');
    await pressButton('Storm, locked');
  });

  test('explains why the trial is unavailable', () => {
    expect(screen.getByText('No lights are selected yet.')).toBeOnTheScreen();
  });

  test('links to the Light Picker', async () => {
    await pressButton('Choose lights to try it');

    expect(screen.getByRole('heading', {name: 'Lights'})).toBeOnTheScreen();
  });
});

test('counts the lights that do not respond', async () => {
  await startTrial();

  await applyEvent(() => services.lights.setReachable('sofa', false));

  expect(screen.getByText('1 light not responding')).toBeOnTheScreen();
});

test('reports that no light responds', async () => {
  await startTrial();

  for (const {id} of services.lights.getLights()) {
    await applyEvent(() => services.lights.setReachable(id, false));
  }
  await advanceTime(TRIAL_DURATION_MS / 3);

  expect(screen.getByText("Your lights aren't responding")).toBeOnTheScreen();
});

describe('a purchase during the trial', () => {
  test('continues the scene past TRIAL_DURATION_MS', async () => {
    await startTrial();

    await pressButton(BUY_LABEL);
    await advanceTime(TRIAL_DURATION_MS);

    expectSessionWithLoop('storm');
  });

  test('does not interrupt the sound', async () => {
    await startTrial();
    const stopAllSounds = jest.spyOn(services.soundscape, 'stopAllSounds');

    await pressButton(BUY_LABEL);

    expect(stopAllSounds).not.toHaveBeenCalled();
  });

  test('starts the scene if the store sheet outlasts the trial', async () => {
    await startTrial({outcome: 'hang'});
    await pressButton(BUY_LABEL);
    await setAppState('inactive');
    await advanceTime(TRIAL_DURATION_MS);

    await applyEvent(() => services.billing.setOutcome('succeed'));
    await setAppState('active');

    expectSessionWithLoop('storm');
  });
});
