import {Platform} from 'react-native';
import {
  pressButton,
  queryButton,
  renderApp,
} from '../../../dev/testing/renderApp';
import {HOME_PLATFORM_TEXT} from '../../constants/homePlatform';

function renderEmptyHome(os) {
  jest.replaceProperty(Platform, 'OS', os);
  return renderApp({fakes: {lights: {lights: []}}});
}

test('has no consent button for an empty home on iOS', async () => {
  await renderEmptyHome('ios');

  expect(queryButton(HOME_PLATFORM_TEXT.deniedButtonLabel)).toBeNull();
});

test('reopens the consent screen from an empty home on Android', async () => {
  const {lights} = await renderEmptyHome('android');
  jest.spyOn(lights, 'openAccessSettings');

  await pressButton(HOME_PLATFORM_TEXT.deniedButtonLabel);

  expect(lights.openAccessSettings).toHaveBeenCalled();
});
