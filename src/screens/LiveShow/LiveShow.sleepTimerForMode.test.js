import {screen} from '@testing-library/react-native';
import {openStartLink} from '../../../dev/testing/deviceEvents';
import {showControls} from '../../../dev/testing/liveShow';
import {
  advanceTime,
  pressButton,
  pressControl,
  queryButton,
  relaunchApp,
} from '../../../dev/testing/renderApp';
import {renderCampfire} from '../../../dev/testing/sleepTimer';

const SWITCH_NAME = 'Always use with this scene';

const renderTimedCampfire = overrides =>
  renderCampfire({
    modeSettings: {byModeId: {campfire: {sleepMinutes: 15, ...overrides}}},
  });

async function relaunchFromShortcut(services) {
  // The storage write is coalesced.
  await advanceTime(1000);
  await relaunchApp(services);
  await openStartLink(services.deepLinks, 'campfire');
}

describe('a link to a mode with sleepMinutes', () => {
  const SETTINGS = {lightIds: ['tv'], volume: 50};

  test('applies its lightIds', async () => {
    const {lights} = await renderTimedCampfire(SETTINGS);

    expect(lights.getState('tv').colorTemperatureMireds).toBeNull();
    expect(lights.getState('sofa')).toMatchObject({brightness: 40, hue: null});
  });

  test('applies its volume', async () => {
    const {soundscape} = await renderTimedCampfire(SETTINGS);

    expect(soundscape.getFade().targetVolume).toBe(0.25);
  });

  test('starts its timer', async () => {
    await renderTimedCampfire(SETTINGS);

    expect(queryButton('Show controls')).toHaveTextContent(/Off in 15:00/);
  });
});

test('stores the submitted duration with the mode', async () => {
  const services = await renderCampfire();
  await pressButton('Sleep Timer');
  await pressControl('switch', SWITCH_NAME);
  await pressControl('radio', '60 minutes');
  await pressButton('Start timer');

  await relaunchFromShortcut(services);

  expect(screen.getByText('Off in 1:00:00')).toBeOnTheScreen();
});

test('keeps the timer of the mode when a running one is canceled', async () => {
  const services = await renderTimedCampfire();
  await showControls();
  await pressButton('Sleep Timer');
  await pressButton('Cancel timer');

  await relaunchFromShortcut(services);

  expect(screen.getByText('Off in 15:00')).toBeOnTheScreen();
});

test('removes the timer of the mode when the switch is turned off', async () => {
  const services = await renderTimedCampfire();
  await showControls();
  await pressButton('Sleep Timer');
  await pressControl('switch', SWITCH_NAME);

  await relaunchFromShortcut(services);

  expect(queryButton('Sleep Timer')).toHaveAccessibilityValue({text: 'Off'});
});
