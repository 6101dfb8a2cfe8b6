import {expect, test} from './support/fixtures';
import {BUY_LABEL, openUnlock, TRIAL_LABEL} from './support/unlock';

const expectSceneDetail = app =>
  expect(app.getControl('slider', 'Intensity')).toBeVisible();

test('a purchase survives an offline restart', async ({app, page}) => {
  await openUnlock(app, {billing: {outcome: 'succeed'}});
  await app.pressButton(BUY_LABEL);
  await expectSceneDetail(app);

  await app.callFake('network', 'setState', 'offline');
  await page.route('/api/**', route => route.abort());
  await page.reload();
  await app.openTab('Scenes');

  await expect(app.getControl('button', 'Storm')).toBeVisible();
  await expect(app.getControl('button', /, locked$/)).toHaveCount(0);
});

test('Restore unlocks a new install', async ({app}) => {
  await openUnlock(app, {billing: {outcome: 'owned'}});

  await app.pressButton('Restore purchase');

  await expectSceneDetail(app);
});

test('a refunded receipt does not unlock', async ({app}) => {
  await openUnlock(app, {billing: {outcome: 'refunded'}});

  await app.pressButton(BUY_LABEL);

  await expect(app.getText("Couldn't confirm that purchase.")).toBeVisible();
  await app.pressButton('Close');
  await expect(app.getControl('button', 'Storm, locked')).toBeVisible();
});

test.describe('when verification fails after payment', () => {
  test.use({expectedConsoleError: /ERR_FAILED/});

  test('the next launch unlocks', async ({app, page}) => {
    await page.route('/api/entitlement/verify', route => route.abort());
    await openUnlock(app, {billing: {outcome: 'succeed'}});
    await app.pressButton(BUY_LABEL);
    await expect(app.getText('You seem to be offline')).toBeVisible();

    await page.unrouteAll();
    await page.reload();

    await expect(app.getControl('button', 'Storm')).toBeVisible();
  });
});

test.describe('when the server cannot verify this store', () => {
  test.use({expectedConsoleError: /status of 503/});

  test('Buy takes no payment', async ({app, page}) => {
    await page.route(/\/api\/health\?store=/, route =>
      route.fulfill({status: 503}),
    );
    await openUnlock(app, {billing: {outcome: 'succeed'}});

    await app.pressButton(BUY_LABEL);

    await expect(app.getText('Our service is down')).toBeVisible();
    expect(await app.callFake('billing', 'getPaymentCount')).toBe(0);
  });
});

test.describe('a trial', () => {
  let initialState;
  const getLightState = app => app.callFake('lights', 'getState', 'sofa');

  test.beforeEach(async ({app}) => {
    await openUnlock(app, {billing: {outcome: 'succeed'}});
    initialState = await getLightState(app);
    await app.pressButton('See Aurora');
    await app.pressButton(TRIAL_LABEL);
    await expect.poll(() => getLightState(app)).not.toEqual(initialState);
  });

  test('restores the lights on Close', async ({app}) => {
    await app.pressButton('Close');

    await expect.poll(() => getLightState(app)).toEqual(initialState);
  });

  test('becomes a session with the original snapshot after a purchase', async ({
    app,
  }) => {
    await app.pressButton(BUY_LABEL);
    await expect(app.getControl('button', 'See Storm')).toBeHidden();
    await expect(app.getControl('heading', 'Aurora')).toBeVisible();

    await app.pressButton('Stop');

    await expect.poll(() => getLightState(app)).toEqual(initialState);
  });
});
