import {screen} from '@testing-library/react-native';
import {moveWallClock} from '../../../dev/testing/deviceEvents';
import {
  advanceTime,
  applyEvent,
  pressButton,
  queryButton,
  relaunchApp,
} from '../../../dev/testing/renderApp';
import {
  advanceToDeadline,
  FADE_MS,
  submitCustomTimer,
} from '../../../dev/testing/sleepTimer';
import {MINUTE_MS} from '../../utils/sleepMinutes';

const ORIGINAL_STATE = {on: true, brightness: 40, hue: null};

/** Runs a 5-minute timer until `remainingMs` before the end of its fade. */
async function runTimer(remainingMs) {
  const services = await submitCustomTimer('5');
  await advanceToDeadline();
  await advanceTime(FADE_MS - remainingMs);
  return services;
}

describe('a light that is powered on the next morning', () => {
  async function relaunchNextMorning() {
    const services = await runTimer(0);
    await advanceTime(5000);
    await applyEvent(() => services.appLifecycle.setState('background'));
    moveWallClock(9 * 60 * MINUTE_MS);
    await applyEvent(() => services.lights.setState('sofa', {on: true}));
    await relaunchApp(services);
    await applyEvent(() => services.appLifecycle.setState('active'));
    return services;
  }

  test('is restored to its original state with one tap', async () => {
    const {lights} = await relaunchNextMorning();

    await pressButton('Put your lights back');

    expect(lights.getState('sofa')).toMatchObject(ORIGINAL_STATE);
  });

  test('is restored to its original state after a later session', async () => {
    const {lights} = await relaunchNextMorning();
    await pressButton('Beat Sync');
    await advanceTime(1000);

    await pressButton('Stop');

    expect(lights.getState('sofa')).toMatchObject(ORIGINAL_STATE);
  });
});

describe('a light that is unreachable for the last seconds of the fade', () => {
  async function finishFadeUnreachable() {
    const services = await runTimer(3000);
    await applyEvent(() => services.lights.setReachable('sofa', false));
    await advanceTime(5000);
    return services;
  }

  test('is powered off once it is reachable', async () => {
    const {lights} = await finishFadeUnreachable();

    await applyEvent(() => lights.setReachable('sofa', true));
    await advanceTime(11000);

    expect(lights.getState('sofa').on).toBe(false);
  });

  test('causes no toast over the dark screen', async () => {
    await finishFadeUnreachable();

    expect(screen.queryByText(/\w/)).toBeNull();
  });

  test('is named on Home', async () => {
    await finishFadeUnreachable();

    await pressButton('Wake the screen');

    expect(screen.getByText(/timer couldn't reach Sofa/)).toBeVisible();
  });

  test('is no longer named once it is reachable', async () => {
    const {lights} = await finishFadeUnreachable();
    await pressButton('Wake the screen');

    await applyEvent(() => lights.setReachable('sofa', true));

    expect(screen.queryByText(/timer couldn't reach/)).toBeNull();
  });

  test('causes no restore prompt on Home', async () => {
    await finishFadeUnreachable();

    await pressButton('Wake the screen');

    expect(queryButton('Put your lights back')).toBeNull();
  });
});
