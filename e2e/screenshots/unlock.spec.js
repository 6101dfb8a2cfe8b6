import TEST_RECEIPTS from '../../dev/testReceipts.json';
import {BILLING_TIMEOUT_MS} from '../../src/constants/billing';
import {expect, test} from '../support/fixtures';
import {BUY_LABEL, openUnlock, TRIAL_LABEL} from '../support/unlock';

test.use({expectedConsoleError: /status of 503/});

test('Unlock', async ({app}) => {
  await openUnlock(app, {billing: {outcome: 'hang'}});
  await app.saveScreenshotWithText(BUY_LABEL, 'unlock');

  await app.callFake('network', 'setState', 'offline');
  await app.saveScreenshotWithText('You seem to be offline', 'unlock-offline');
  await app.callFake('network', 'setState', 'online');

  await app.pressButton(BUY_LABEL);
  await app.saveScreenshotWithText('Buying…', 'unlock-buying');

  await app.callFake('billing', 'setOutcome', 'pend');
  await app.saveScreenshotWithText(
    'Waiting for approval',
    'unlock-awaiting-approval',
  );

  await app.callFake('billing', 'setOutcome', 'unverifiable');
  await app.pressButton('Ask again');
  await app.saveScreenshotWithText(
    'Our service is down',
    'unlock-payment-received',
  );

  await app.callFake('billing', 'approvePendingPurchase');
  await app.saveScreenshotWithText('Intensity', 'unlock-succeeded');
});

test('Unlock with store errors', async ({app}) => {
  await openUnlock(app, {
    billing: {outcome: 'unreachable', priceDelayMs: 4000},
  });
  await app.saveScreenshotWithText(
    'Getting the price…',
    'unlock-price-loading',
  );
  await app.saveScreenshotWithText(
    "Couldn't get the price",
    'unlock-price-failed',
  );

  await app.callFake('billing', 'setOutcome', 'fail');
  await app.pressButton('Try again');
  await app.pressButton(BUY_LABEL);
  await app.saveScreenshotWithText(
    'Purchase failed. Please try again.',
    'unlock-failed',
  );
});

test('Unlock during a trial', async ({app}) => {
  await openUnlock(app);
  await app.pressButton('See Haunted House');
  await app.saveScreenshotWithText(TRIAL_LABEL, 'unlock-featured');

  await app.pressButton(TRIAL_LABEL);
  await app.saveScreenshotWithText(/^0:[0-2]\d$/, 'unlock-trial');
});

test('Unlock during a trial with no responding light', async ({app}) => {
  await openUnlock(app);
  await app.pressButton('See Haunted House');
  await app.pressButton(TRIAL_LABEL);
  await expect(app.getText(/^0:\d\d$/)).toBeVisible();

  for (const {id} of await app.callFake('lights', 'getLights')) {
    await app.callFake('lights', 'setReachable', id, false);
  }
  await app.saveScreenshotWithText(
    "Your lights aren't responding",
    'unlock-trial-no-response',
  );
});

test('Unlock from Settings without lights', async ({app}) => {
  await app.launch({stored: {enabledLights: []}});
  await app.openTab('Settings');
  await app.pressButton(/^Free version/);
  await app.saveScreenshotWithText(BUY_LABEL, 'unlock-no-lights');
});

test('Unlock from Palettes', async ({app}) => {
  await app.launch();
  await app.openTab('Settings');
  await app.pressButton(/^Palettes/);
  await app.pressButton('New palette, locked');
  await app.saveScreenshotWithText(BUY_LABEL, 'unlock-from-palettes');
});

test('Unlock when the store hangs', async ({app, page}) => {
  await page.clock.install();
  await openUnlock(app, {billing: {outcome: 'hang'}});
  await app.pressButton(BUY_LABEL);
  // The timeout starts only after the health check.
  await expect(async () => {
    await page.clock.fastForward(BILLING_TIMEOUT_MS);
    expect(await app.getText("The store isn't answering").count()).toBe(1);
  }).toPass();
  await app.saveScreenshot('unlock-store-timeout');
});

test('Settings with an unverified payment', async ({app}) => {
  await app.launch({
    stored: {entitlement: {pendingReceiptId: TEST_RECEIPTS.storeUnavailable}},
  });
  await app.openTab('Settings');
  await app.saveScreenshotWithText(
    'Payment received',
    'unlock-settings-payment-received',
  );
});

test('Unlock after the purchase', async ({app}) => {
  await app.launch({stored: {isUnlocked: true}});
  await app.openTab('Settings');
  await app.pressButton(/^Full version/);
  await app.saveScreenshotWithText("It's all yours", 'unlock-unlocked');
});
