import {screen} from '@testing-library/react-native';
import {
  getRowLabels,
  openMyScenes,
  pressMenuItem,
} from '../../../dev/testing/myScenes';
import {applyEvent, pressButton} from '../../../dev/testing/renderApp';

const DISCARD_LABEL = /^Discard “Scene 1 copy”/;

let services;

beforeEach(async () => {
  services = await openMyScenes(2);
  await pressMenuItem('Scene 1', 'Duplicate');
  await pressButton('Close');
});

test('a purchase does not save a discarded pending scene', async () => {
  await pressButton(DISCARD_LABEL);

  await applyEvent(services.billing.approvePendingPurchase);

  expect(getRowLabels()).toHaveLength(2);
});

test('Undo makes a discarded scene pending again', async () => {
  await pressButton(DISCARD_LABEL);

  await pressButton('Undo');
  await pressButton('Close');

  expect(screen.getByText(/“Scene 1 copy” will be saved/)).toBeVisible();
});

test('an empty list offers to save the pending scene', async () => {
  await pressMenuItem('Scene 1', 'Delete');
  await pressMenuItem('Scene 2', 'Delete');

  await pressButton(/^Save “Scene 1 copy”/);

  expect(getRowLabels()).toEqual(['Scene 1 copy, Today']);
});
