import {fireEvent, screen} from '@testing-library/react-native';
import {
  applyEvent,
  pressButton,
  pressControl,
  queryButton,
  renderApp,
} from '../../../../../dev/testing/renderApp';

const ROW_NAME = 'Sleep Timer for this scene';

async function saveCampfireTimer() {
  await renderApp();
  await pressButton('Campfire');
  await pressButton(ROW_NAME);
  await pressControl('radio', '15 minutes');
  await pressButton('Save timer');
}

test('starts the saved timer with its scene', async () => {
  await saveCampfireTimer();

  await pressButton('Start');

  expect(queryButton('Show controls')).toHaveTextContent(/Off in 15:00/);
});

test('starts no timer with another mode', async () => {
  await saveCampfireTimer();
  await pressButton('Back');

  await pressButton('Beat Sync');

  expect(queryButton('Sleep Timer')).toHaveAccessibilityValue({text: 'Off'});
});

test('removes the saved timer', async () => {
  await saveCampfireTimer();

  await pressButton(ROW_NAME);
  await pressButton('Remove');

  expect(queryButton(ROW_NAME)).toHaveAccessibilityValue({text: 'Off'});
});

test.each([
  ['Campfire', 'Off in 30:00'],
  ['Movie Night', 'Off'],
])('during Campfire, saving the timer of %s shows "%s"', async (name, text) => {
  await renderApp();
  await pressButton('Campfire');
  await pressButton('Start');
  await pressButton('Minimise');
  const [sceneTile] = screen.getAllByRole('button', {name});
  await applyEvent(() => fireEvent.press(sceneTile));

  await pressButton(ROW_NAME);
  await pressButton('Save timer');
  await pressButton('Back');

  expect(queryButton('Sleep Timer')).toHaveAccessibilityValue({text});
});
