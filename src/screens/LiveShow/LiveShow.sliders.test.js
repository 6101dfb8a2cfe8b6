import {screen} from '@testing-library/react-native';
import {createSavedScene} from '../../../dev/seeds/scenes';
import {openStartLink} from '../../../dev/testing/deviceEvents';
import {renderLiveShow} from '../../../dev/testing/liveShow';
import {dragSlider, pressButton} from '../../../dev/testing/renderApp';
import SessionView from '../../components/feature/liveShow/SessionView';

const SCENE = createSavedScene({intensity: 33});

test.each(['Intensity', 'Speed'])(
  'does not render SessionView during a drag of %s',
  async label => {
    await renderLiveShow('campfire');
    await pressButton('Adjust the show');
    const {props} = screen.UNSAFE_getByType(SessionView);

    await dragSlider(label, [1, 2]);

    expect(screen.UNSAFE_getByType(SessionView).props).toBe(props);
  },
);

describe('a deep link during a drag', () => {
  async function switchModeDuringDrag() {
    const {deepLinks} = await renderLiveShow('campfire', {
      stored: {scenes: [SCENE]},
    });
    await pressButton('Adjust the show');
    await dragSlider('Intensity', [90, 95]);
    await openStartLink(deepLinks, SCENE.id);
    return {deepLinks};
  }

  test('leaves the value of the new mode', async () => {
    await switchModeDuringDrag();

    expect(screen.getByLabelText('Intensity')).toHaveAccessibilityValue({
      text: '33',
    });
  });

  test('saves the dragged value to its own mode', async () => {
    const {deepLinks} = await switchModeDuringDrag();

    await openStartLink(deepLinks, 'campfire');

    expect(screen.getByLabelText('Intensity')).toHaveAccessibilityValue({
      text: '95',
    });
  });
});
