import {expect, test} from './support/fixtures';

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
  await app.pressButton('5 minutes more');
  await app.pressButton('Set timer');
  await expect(app.getText('35 min')).toBeVisible();

  await app.pressButton('Sleep Timer');
  await app.pressButton('Cancel timer');

  await expect(app.getText('Off')).toBeVisible();
});
