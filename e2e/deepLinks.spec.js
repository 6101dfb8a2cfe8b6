import {expect, test} from './support/fixtures';

test('a launch link opens its mode in Live Show', async ({app}) => {
  await app.launch({
    stored: {isUnlocked: true},
    fakes: {deepLinks: {initialUrl: 'emberbeat://start/storm'}},
  });

  await expect(app.getControl('heading', 'Storm')).toBeVisible();
  await expect(app.getControl('button', 'Stop')).toBeVisible();
});

test('a link to a locked mode starts it after the purchase', async ({app}) => {
  await app.launch();
  await expect(app.getControl('button', 'Beat Sync')).toBeVisible();
  await app.callFake('deepLinks', 'openUrl', 'emberbeat://start/storm');

  await app.pressButton(/^Buy/);

  await expect(app.getControl('button', 'Stop')).toBeVisible();
});
