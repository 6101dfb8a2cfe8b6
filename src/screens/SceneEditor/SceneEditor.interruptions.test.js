import {fireEvent, screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {emitKeyboardEvent} from '../../../dev/testing/keyboard';
import {openNewScene} from '../../../dev/testing/myScenes';
import {
  advanceTime,
  applyEvent,
  pressButton,
  queryButton,
  typeText,
} from '../../../dev/testing/renderApp';
import {BUY_LABEL} from '../../../dev/testing/unlock';
import {SIZES} from '../../constants/theme';
import {createStartUrl} from '../../utils/deepLinks';

const COLOR_SHEET_TEXT = '3 of 6 colours';

test('scrolls the name below the header when the keyboard opens', async () => {
  await openNewScene();
  fireEvent(screen.getByLabelText('Scene name'), 'layout', {
    nativeEvent: {layout: {y: 220}},
  });

  await emitKeyboardEvent('keyboardDidShow');
  await emitKeyboardEvent('keyboardDidHide');

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    y: 220 - SIZES.header,
    animated: false,
  });
});

test('returns to unsaved edits when a linked session ends in the background', async () => {
  const {appLifecycle, deepLinks} = await openNewScene();
  await typeText('Scene name', 'Date Night');
  await applyEvent(() => deepLinks.openUrl(createStartUrl('campfire')));

  await applyEvent(() => appLifecycle.setState('background'));
  await advanceTime(3000);
  await applyEvent(() => appLifecycle.setState('active'));

  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.getByLabelText('Scene name')).toHaveDisplayValue('Date Night');
});

test('Try ends when no snapshot can be stored', async () => {
  const {storage} = await openNewScene();
  storage.setFaults({isWriteFailing: true});

  await pressButton('Try');

  expect(queryButton('Stop')).toBeNull();
});

describe('a purchase for single colors during a trial', () => {
  beforeEach(async () => {
    await openNewScene();
    await pressButton('Change colours, locked');
    await pressButton('Try Storm for 30 seconds');
    await pressButton(BUY_LABEL);
    await advanceTime(1000);
  });

  test('opens no sheet over Live Show', () => {
    expect(screen.queryByText(COLOR_SHEET_TEXT)).toBeNull();
  });

  test('opens the sheet once Live Show closes', async () => {
    await pressButton('Stop');
    await advanceTime(1000);
    await advanceTime();

    expect(screen.getByText(COLOR_SHEET_TEXT)).toBeOnTheScreen();
  });
});
