import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../dev/createFakeServices';
import {createStoredItems} from '../../../dev/seeds/storedItems';
import {openStartLink} from '../../../dev/testing/deviceEvents';
import {
  advanceTime,
  applyEvent,
  getButton,
  pressButton,
  relaunchApp,
  renderApp,
} from '../../../dev/testing/renderApp';
import {
  BUY_LABEL,
  buyWithOutcome,
  countLockBadges,
  OFFLINE_MESSAGE,
  openUnlock,
} from '../../../dev/testing/unlock';
import {REQUEST_TIMEOUT_MS} from '../../api/entitlement';

test('acceptance check 8: the unlock persists across an offline restart', async () => {
  const services = await buyWithOutcome('succeed');
  expect(countLockBadges()).toBe(0);

  await applyEvent(() => services.network.setState('offline'));
  services.entitlementApi.setServerState('unreachable');
  await relaunchApp(services);

  expect(screen.getByLabelText('Storm')).toBeOnTheScreen();
  expect(countLockBadges()).toBe(0);
});

describe('a successful purchase', () => {
  test('shows a toast', async () => {
    await buyWithOutcome('succeed');

    expect(screen.getByText(/^Everything is unlocked/)).toBeOnTheScreen();
  });

  test('opens the scene that was locked', async () => {
    await buyWithOutcome('succeed');

    expect(screen.getByRole('heading', {name: 'Storm'})).toBeOnTheScreen();
    expect(getButton(/^Start/)).toBeOnTheScreen();
  });

  test('finishes the store transaction', async () => {
    const {billing} = await buyWithOutcome('succeed');

    expect(billing.getPaymentCount()).toBe(1);
    expect(billing.hasUnfinishedPurchase()).toBe(false);
  });

  test('unlocks after the screen was closed', async () => {
    const {billing} = await buyWithOutcome('hang');
    await pressButton('Close');

    await applyEvent(() => billing.setOutcome('succeed'));

    expect(screen.getByLabelText('Storm')).toBeOnTheScreen();
  });
});

describe.each(['Restore purchase', BUY_LABEL])(
  '"%s" on a second install',
  buttonLabel => {
    let firstInstall;

    beforeEach(async () => {
      firstInstall = await buyWithOutcome('succeed');
      await relaunchApp({
        ...createFakeServices({storage: {items: createStoredItems()}}),
        billing: firstInstall.billing,
        entitlementApi: firstInstall.entitlementApi,
      });
      await pressButton('Storm, locked');
      await pressButton(buttonLabel);
    });

    test("unlocks it with the first install's payment", () => {
      const {billing, entitlementApi} = firstInstall;

      expect(countLockBadges()).toBe(0);
      expect(billing.getPaymentCount()).toBe(1);
      expect(entitlementApi.getUnlockedInstallIds()).toHaveLength(2);
    });

    test('leaves the first install unlocked', async () => {
      await relaunchApp(firstInstall);

      expect(screen.getByLabelText('Storm')).toBeOnTheScreen();
    });
  },
);

test.each([
  [BUY_LABEL, 'fail', 'Purchase failed. Please try again.'],
  [BUY_LABEL, 'refunded', "Couldn't confirm that purchase."],
  ['Restore purchase', 'fail', "Couldn't restore your purchase. Try again."],
  ['Restore purchase', 'succeed', 'No purchase found for this store account.'],
  ['Restore purchase', 'unreachable', OFFLINE_MESSAGE],
])(
  '"%s" with outcome %s shows an error without unlocking',
  async (buttonLabel, outcome, expectedMessage) => {
    await openUnlock({billing: {outcome}});

    await pressButton(buttonLabel);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(countLockBadges()).toBeGreaterThan(0);
  },
);

test('hides the previous error toast on a new attempt', async () => {
  const {billing} = await buyWithOutcome('fail');
  billing.setOutcome('hang');

  await pressButton(BUY_LABEL);

  expect(screen.queryByText(/^Purchase failed/)).toBeNull();
});

test('shows nothing new after a canceled purchase', async () => {
  await openUnlock({billing: {outcome: 'cancel'}});
  const listTexts = () =>
    screen.getAllByText(/\w/).map(text => text.props.children);
  const expectedTexts = listTexts();

  await pressButton(BUY_LABEL);

  expect(listTexts()).toEqual(expectedTexts);
});

test('disables both buttons while the store is busy', async () => {
  await buyWithOutcome('hang');

  expect(getButton('Buying…')).toBeDisabled();
  expect(getButton('Restore purchase')).toBeDisabled();
});

describe('reopened while the store is busy', () => {
  beforeEach(async () => {
    await buyWithOutcome('hang');
    await pressButton('Close');
    await pressButton('Storm, locked');
  });

  test('prevents a second purchase', () => {
    expect(getButton('Buying…')).toBeDisabled();
  });

  test('offers Restore in case the store never responds', () => {
    expect(getButton('Restore purchase')).toBeEnabled();
  });
});

test('keeps a session running behind the store dialog', async () => {
  const {appLifecycle, deepLinks, keepAwake} = await renderApp({
    fakes: {billing: {outcome: 'hang'}},
  });
  await openStartLink(deepLinks, 'movie-night');
  await openStartLink(deepLinks, 'storm');
  await pressButton(BUY_LABEL);

  await applyEvent(() => appLifecycle.setState('inactive'));

  expect(keepAwake.isEnabled()).toBe(true);
});

describe('a purchase that needs approval', () => {
  test('shows the waiting state', async () => {
    await buyWithOutcome('pend');

    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
  });

  test('can be requested again', async () => {
    const {billing} = await buyWithOutcome('pend');
    billing.setOutcome('succeed');

    await pressButton('Ask again');

    expect(countLockBadges()).toBe(0);
  });

  test('keeps Restore available', async () => {
    await buyWithOutcome('pend');

    expect(
      screen.getByRole('button', {name: 'Restore purchase'}),
    ).toBeEnabled();
  });

  test('unlocks when it is approved', async () => {
    const {billing} = await buyWithOutcome('pend');

    await applyEvent(billing.approvePendingPurchase);

    expect(countLockBadges()).toBe(0);
  });
});

describe('connectivity', () => {
  test('disables both buttons offline', async () => {
    await openUnlock({network: {state: 'offline'}});

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(getButton('Buy')).toBeDisabled();
    expect(getButton('Restore purchase')).toBeDisabled();
  });

  test('loads the price on reconnect', async () => {
    const {network} = await openUnlock({network: {state: 'offline'}});

    await applyEvent(() => network.setState('online'));

    expect(getButton(BUY_LABEL)).toBeEnabled();
  });

  test.each(['unreachable', 'timeout'])(
    'takes no payment in server state %s',
    async serverState => {
      const {billing} = await openUnlock({entitlementApi: {serverState}});

      await pressButton(BUY_LABEL);
      await advanceTime(REQUEST_TIMEOUT_MS);

      expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
      expect(billing.getPaymentCount()).toBe(0);
    },
  );

  test('reports a price that failed to load', async () => {
    await openUnlock({billing: {outcome: 'unreachable'}});

    expect(screen.getByText("Couldn't get the price")).toBeOnTheScreen();
  });

  test('retries a price that failed to load', async () => {
    const {billing} = await openUnlock({billing: {outcome: 'unreachable'}});

    billing.setOutcome('succeed');

    await pressButton('Try again');

    expect(getButton(BUY_LABEL)).toBeEnabled();
  });
});

test('lists My Scenes without on-device AI', async () => {
  await openUnlock({sceneAi: {availability: 'unsupported'}});

  expect(screen.getByText('Unlimited My Scenes')).toBeOnTheScreen();
});
