import {BILLING_ERROR_CODES, BILLING_TIMEOUT_MS} from '../constants/billing';
import {createRestartableTimer} from './timers';

/**
 * Settles like `request`, or rejects with the `timeout` code once the app has
 * been active for BILLING_TIMEOUT_MS. The app is not active behind the store's
 * sheet, where the user may take any time.
 */
export function waitForBilling(request, appLifecycle) {
  return new Promise((resolve, reject) => {
    const timer = createRestartableTimer(() => {
      const error = new Error(
        `Store did not respond within ${BILLING_TIMEOUT_MS} ms`,
      );
      reject(Object.assign(error, {code: BILLING_ERROR_CODES.timeout}));
    });
    const updateTimer = appState =>
      appState === 'active'
        ? timer.startTimeout(BILLING_TIMEOUT_MS)
        : timer.cancelTimeout();
    const removeListener = appLifecycle.addChangeListener(updateTimer);
    updateTimer(appLifecycle.getState());

    request.then(resolve, reject).finally(() => {
      removeListener();
      timer.cancelTimeout();
    });
  });
}
