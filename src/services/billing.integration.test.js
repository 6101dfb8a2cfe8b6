// The whole app on the real billing service, with react-native-iap mocked.
import {screen} from '@testing-library/react-native';
import * as iap from 'react-native-iap';
import {
  advanceTime,
  applyEvent,
  pressButton,
  relaunchApp,
  renderApp,
} from '../../dev/testing/renderApp';
import {BUY_LABEL, countLockBadges} from '../../dev/testing/unlock';
import TEST_RECEIPTS from '../../dev/testReceipts.json';
import {BILLING_TIMEOUT_MS, UNLOCK_PRODUCT_ID} from '../constants/billing';
import {createBillingService} from './billing';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-iap');

const PURCHASE = {
  productId: UNLOCK_PRODUCT_ID,
  purchaseState: 'purchased',
  purchaseToken: TEST_RECEIPTS.purchased.split(':')[1],
};

let services;

const emitPurchaseUpdate = purchase =>
  applyEvent(() => iap.purchaseUpdatedListener.mock.lastCall[0](purchase));

function expectCompletedPurchase() {
  expect(countLockBadges()).toBe(0);
  expect(iap.finishTransaction).toHaveBeenCalledWith({
    purchase: PURCHASE,
    isConsumable: false,
  });
}

beforeEach(async () => {
  iap.finishTransaction.mockClear();
  iap.fetchProducts.mockResolvedValue([{displayPrice: '$4.99'}]);
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.requestPurchase.mockResolvedValue(null);
  services = await renderApp();
  await relaunchApp({
    ...services,
    billing: createBillingService(services.logger),
  });
  await pressButton('Storm, locked');
  await pressButton(BUY_LABEL);
});

test('completes a payment that arrives after the timeout', async () => {
  await advanceTime(BILLING_TIMEOUT_MS);
  await pressButton('Close');

  await emitPurchaseUpdate(PURCHASE);

  expectCompletedPurchase();
});

test('completes a second Buy after the timeout', async () => {
  await advanceTime(BILLING_TIMEOUT_MS);
  await pressButton(BUY_LABEL);

  await emitPurchaseUpdate(PURCHASE);

  expectCompletedPurchase();
});

test('completes an approval without an event on return to the app', async () => {
  await emitPurchaseUpdate({...PURCHASE, purchaseState: 'pending'});
  expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
  await applyEvent(() => services.appLifecycle.setState('background'));
  iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);

  await applyEvent(() => services.appLifecycle.setState('active'));

  expectCompletedPurchase();
});
