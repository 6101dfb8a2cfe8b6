import {expect} from '@playwright/test';

import {FAKE_OPTIONS_KEY} from '../../dev/preview/fakeOptions';
import {createStoredItems} from '../../dev/seeds/storedItems';

const TRANSITION_DURATION_MS = 700;
const SLIDER_THUMB_RADIUS = 10;

function createLocalStorageItems(stored, fakes) {
  if (stored === null) {
    return {[FAKE_OPTIONS_KEY]: JSON.stringify(fakes)};
  }
  const fakeOptions = {
    ...fakes,
    lights: {accessStatus: 'granted', ...fakes.lights},
    microphone: {permissionStatus: 'granted', ...fakes.microphone},
  };
  return {
    ...createStoredItems(stored),
    [FAKE_OPTIONS_KEY]: JSON.stringify(fakeOptions),
  };
}

// Runs in the page before every load; a reload keeps what the app stored.
function seedLocalStorage(items) {
  if (localStorage.length === 0) {
    Object.assign(localStorage, items);
  }
}

// Runs in the page. To reveal a control, Chromium also scrolls a sheet's
// `overflow: hidden` ancestors, which a user cannot.
function resetSheetScroll() {
  for (const element of document.querySelectorAll(':has([role="dialog"])')) {
    element.scrollTop = 0;
  }
}

/** Operates the preview as a user does. */
export function createAppDriver(page) {
  const getControl = (role, name) => page.getByRole(role, {name, exact: true});
  const pressControl = (role, name) => getControl(role, name).click();

  return {
    /** Takes the options of `renderApp`, and `rawItems` to store as they are. */
    async launch({stored = {}, fakes = {}, rawItems} = {}) {
      await page.addInitScript(seedLocalStorage, {
        ...createLocalStorageItems(stored, fakes),
        ...rawItems,
      });
      await page.goto('/');
    },

    getControl,
    getText: text =>
      page.getByText(text, {exact: true}).filter({visible: true}),
    pressControl,
    pressButton: name => pressControl('button', name),
    openTab: name => getControl('tab', name).click(),

    /** Drags a slider to `fraction` (0-1) of its track. */
    async dragSlider(name, fraction) {
      const slider = getControl('slider', name);
      await slider.hover();
      const {x, y, width, height} = await slider.boundingBox();
      const trackWidth = width - 2 * SLIDER_THUMB_RADIUS;
      await page.mouse.down();
      await page.mouse.move(
        x + SLIDER_THUMB_RADIUS + trackWidth * fraction,
        y + height / 2,
        {steps: 5},
      );
      await page.mouse.up();
    },

    /** Calls a fake's method, as in `callFake('lights', 'getState', 'sofa')`. */
    callFake: (...call) =>
      page.evaluate(
        ([serviceName, methodName, ...values]) =>
          window.fakes[serviceName][methodName](...values),
        call,
      ),

    async saveScreenshot(name) {
      const {width, height} = page.viewportSize();
      await page.evaluate(() => document.fonts.ready);
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.evaluate(resetSheetScroll);
      await page.screenshot({
        path: `screenshots/${width}x${height}/${name}.png`,
      });
    },

    async saveScreenshotWithText(expectedText, name) {
      await expect(this.getText(expectedText)).toBeVisible();
      await this.saveScreenshot(name);
    },
  };
}
