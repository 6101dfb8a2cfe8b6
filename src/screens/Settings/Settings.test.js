import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {
  advanceTime,
  applyEvent,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';

test('counts the selected lights', async () => {
  await renderApp();

  await openTab('Settings');

  expect(screen.getByText('5 of 7 selected')).toBeVisible();
});

test('leaves the lights as they are with "Restore lights on exit" off', async () => {
  const {appLifecycle, lights} = await renderApp();
  await openTab('Settings');
  await pressControl('switch', 'Restore lights on exit');
  await openTab('Home');
  await pressButton('Beat Sync');
  await advanceTime(1000);

  await applyEvent(() => appLifecycle.setState('background'));

  expect(lights.getState('sofa').colorTemperatureMireds).toBeNull();
});

test.each([true, false])(
  'defaults "Reduce flashing" to a Reduce Motion of %s',
  async isEnabled => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(isEnabled);
    await renderApp();

    await openTab('Settings');

    expect(
      screen.getByRole('switch', {name: 'Reduce flashing', checked: isEnabled}),
    ).toBeVisible();
  },
);
