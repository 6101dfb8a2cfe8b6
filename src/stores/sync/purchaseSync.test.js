import {screen} from '@testing-library/react-native';
import {loadStoredState} from '../../../dev/testing/loadRuntime';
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
import TEST_RECEIPTS from '../../../dev/testReceipts.json';
import {REQUEST_TIMEOUT_MS} from '../../api/entitlement';
import {VERIFICATION_RETRY_INTERVAL_MS} from './purchaseSync';

/** Pays after the health check has passed and the server has entered `serverState`. */
async function payDuringOutage(serverState) {
  const services = await buyWithOutcome('hang');
  services.entitlementApi.setServerState(serverState);
  await applyEvent(() => services.billing.setOutcome('succeed'));
  return services;
}

const renderWithPendingReceipt = ({
  pendingReceiptId = TEST_RECEIPTS.purchased,
  isUnlocked,
  fakes,
} = {}) =>
  renderApp({stored: {isUnlocked, entitlement: {pendingReceiptId}}, fakes});

describe('when verification fails after payment', () => {
  test('the app stays locked', async () => {
    await payDuringOutage('unreachable');

    expect(countLockBadges()).toBeGreaterThan(0);
  });

  test('Unlock reports the payment instead of offering Buy', async () => {
    await payDuringOutage('unreachable');

    expect(screen.getByText('Payment received')).toBeOnTheScreen();
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByText(BUY_LABEL)).toBeNull();
  });

  test('Try again unlocks without a second payment', async () => {
    const {billing, entitlementApi} = await payDuringOutage('unreachable');
    entitlementApi.setServerState('available');

    await pressButton('Try again');

    expect(countLockBadges()).toBe(0);
    expect(billing.getPaymentCount()).toBe(1);
  });

  test('the next launch completes the purchase with no tap', async () => {
    const services = await payDuringOutage('timeout');
    await advanceTime(REQUEST_TIMEOUT_MS);
    expect(services.billing.hasUnfinishedPurchase()).toBe(true);
    services.entitlementApi.setServerState('available');

    await relaunchApp(services);

    expect(screen.getByLabelText('Storm')).toBeOnTheScreen();
    expect(services.billing.hasUnfinishedPurchase()).toBe(false);
  });
});

describe('a stored pending receipt', () => {
  async function renderBeforeServerRecovery() {
    const services = await renderWithPendingReceipt({
      fakes: {entitlementApi: {serverState: 'unreachable'}},
    });
    expect(countLockBadges()).toBeGreaterThan(0);
    services.entitlementApi.setServerState('available');
    return services;
  }

  test('is verified at launch', async () => {
    await renderWithPendingReceipt();

    expect(screen.getByLabelText('Storm')).toBeOnTheScreen();
  });

  test.each([
    ['network', 'offline', 'online'],
    ['appLifecycle', 'background', 'active'],
  ])(
    'is verified when %s goes from %s to %s',
    async (serviceName, previousState, nextState) => {
      const services = await renderBeforeServerRecovery();

      await applyEvent(() => services[serviceName].setState(previousState));
      await applyEvent(() => services[serviceName].setState(nextState));

      expect(countLockBadges()).toBe(0);
    },
  );

  test('is verified after the retry interval', async () => {
    await renderBeforeServerRecovery();

    await advanceTime(VERIFICATION_RETRY_INTERVAL_MS);

    expect(countLockBadges()).toBe(0);
  });

  test('is deleted when the server refuses it', async () => {
    await renderWithPendingReceipt({pendingReceiptId: TEST_RECEIPTS.refunded});

    await pressButton('Storm, locked');

    expect(getButton(BUY_LABEL)).toBeEnabled();
  });

  test('does not remove an unlock when the server refuses it', async () => {
    await renderWithPendingReceipt({
      pendingReceiptId: TEST_RECEIPTS.refunded,
      isUnlocked: true,
    });

    expect(screen.getByLabelText('Storm')).toBeOnTheScreen();
  });
});

test('finds a purchase without an event on return to the app', async () => {
  const {appLifecycle, billing} = await renderApp();
  await applyEvent(() => appLifecycle.setState('background'));
  billing.redeemPromoCode();

  await applyEvent(() => appLifecycle.setState('active'));

  expect(countLockBadges()).toBe(0);
  expect(billing.hasUnfinishedPurchase()).toBe(false);
});

describe('a refused transaction', () => {
  test('stays unfinished', async () => {
    const {billing} = await buyWithOutcome('refunded');

    expect(billing.hasUnfinishedPurchase()).toBe(true);
  });

  test('shows no toast when the store reports it again', async () => {
    await relaunchApp(await buyWithOutcome('refunded'));

    expect(screen.queryByText("Couldn't confirm that purchase.")).toBeNull();
  });
});

describe('when storage writes fail during a purchase', () => {
  async function buyWithFailingWrites() {
    const services = await openUnlock();
    services.storage.setFaults({isWriteFailing: true});
    await pressButton(BUY_LABEL);
    await advanceTime(VERIFICATION_RETRY_INTERVAL_MS);
    return services;
  }

  test('the transaction stays unfinished', async () => {
    const {billing} = await buyWithFailingWrites();

    expect(billing.hasUnfinishedPurchase()).toBe(true);
  });

  test('the next launch is unlocked', async () => {
    await relaunchApp(await buyWithFailingWrites());

    expect(screen.getByLabelText('Storm')).toBeOnTheScreen();
  });

  test('the purchase completes once writes succeed', async () => {
    const {billing, storage} = await buyWithFailingWrites();

    storage.setFaults({});
    await advanceTime(VERIFICATION_RETRY_INTERVAL_MS);

    expect(billing.hasUnfinishedPurchase()).toBe(false);
    expect((await loadStoredState(storage)).entitlement.unlocked).toBe(true);
  });
});

test('stores pendingReceiptId before verifyReceipt', async () => {
  const {entitlementApi, storage} = await openUnlock();
  storage.setFaults({writeDelayMs: 1000});
  const storedTexts = [];
  jest.spyOn(entitlementApi, 'verifyReceipt').mockImplementation(async () => {
    storedTexts.push(storage.getItems()['persist:entitlement']);
    return {unlocked: false, verifiedAt: null};
  });

  await pressButton(BUY_LABEL);
  await advanceTime(5000);

  expect(storedTexts[0]).toContain(TEST_RECEIPTS.purchased);
});

test('stores the unlock before finishPurchase', async () => {
  const {billing, storage} = await openUnlock();
  storage.setFaults({writeDelayMs: 1000});
  const finishPurchase = jest
    .spyOn(billing, 'finishPurchase')
    .mockImplementation(
      () => JSON.parse(storage.getItems()['persist:entitlement']).unlocked,
    );

  await pressButton(BUY_LABEL);
  await advanceTime(5000);

  expect(finishPurchase).toHaveNthReturnedWith(1, 'true');
});

test.each([
  ['billing', 'buy'],
  ['billing', 'finishPurchase'],
  ['entitlementApi', 'checkHealth'],
  ['entitlementApi', 'verifyReceipt'],
])('logs an error from %s.%s', async (serviceName, methodName) => {
  const services = await openUnlock();
  const error = new Error(`${methodName} failed`);
  jest.spyOn(services[serviceName], methodName).mockRejectedValue(error);

  await pressButton(BUY_LABEL);

  expect(services.logger.entries).toContainEqual({
    operation: `${serviceName}.${methodName}`,
    error,
  });
});
