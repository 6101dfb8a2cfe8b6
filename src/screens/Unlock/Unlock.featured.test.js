import {screen} from '@testing-library/react-native';
import {openStartLink} from '../../../dev/testing/deviceEvents';
import {
  openFromSettings,
  pressButton,
  queryButton,
  renderApp,
} from '../../../dev/testing/renderApp';
import {BUY_LABEL, openUnlock} from '../../../dev/testing/unlock';
import {PRESETS} from '../../constants/presets';

const PAID_NAMES = PRESETS.filter(({isFree}) => !isFree).map(({name}) => name);

const getHeading = name => screen.getByRole('heading', {name});

test('describes the scene that led to it', async () => {
  await openUnlock();

  expect(getHeading('Storm')).toBeOnTheScreen();
  expect(screen.getByText(/^Lightning crosses the room/)).toBeOnTheScreen();
});

test('has a tile for every other locked scene', async () => {
  await openUnlock();

  expect(PAID_NAMES.filter(name => !queryButton(`See ${name}`))).toEqual([
    'Storm',
  ]);
  expect(
    getHeading(`Unlock it with ${PAID_NAMES.length - 1} more scenes`),
  ).toBeOnTheScreen();
});

test('swaps a pressed tile with the featured scene', async () => {
  await openUnlock();

  await pressButton('See Aurora');

  expect(getHeading('Aurora')).toBeOnTheScreen();
  expect(queryButton('See Storm')).toBeOnTheScreen();
});

test('opens the featured scene after the purchase', async () => {
  await openUnlock();
  await pressButton('See Aurora');

  await pressButton(BUY_LABEL);

  expect(getHeading('Aurora')).toBeOnTheScreen();
  expect(queryButton(/^Start/)).toBeOnTheScreen();
});

test('features the scene of a link that arrives while it is open', async () => {
  const {deepLinks} = await openUnlock();
  await pressButton('See Aurora');

  await openStartLink(deepLinks, 'fireworks');

  expect(getHeading('Fireworks')).toBeOnTheScreen();
});

test('offers a trial when opened from Settings', async () => {
  const {soundscape} = await renderApp();
  await openFromSettings('Free version');

  await pressButton('Try Storm for 30 seconds');

  expect(soundscape.getLoopKey()).toBe('storm');
});
