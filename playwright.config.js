const {defineConfig} = require('@playwright/test');
const {findChromium} = require('./e2e/support/findChromium');

// Not the development ports, so the tests can run beside `npm run dev`.
const previewPort = Number(process.env.E2E_PORT ?? 5273);
const entitlementPort = previewPort + 1;
const env = {
  PREVIEW_PORT: String(previewPort),
  ENTITLEMENT_PORT: String(entitlementPort),
};
const VITE_OPTIONS = '--config dev/vite.config.mjs --mode development';

const DISABLED_CHROMIUM_FEATURES = [
  // Each test's window would render these address bar popups in another process.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // This list replaces Playwright's, so it repeats the entries that prevent
  // background requests or affect navigation and shutdown.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

const SMALL_PHONE = {
  viewport: {width: 320, height: 568},
  safeAreaInsets: {top: 20, bottom: 0},
};
const REGULAR_PHONE = {
  viewport: {width: 390, height: 844},
  safeAreaInsets: {top: 47, bottom: 34},
};
// In landscape, and narrower than the window in which the preview shows its tools.
const TABLET = {
  viewport: {width: 880, height: 600},
  safeAreaInsets: {top: 24, bottom: 24},
};

const createScreenshotProject = (name, device) => ({
  name,
  testDir: 'e2e/screenshots',
  use: {...device, deviceScaleFactor: 2},
});

module.exports = defineConfig({
  outputDir: `test-results/${previewPort}`,
  fullyParallel: true,
  workers: '75%',
  timeout: 90000,
  expect: {timeout: 20000},
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${previewPort}`,
    actionTimeout: 20000,
    launchOptions: {
      executablePath: findChromium(),
      args: [`--disable-features=${DISABLED_CHROMIUM_FEATURES.join(',')}`],
    },
  },
  projects: [
    {
      name: 'flows',
      testDir: 'e2e',
      testIgnore: '**/e2e/screenshots/**',
      use: REGULAR_PHONE,
    },
    createScreenshotProject('screenshots-small', SMALL_PHONE),
    createScreenshotProject('screenshots-regular', REGULAR_PHONE),
    createScreenshotProject('screenshots-tablet', TABLET),
  ],
  webServer: [
    {
      command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS}`,
      url: `http://127.0.0.1:${previewPort}`,
      // A development build, so that React's warnings fail the tests.
      env: {...env, NODE_ENV: 'development'},
      timeout: 300000,
    },
    {
      command: 'node dev/server/index.mjs --temporary-database',
      url: `http://127.0.0.1:${entitlementPort}/health`,
      env,
      gracefulShutdown: {signal: 'SIGTERM', timeout: 10000},
    },
  ],
});
