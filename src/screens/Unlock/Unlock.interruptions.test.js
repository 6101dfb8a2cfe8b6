import {screen} from '@testing-library/react-native';
import {
  advanceTime,
  applyEvent,
  openTab,
  pressButton,
  queryButton,
  relaunchApp,
} from '../../../dev/testing/renderApp';
import {
  BUY_LABEL,
  buyWithOutcome,
  OFFLINE_MESSAGE,
  openUnlock,
  TRIAL_LABEL,
} from '../../../dev/testing/unlock';
import {APPROVAL_TIMEOUT_MS, BILLING_TIMEOUT_MS} from '../../constants/billing';

const TIMEOUT_MESSAGE = "The store isn't answering";
const WAITING_MESSAGE = 'Waiting for approval';

describe('a request for approval', () => {
  test('is still shown after a restart', async () => {
    await relaunchApp(await buyWithOutcome('pend'));

    await openTab('Settings');

    expect(screen.getByText(WAITING_MESSAGE)).toBeVisible();
  });

  test('is cleared when Restore finds no purchase', async () => {
    await buyWithOutcome('pend');

    await pressButton('Restore purchase');
    await advanceTime();

    expect(queryButton(BUY_LABEL)).toBeEnabled();
  });

  test('expires after APPROVAL_TIMEOUT_MS', async () => {
    const services = await buyWithOutcome('pend');
    jest.setSystemTime(Date.now() + APPROVAL_TIMEOUT_MS);

    await relaunchApp(services);
    await openTab('Settings');

    expect(screen.getByText('Free version')).toBeVisible();
  });
});

describe('a request for approval after the store timeout', () => {
  beforeEach(async () => {
    const {billing} = await buyWithOutcome('hang');
    await advanceTime(BILLING_TIMEOUT_MS);
    await applyEvent(() => billing.setOutcome('pend'));
  });

  test('is shown', () => {
    expect(screen.getByText(WAITING_MESSAGE)).toBeVisible();
  });

  test('clears the timeout message', () => {
    expect(screen.queryByText(TIMEOUT_MESSAGE)).toBeNull();
  });
});

test('reports the timeout of a request sent before the screen was reopened', async () => {
  await buyWithOutcome('hang');
  await pressButton('Close');
  await pressButton('Storm, locked');

  await advanceTime(BILLING_TIMEOUT_MS);

  expect(screen.getByText(TIMEOUT_MESSAGE)).toBeVisible();
});

describe('the offline message of a failed request', () => {
  async function buyWithoutServer() {
    const services = await openUnlock({
      entitlementApi: {serverState: 'unreachable'},
    });
    await pressButton(BUY_LABEL);
    return services;
  }

  test('is cleared on reconnect', async () => {
    const {network} = await buyWithoutServer();

    await applyEvent(() => network.setState('offline'));
    await applyEvent(() => network.setState('online'));

    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
  });

  test('is cleared when the screen is reopened', async () => {
    await buyWithoutServer();

    await pressButton('Close');
    await pressButton('Storm, locked');

    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
  });
});

describe('a trial on a full disk', () => {
  beforeEach(async () => {
    const {storage} = await openUnlock();
    storage.setFaults({isWriteFailing: true});
    await pressButton(TRIAL_LABEL);
  });

  test('shows no countdown', () => {
    expect(queryButton('Stop')).toBeNull();
  });

  test('names the cause on every attempt', async () => {
    await advanceTime(20000);

    await pressButton(TRIAL_LABEL);

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
  });
});
