import {screen} from '@testing-library/react-native';
import {
  getRowLabels,
  openNewScene,
  pressMenuItem,
} from '../../../dev/testing/myScenes';
import {
  advanceTime,
  applyEvent,
  getButton,
  openTab,
  pressButton,
  pressControl,
  relaunchApp,
  typeText,
} from '../../../dev/testing/renderApp';
import {readStoredScene} from '../../../dev/testing/storedState';
import {BUY_LABEL} from '../../../dev/testing/unlock';

const NEW_ROW_LABEL = 'Evening Tide, Today';

async function saveThirdScene(outcome) {
  const services = await openNewScene(2, {fakes: {billing: {outcome}}});
  await pressButton('Save');
  return services;
}

async function requestApproval() {
  const services = await saveThirdScene('pend');
  await pressButton(BUY_LABEL);
  await pressButton('Close');
  return services;
}

test('a purchase saves the scene', async () => {
  await saveThirdScene('succeed');

  await pressButton(BUY_LABEL);
  await advanceTime();

  expect(getRowLabels()).toContain(NEW_ROW_LABEL);
});

describe('a purchase that awaits approval', () => {
  test('is named in My Scenes', async () => {
    await requestApproval();

    await pressButton('Back');

    expect(
      screen.getByText('“Evening Tide” will be saved with the unlock'),
    ).toBeVisible();
  });

  test('saves the scene after the editor is closed', async () => {
    const {billing} = await requestApproval();
    await pressButton('Back');

    await applyEvent(billing.approvePendingPurchase);

    expect(getRowLabels()).toContain(NEW_ROW_LABEL);
  });

  test('saves the scene after a restart', async () => {
    const {billing} = await relaunchApp(await requestApproval());
    await openTab('My Scenes');

    await applyEvent(billing.approvePendingPurchase);

    expect(getRowLabels()).toContain(NEW_ROW_LABEL);
  });

  test('keeps the scene when another is saved after a restart', async () => {
    const {billing} = await relaunchApp(await requestApproval());
    await openTab('My Scenes');
    await pressMenuItem('Scene 1', 'Duplicate');
    await pressButton('Close');

    await applyEvent(billing.approvePendingPurchase);

    expect(getRowLabels()).toContain(NEW_ROW_LABEL);
  });

  test('is not needed to save the scene after a deletion', async () => {
    await requestApproval();
    await pressButton('Back');
    await pressMenuItem('Scene 2', 'Delete');

    await pressButton(/^Save “Evening Tide”/);

    expect(getRowLabels()).toEqual([NEW_ROW_LABEL, 'Scene 1, Today']);
  });

  test('keeps the edits that were made in the meantime', async () => {
    const {billing} = await requestApproval();
    await typeText('Scene name', 'Later Name');
    await applyEvent(billing.approvePendingPurchase);

    await pressButton('Save');

    expect(getRowLabels()).toEqual([
      'Later Name, Today',
      'Scene 1, Today',
      'Scene 2, Yesterday',
    ]);
  });
});

describe('after Unlock is closed with no purchase', () => {
  async function declineUnlock() {
    const services = await saveThirdScene('succeed');
    await pressButton('Close');
    return services;
  }

  test('the scene can replace a saved one', async () => {
    await declineUnlock();

    await pressButton('Replace a saved scene');
    await pressControl('radio', 'Scene 2');
    await pressButton('Replace');

    expect(getRowLabels()).toEqual([NEW_ROW_LABEL, 'Scene 1, Today']);
  });

  test('Replace needs a chosen scene', async () => {
    await declineUnlock();

    await pressButton('Replace a saved scene');

    expect(getButton('Replace')).toBeDisabled();
  });

  test('the name is still validated', async () => {
    await declineUnlock();
    await typeText('Scene name', '');

    await pressButton('Replace a saved scene');

    expect(screen.getByText('Give your scene a name')).toBeVisible();
  });

  test('a purchase for single colors opens their sheet', async () => {
    await declineUnlock();
    await pressButton('Change colours, locked');

    await pressButton(BUY_LABEL);
    await advanceTime();

    expect(screen.getByText('3 of 6 colours')).toBeOnTheScreen();
  });

  test('a discarded scene is not saved by a later purchase', async () => {
    const {billing, storage} = await declineUnlock();
    await pressButton('Back');
    await pressButton('Discard');

    await applyEvent(billing.approvePendingPurchase);

    expect(await readStoredScene(storage, 'Evening Tide')).toBeUndefined();
  });
});
