import TEST_RECEIPTS from '../../dev/testReceipts.json';
import {expect, test} from '../support/fixtures';
import {BUY_LABEL, openUnlock} from '../support/unlock';

test.use({expectedConsoleError: /status of 503/});

async function saveScreenshotWithText(app, expectedText, screenshotName) {
  await expect(app.getText(expectedText)).toBeVisible();
  await app.saveScreenshot(screenshotName);
}

test('Unlock', async ({app}) => {
  await openUnlock(app, {billing: {outcome: 'hang'}});
  await saveScreenshotWithText(app, BUY_LABEL, 'unlock');

  await app.callFake('network', 'setState', 'offline');
  await saveScreenshotWithText(app, 'You seem to be offline', 'unlock-offline');
  await app.callFake('network', 'setState', 'online');

  await app.pressButton(BUY_LABEL);
  await saveScreenshotWithText(app, 'Buying…', 'unlock-buying');

  await app.callFake('billing', 'setOutcome', 'pend');
  await saveScreenshotWithText(
    app,
    'Waiting for approval',
    'unlock-awaiting-approval',
  );

  await app.callFake('billing', 'setOutcome', 'unverifiable');
  await app.pressButton('Ask again');
  await saveScreenshotWithText(
    app,
    'You seem to be offline',
    'unlock-payment-received',
  );

  await app.callFake('billing', 'approvePendingPurchase');
  await saveScreenshotWithText(app, 'Intensity', 'unlock-succeeded');
});

test('Unlock with store errors', async ({app}) => {
  await openUnlock(app, {
    billing: {outcome: 'unreachable', priceDelayMs: 4000},
  });
  await saveScreenshotWithText(
    app,
    'Getting the price…',
    'unlock-price-loading',
  );
  await saveScreenshotWithText(
    app,
    "Couldn't get the price",
    'unlock-price-failed',
  );

  await app.callFake('billing', 'setOutcome', 'fail');
  await app.pressButton('Try again');
  await app.pressButton(BUY_LABEL);
  await saveScreenshotWithText(
    app,
    'Purchase failed. Please try again.',
    'unlock-failed',
  );
});

test('Unlock without on-device AI', async ({app}) => {
  await openUnlock(app, {sceneAi: {availability: 'unsupported'}});
  await saveScreenshotWithText(app, BUY_LABEL, 'unlock-without-ai');
});

test('Settings with an unverified payment', async ({app}) => {
  await app.launch({
    stored: {entitlement: {pendingReceiptId: TEST_RECEIPTS.storeUnavailable}},
  });
  await app.openTab('Settings');
  await saveScreenshotWithText(
    app,
    'Payment received',
    'unlock-settings-payment-received',
  );
});

test('Unlock after the purchase', async ({app}) => {
  await app.launch({stored: {isUnlocked: true}});
  await app.openTab('Settings');
  await app.pressButton(/^Full version/);
  await saveScreenshotWithText(app, "It's all yours", 'unlock-unlocked');
});
