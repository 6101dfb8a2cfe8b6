import {expect, test} from './support/fixtures';
import {leaveAndReturn} from './support/resume';

test('turns the lights off after a custom timer', async ({app, page}) => {
  await page.clock.install();
  await app.launch();
  await app.pressButton('Campfire');
  await app.pressButton('Start');

  await app.pressButton('Sleep Timer');
  await app.getControl('textbox', 'Custom minutes').fill('5');
  await app.pressButton('Start timer');
  await expect(app.getControl('button', 'Show controls')).toContainText(
    /Off in 4:\d\d/,
  );
  await page.clock.fastForward('05:00');
  await expect(app.getText(/Off in/)).toBeHidden();
  await page.clock.fastForward('00:40');

  await expect(app.getControl('button', 'Wake the screen')).toBeEmpty();
  await expect
    .poll(() => app.callFake('lights', 'getState', 'sofa'))
    .toMatchObject({on: false});
  await app.pressButton('Wake the screen');
  await expect(app.getText('Ready when the music is')).toBeVisible();
});

test('cancels a timer that was set before the session', async ({app}) => {
  await app.launch();
  await app.pressButton('Sleep Timer');
  await app.pressControl('textbox', 'Custom minutes');
  await app.pressButton('5 minutes more');
  await app.pressButton('Set timer');
  await expect(app.getText('35 min')).toBeVisible();

  await app.pressButton('Sleep Timer');
  await app.pressButton('Cancel timer');

  await expect(app.getControl('button', 'Sleep Timer')).toContainText('Off');
});

test('applies the stored timer options to a mode that a link starts', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.pressButton('Campfire');
  await app.pressButton('Start');
  await app.pressButton('Sleep Timer');
  await app.pressControl('radio', '15 minutes');
  await app.pressControl('radio', 'Night light');
  await app.pressControl('radio', 'End early');
  await app.pressControl('switch', 'Always use with this scene');
  await app.pressButton('Start timer');
  await leaveAndReturn(app);
  await page.reload();
  await expect(app.getControl('button', 'Beat Sync')).toBeVisible();

  await app.callFake('deepLinks', 'openUrl', 'emberbeat://start/campfire');
  await expect(app.getControl('button', 'Show controls')).toContainText(
    /Night light in 14:\d\d/,
  );
  await app.callFake('appLifecycle', 'setState', 'background');

  await expect
    .poll(() => app.callFake('lights', 'getState', 'sofa'))
    .toMatchObject({on: true, brightness: 5, hue: 30});
});
