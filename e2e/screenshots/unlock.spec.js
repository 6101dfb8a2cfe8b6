import TEST_RECEIPTS from '../../dev/testReceipts.json';
import {expect, test} from '../support/fixtures';

const BUY_LABEL = 'Buy for $4.99';

test.use({expectedConsoleError: /status of 503/});

async function openUnlock(app, fakes) {
  await app.launch({fakes});
  await app.pressButton('Storm, locked');
}

async function saveState(app, expectedText, screenshotName) {
  await expect(app.getText(expectedText)).toBeVisible();
  await app.saveScreenshot(screenshotName);
}

test('Unlock', async ({app}) => {
  await openUnlock(app, {billing: {outcome: 'hang'}});
  await saveState(app, BUY_LABEL, 'unlock');

  await app.callFake('network', 'setState', 'offline');
  await saveState(app, 'You seem to be offline', 'unlock-offline');
  await app.callFake('network', 'setState', 'online');

  await app.pressButton(BUY_LABEL);
  await saveState(app, 'Buying…', 'unlock-buying');

  await app.callFake('billing', 'setOutcome', 'pend');
  await saveState(app, 'Waiting for approval', 'unlock-awaiting-approval');

  await app.callFake('billing', 'setOutcome', 'unverifiable');
  await app.pressButton('Try again');
  await saveState(app, 'You seem to be offline', 'unlock-payment-received');

  await app.callFake('billing', 'approvePendingPurchase');
  await saveState(app, 'Intensity', 'unlock-succeeded');
});

test('Unlock with store errors', async ({app}) => {
  await openUnlock(app, {
    billing: {outcome: 'unreachable', priceDelayMs: 4000},
  });
  await saveState(app, 'Getting the price…', 'unlock-price-loading');
  await saveState(app, "Couldn't get the price", 'unlock-price-failed');

  await app.callFake('billing', 'setOutcome', 'fail');
  await app.pressButton('Try again');
  await app.pressButton(BUY_LABEL);
  await saveState(app, 'Purchase failed. Please try again.', 'unlock-failed');
});

test('Unlock without on-device AI', async ({app}) => {
  await openUnlock(app, {sceneAi: {availability: 'unsupported'}});
  await saveState(app, BUY_LABEL, 'unlock-without-ai');
});

test('Settings with an unverified payment', async ({app}) => {
  await app.launch({
    stored: {entitlement: {pendingReceiptId: TEST_RECEIPTS.storeUnavailable}},
  });
  await app.openTab('Settings');
  await saveState(app, 'Payment received', 'unlock-settings-payment-received');
});

test('Unlock after the purchase', async ({app}) => {
  await app.launch({stored: {isUnlocked: true}});
  await app.openTab('Settings');
  await app.pressButton(/^Full version/);
  await saveState(app, "It's all yours", 'unlock-unlocked');
});
