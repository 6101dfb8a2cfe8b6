import {screen} from '@testing-library/react-native';
import {
  leaveAndReturn,
  moveWallClock,
  openStartLink,
} from '../../../dev/testing/deviceEvents';
import {showControls} from '../../../dev/testing/liveShow';
import {
  advanceTime,
  pressButton,
  queryButton,
} from '../../../dev/testing/renderApp';
import {
  advanceToDeadline,
  FADE_MS,
  submitCustomTimer,
  TIMER_MS,
} from '../../../dev/testing/sleepTimer';

const HOUR_MS = 60 * 60 * 1000;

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

test('shows the countdown in the header', async () => {
  await submitCustomTimer('45');

  expect(screen.getByText('Off in 45:00')).toBeOnTheScreen();
});

test('counts down on the dark screen', async () => {
  await submitCustomTimer('45');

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

test('stays black if the controls were showing at the end of the fade', async () => {
  await submitCustomTimer('5');
  await advanceToDeadline();
  await advanceTime(FADE_MS - 2000);
  await showControls();

  await advanceTime(4000);

  expect(queryButton('Wake the screen')).toBeEmptyElement();
});

test('offers 15 more minutes during the fade', async () => {
  await submitCustomTimer('5');
  await advanceToDeadline();
  await showControls();

  await pressButton('15 more minutes');
  await advanceTime(5000);

  expect(queryButton('Show controls')).toHaveTextContent(/Off in 14:55/);
});

test('opens Home when the app is reopened after the fade', async () => {
  const services = await submitCustomTimer('5');
  await advanceToDeadline();
  await advanceTime(FADE_MS + 5000);

  await leaveAndReturn(services, 8 * HOUR_MS);

  expect(screen.getByText('Ready when the music is')).toBeVisible();
});

describe('a deadline that passes while the app is inactive', () => {
  test('turns the lights off on return', async () => {
    const services = await submitCustomTimer('5');
    await advanceTime(5000);

    await leaveAndReturn(services, TIMER_MS, 'inactive');
    await advanceTime(FADE_MS);

    expect(services.lights.getState('sofa').on).toBe(false);
    expect(queryButton('Wake the screen')).toBeEmptyElement();
  });

  test('is reported on Home an hour later', async () => {
    const services = await submitCustomTimer('5');

    await leaveAndReturn(services, HOUR_MS, 'inactive');

    expect(screen.getByText(/sleep timer has run out/)).toBeVisible();
  });
});

describe('a session that ended in the background', () => {
  async function leaveApp(durationMs) {
    const services = await submitCustomTimer('5');
    await leaveAndReturn(services, durationMs);
    return services;
  }

  test('resumes with its deadline', async () => {
    await leaveApp(60000);

    await pressButton('Resume Campfire');

    expect(queryButton('Show controls')).toHaveTextContent(/Off in 4:00/);
  });

  test('passes its deadline to a mode that a link starts', async () => {
    const {deepLinks} = await leaveApp(60000);

    await openStartLink(deepLinks, 'movie-night');

    expect(queryButton('Show controls')).toHaveTextContent(/Off in 4:00/);
  });

  test('shows its remaining time on Home', async () => {
    await leaveApp(60000);

    expect(queryButton('Sleep Timer')).toHaveAccessibilityValue({text: '4:00'});
  });

  test('drops its deadline on Cancel timer', async () => {
    await leaveApp(60000);

    await pressButton('Sleep Timer');
    await pressButton('Cancel timer');
    await pressButton('Resume Campfire');

    expect(queryButton('Sleep Timer')).toHaveAccessibilityValue({text: 'Off'});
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

    await pressButton('Resume Campfire');

    expect(queryButton('Stop')).toBeEnabled();
    expect(queryButton('Sleep Timer')).toHaveAccessibilityValue({text: 'Off'});
  });
});
