import {expect, test as baseTest} from '@playwright/test';
import {createAppDriver} from './appDriver';

export {expect};

/** Adds the `app` driver. A test that uses it fails on any console error. */
export const test = baseTest.extend({
  safeAreaInsets: [{top: 0, bottom: 0}, {option: true}],
  // A RegExp for the console errors that a test causes on purpose.
  expectedConsoleError: [null, {option: true}],

  app: async ({page, safeAreaInsets, expectedConsoleError}, runTest) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    const devToolsSession = await page.context().newCDPSession(page);
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', {
      insets: safeAreaInsets,
    });

    await runTest(createAppDriver(page));

    expect(errors.filter(error => !expectedConsoleError?.test(error))).toEqual(
      [],
    );
  },
});
