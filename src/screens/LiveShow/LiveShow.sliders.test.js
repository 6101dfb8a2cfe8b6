import {screen} from '@testing-library/react-native';
import {createSavedScene} from '../../../dev/seeds/scenes';
import {renderLiveShow} from '../../../dev/testing/liveShow';
import {
  applyEvent,
  dragSlider,
  pressButton,
} from '../../../dev/testing/renderApp';
import SessionView from '../../components/feature/liveShow/SessionView';
import {createStartUrl} from '../../utils/deepLinks';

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
    const openLink = modeId =>
      applyEvent(() => deepLinks.openUrl(createStartUrl(modeId)));
    await pressButton('Adjust the show');
    await dragSlider('Intensity', [90, 95]);
    await openLink(SCENE.id);
    return {openLink};
  }

  test('leaves the value of the new mode', async () => {
    await switchModeDuringDrag();

    expect(screen.getByLabelText('Intensity')).toHaveAccessibilityValue({
      text: '33',
    });
  });

  test('saves the dragged value to its own mode', async () => {
    const {openLink} = await switchModeDuringDrag();

    await openLink('campfire');

    expect(screen.getByLabelText('Intensity')).toHaveAccessibilityValue({
      text: '95',
    });
  });
});
