import {screen} from '@testing-library/react-native';
import {
  advanceTime,
  applyEvent,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../dev/testing/renderApp';
import {DURATION_MS, showToast} from '../../../utils/toast';
import {HANDOVER_INTERVAL_MS, PENDING_TIMEOUT_MS} from '.';

const MESSAGE = 'Scene saved';

const raiseToast = action => applyEvent(() => showToast(MESSAGE, action));

const queryAllToasts = () =>
  screen.queryAllByText(MESSAGE, {includeHiddenElements: true});

beforeEach(() => renderApp());

test('renders a toast on the focused screen only', async () => {
  await openTab('Settings');

  await raiseToast();

  expect(queryAllToasts()).toHaveLength(1);
  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});

test('dismisses a toast after DURATION_MS', async () => {
  await raiseToast();

  await advanceTime(DURATION_MS);

  expect(queryAllToasts()).toHaveLength(0);
});

test('restarts the timeout for a replacement toast', async () => {
  await applyEvent(() => showToast('Earlier message'));
  await advanceTime(DURATION_MS / 2);

  await raiseToast();
  await advanceTime(DURATION_MS / 2);

  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});

test('dismisses a toast when its action is pressed', async () => {
  await raiseToast({label: 'Undo', onPress: jest.fn()});

  await pressButton('Undo');

  expect(queryAllToasts()).toHaveLength(0);
});

describe.each([
  ['a tab', () => openTab('Settings')],
  ['a stack screen', () => pressButton('Campfire')],
  ['a sheet', () => pressButton('Sleep Timer')],
  ['Live Show', () => pressButton('Beat Sync')],
])('opening %s', (_destination, openDestination) => {
  test('moves a toast there within HANDOVER_INTERVAL_MS', async () => {
    await raiseToast();

    await openDestination();

    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
  });

  test('dismisses a toast after HANDOVER_INTERVAL_MS', async () => {
    await raiseToast();
    await advanceTime(HANDOVER_INTERVAL_MS);

    await openDestination();

    expect(queryAllToasts()).toHaveLength(0);
  });
});

test('moves a toast to a screen that was slow to render', async () => {
  await raiseToast();
  jest.setSystemTime(Date.now() + HANDOVER_INTERVAL_MS);

  await openTab('Settings');

  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});

describe('a toast raised on the dark screen', () => {
  beforeEach(async () => {
    await pressButton('Campfire');
    await pressButton('Start');
    await pressControl('switch', 'Keep Screen Dark');
    await raiseToast();
  });

  test('is not rendered', () => {
    expect(queryAllToasts()).toHaveLength(0);
  });

  test('is pending until the controls are shown', async () => {
    await advanceTime(DURATION_MS);

    await pressButton('Show controls');

    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
  });

  test('is dismissed after PENDING_TIMEOUT_MS', async () => {
    await advanceTime(PENDING_TIMEOUT_MS);

    await pressButton('Show controls');

    expect(queryAllToasts()).toHaveLength(0);
  });
});
