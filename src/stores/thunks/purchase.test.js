import {screen} from '@testing-library/react-native';
import {openStartLink} from '../../../dev/testing/deviceEvents';
import {
  advanceTime,
  applyEvent,
  pressButton,
  queryButton,
} from '../../../dev/testing/renderApp';
import {
  BUY_LABEL,
  buyWithOutcome,
  countLockBadges,
  openUnlock,
} from '../../../dev/testing/unlock';
import {BILLING_TIMEOUT_MS} from '../../constants/billing';

const TIMEOUT_MESSAGE = "The store isn't answering";
const SERVICE_DOWN_MESSAGE = 'Our service is down';
const HEALTH_CHECK_MS = 3000;

describe('when the server responds with an error status', () => {
  test('Buy takes no payment', async () => {
    const {billing} = await openUnlock({entitlementApi: {serverState: 'down'}});

    await pressButton(BUY_LABEL);

    expect(screen.getByText(SERVICE_DOWN_MESSAGE)).toBeOnTheScreen();
    expect(billing.getPaymentCount()).toBe(0);
  });

  test('a paid receipt is kept', async () => {
    await buyWithOutcome('unverifiable');

    expect(screen.getByText('Payment received')).toBeOnTheScreen();
    expect(screen.getByText(SERVICE_DOWN_MESSAGE)).toBeOnTheScreen();
  });
});

test("checks the health of the phone's own store", async () => {
  const {entitlementApi} = await openUnlock();
  const checkHealth = jest.spyOn(entitlementApi, 'checkHealth');

  await pressButton(BUY_LABEL);

  expect(checkHealth).toHaveBeenCalledWith('apple');
});

test.each(['fail', 'refunded', 'unverifiable'])(
  'offers support after outcome %s',
  async outcome => {
    await buyWithOutcome(outcome);

    expect(queryButton(/^Contact us/)).toBeOnTheScreen();
  },
);

test.each([
  ['Close', () => pressButton('Close')],
  ['a link', ({deepLinks}) => openStartLink(deepLinks, 'movie-night')],
  [
    'leaving the app',
    ({appLifecycle}) => applyEvent(() => appLifecycle.setState('background')),
  ],
])('%s during the health check cancels Buy', async (_, leaveUnlock) => {
  const services = await openUnlock();
  const buy = jest.spyOn(services.billing, 'buy');
  jest
    .spyOn(services.entitlementApi, 'checkHealth')
    .mockReturnValue(
      new Promise(resolve => setTimeout(resolve, HEALTH_CHECK_MS)),
    );
  await pressButton(BUY_LABEL);

  await leaveUnlock(services);
  await advanceTime(HEALTH_CHECK_MS);

  expect(buy).not.toHaveBeenCalled();
});

describe.each([
  [BUY_LABEL, 'succeed'],
  ['Restore purchase', 'owned'],
])('when the store hangs on "%s"', (buttonLabel, lateOutcome) => {
  let billing;

  beforeEach(async () => {
    ({billing} = await openUnlock({billing: {outcome: 'hang'}}));
    await pressButton(buttonLabel);
    await advanceTime(BILLING_TIMEOUT_MS);
  });

  test('the request can be repeated after a message', () => {
    expect(screen.getByText(TIMEOUT_MESSAGE)).toBeOnTheScreen();
    expect(queryButton(buttonLabel)).toBeEnabled();
  });

  test('a late receipt unlocks', async () => {
    await applyEvent(() => billing.setOutcome(lateOutcome));

    expect(countLockBadges()).toBe(0);
  });
});

test('does not time out behind the store sheet', async () => {
  const {appLifecycle} = await buyWithOutcome('hang');
  await applyEvent(() => appLifecycle.setState('inactive'));

  await advanceTime(2 * BILLING_TIMEOUT_MS);

  expect(queryButton('Buying…')).toBeOnTheScreen();
});

test('times out a price request', async () => {
  await openUnlock({billing: {priceDelayMs: 2 * BILLING_TIMEOUT_MS}});

  await advanceTime(BILLING_TIMEOUT_MS);

  expect(screen.getByText("Couldn't get the price")).toBeOnTheScreen();
});

test('restores a later session in the background while the store hangs', async () => {
  const {appLifecycle, deepLinks, lights} = await buyWithOutcome('hang');
  const expectedState = lights.getState('sofa');
  await pressButton('Close');
  await openStartLink(deepLinks, 'movie-night');
  await advanceTime(2000);
  expect(lights.getState('sofa')).not.toEqual(expectedState);

  await applyEvent(() => appLifecycle.setState('background'));
  await advanceTime(2000);

  expect(lights.getState('sofa')).toEqual(expectedState);
});
