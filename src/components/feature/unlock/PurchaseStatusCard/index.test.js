import {screen} from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  renderApp,
} from '../../../../../dev/testing/renderApp';
import TEST_RECEIPTS from '../../../../../dev/testReceipts.json';

test.each([
  ['Free version', 'Unlock everything', {}],
  [
    'Payment received',
    'Payment received',
    {pendingReceiptId: TEST_RECEIPTS.storeUnavailable},
  ],
  ['Full version', "It's all yours", {unlocked: true}],
])(
  '"%s" in Settings opens Unlock titled "%s"',
  async (cardTitle, expectedTitle, entitlement) => {
    await renderApp({stored: {entitlement}});
    await openTab('Settings');

    await pressButton(cardTitle);

    expect(
      screen.getByRole('heading', {name: expectedTitle}),
    ).toBeOnTheScreen();
  },
);
