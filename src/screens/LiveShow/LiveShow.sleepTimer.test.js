import {screen} from '@testing-library/react-native';
import {renderLiveShow, showControls} from '../../../dev/testing/liveShow';
import {
  advanceTime,
  applyEvent,
  pressButton,
  pressControl,
  queryButton,
  renderApp,
  typeText,
} from '../../../dev/testing/renderApp';

const TIMER_MS = 5 * 60 * 1000;
const FADE_MS = 40000;
const HOUR_MS = 60 * 60 * 1000;

const renderCampfire = () =>
  renderLiveShow('campfire', {stored: {enabledLights: [{id: 'sofa'}]}});

async function submitCustomTimer(minutesText) {
  const services = await renderCampfire();
  await pressButton('Sleep Timer');
  await typeText('Custom minutes', minutesText);
  await pressButton('Start timer');
  return services;
}

// In two steps, so that the screen is dark and has no animation to simulate.
async function advanceToDeadline(remainingMs = 0) {
  await advanceTime(5000);
  await advanceTime(TIMER_MS - 5000 - remainingMs);
}

const moveWallClock = jumpMs => jest.setSystemTime(Date.now() + jumpMs);

test('acceptance check 4: a 5-minute timer fades the session out', async () => {
  const {keepAwake, lights, soundscape} = await submitCustomTimer('5');

  await advanceToDeadline();
  expect(soundscape.getFade()).toEqual({targetVolume: 0, durationMs: 10000});
  await advanceTime(9000);
  const {brightness} = lights.getState('sofa');
  await advanceTime(16000);
  expect(lights.getState('sofa').on).toBe(true);
  expect(lights.getState('sofa').brightness).toBeLessThan(brightness);
  await advanceTime(15000);

  expect(lights.getState('sofa').on).toBe(false);
  expect(keepAwake.isEnabled()).toBe(false);
  await pressButton('Wake the screen');
  expect(screen.getByText(/Nothing playing/)).toBeOnTheScreen();
});

test.each([
  ['Live Show minimized', 'Minimise'],
  ['a sheet open', 'Adjust the show'],
])(
  'ends on a black screen with %s at the deadline',
  async (_title, buttonName) => {
    await submitCustomTimer('5');
    await advanceToDeadline(1000);
    await showControls();
    await pressButton(buttonName);

    await advanceTime(1000);
    await advanceTime(FADE_MS);

    expect(queryButton('Wake the screen')).toBeEmptyElement();
  },
);

test('turns the lights off at once on Stop during the fade', async () => {
  const {lights} = await submitCustomTimer('5');
  await advanceToDeadline();

  await showControls();
  await pressButton('Stop');

  expect(lights.getState('sofa').on).toBe(false);
});

test('counts down on the dark screen', async () => {
  await submitCustomTimer('45');
  expect(screen.getByText('Off in 45:00')).toBeOnTheScreen();

  await advanceTime(5000);

  expect(queryButton('Show controls')).toHaveTextContent(/Off in 44:55/);
});

test.each([HOUR_MS, -HOUR_MS])(
  'keeps counting down after the clock moves by %i ms',
  async jumpMs => {
    await submitCustomTimer('45');

    moveWallClock(jumpMs);
    await advanceTime(1000);

    expect(screen.getByText('Off in 44:59')).toBeOnTheScreen();
  },
);

test('rejects a duration outside the range', async () => {
  const {notifications} = await submitCustomTimer('241');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter whole minutes, from 5 to 240',
  );
  expect(notifications.getCountdown()).toBeNull();
});

test('clears the error when a step corrects the duration', async () => {
  await submitCustomTimer('2');

  await pressButton('5 minutes more');

  expect(screen.getByLabelText('Custom minutes')).toHaveDisplayValue('5');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('shows no error for the first digit of a duration', async () => {
  await renderApp();
  await pressButton('Sleep Timer');

  await typeText('Custom minutes', '1');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('keeps the end time current while the sheet is open', async () => {
  jest.setSystemTime(new Date(2027, 0, 8, 23, 41, 58));
  await renderCampfire();
  await pressButton('Sleep Timer');
  expect(screen.getByText('Lights off at 12:11 am')).toBeOnTheScreen();

  await advanceTime(2000);

  expect(screen.getByText('Lights off at 12:12 am')).toBeOnTheScreen();
});

test("states the end time in the phone's 24-hour format", async () => {
  jest.setSystemTime(new Date(2027, 0, 8, 21, 41));
  await renderLiveShow('campfire', {fakes: {clock: {is24Hour: true}}});

  await pressButton('Sleep Timer');

  expect(screen.getByText('Lights off at 22:11')).toBeOnTheScreen();
});

test('changes a running timer', async () => {
  await submitCustomTimer('20');

  await pressButton('Sleep Timer');
  await pressControl('radio', '90 minutes');
  await pressButton('Change timer');

  expect(screen.getByText('Off in 1:30:00')).toBeOnTheScreen();
});

test('cancels a running timer from Home', async () => {
  await submitCustomTimer('20');
  await pressButton('Minimise');
  expect(screen.getByText('Off in 20:00')).toBeOnTheScreen();

  await pressButton('Sleep Timer');
  await pressButton('Cancel timer');
  await advanceTime(1000);

  expect(queryButton('Sleep Timer')).toHaveAccessibilityValue({text: 'Off'});
});

test('starts a timer that was set before the session at Start', async () => {
  await renderApp();
  await pressButton('Sleep Timer');
  await pressControl('radio', '15 minutes');
  await pressButton('Set timer');
  await advanceTime(3000);

  await pressButton('Beat Sync');

  expect(screen.getByText('Off in 15:00')).toBeOnTheScreen();
});

test('darkens the screen when a timer is started from Home', async () => {
  await renderCampfire();
  await pressButton('Minimise');

  await pressButton('Sleep Timer');
  await pressButton('Start timer');

  expect(screen.getByText('Tap to show Stop')).toBeOnTheScreen();
});

describe('a session that ended in the background', () => {
  async function leaveApp(durationMs) {
    const services = await submitCustomTimer('5');
    await applyEvent(() => services.appLifecycle.setState('background'));
    moveWallClock(durationMs);
    await applyEvent(() => services.appLifecycle.setState('active'));
    return services;
  }

  test('resumes with its deadline', async () => {
    await leaveApp(60000);

    await pressButton('Resume');

    expect(queryButton('Show controls')).toHaveTextContent(/Off in 4:00/);
  });

  test('drops its deadline on Not now', async () => {
    await leaveApp(60000);

    await pressButton('Not now');
    await pressButton('Beat Sync');

    expect(queryButton('Sleep Timer')).toHaveAccessibilityValue({text: 'Off'});
  });

  test('reports an expired deadline in the prompt', async () => {
    await leaveApp(TIMER_MS);

    expect(screen.getByText(/sleep timer has run out/)).toBeOnTheScreen();
  });

  test('resumes without an expired deadline', async () => {
    await leaveApp(TIMER_MS);

    await pressButton('Resume');

    expect(queryButton('Stop')).toBeEnabled();
    expect(queryButton('Sleep Timer')).toHaveAccessibilityValue({text: 'Off'});
  });
});
