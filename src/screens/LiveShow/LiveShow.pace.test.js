import {screen} from '@testing-library/react-native';
import {createLights} from '../../../dev/testing/engine/testEngine';
import {renderBeatSyncWithMusic} from '../../../dev/testing/liveShow';
import {
  advanceTime,
  pressButton,
  pressControl,
} from '../../../dev/testing/renderApp';

test('says when the lights are too slow for Double', async () => {
  const lights = createLights(2, {maxCommandsPerSecond: 1});
  await renderBeatSyncWithMusic({
    stored: {enabledLights: lights},
    fakes: {lights: {lights}},
  });
  await pressButton('Adjust the show');
  await advanceTime(1000);

  await pressControl('radio', 'Double');

  expect(screen.getByText("Your lights can't go any faster")).toBeVisible();
});
