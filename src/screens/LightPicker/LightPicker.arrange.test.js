import {screen} from '@testing-library/react-native';
import {
  getMusicSignal,
  recordRises,
} from '../../../dev/testing/engine/testEngine';
import {
  advanceTime,
  performAccessibilityAction,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../../dev/testing/renderApp';

async function openLightPicker() {
  const services = await renderApp();
  await pressButton('5 lights');
  return services;
}

const getTile = name =>
  screen.getByRole('button', {name: new RegExp(`^${name}, .* from the left`)});

const listTileNames = () =>
  screen
    .getAllByRole('button', {name: /from the left$/})
    .map(tile => tile.props['aria-label'].split(',')[0]);

describe('the order', () => {
  test.each([
    ['moveLeft', ['Shelf', 'Sofa', 'Ceiling', 'TV', 'Corner']],
    ['moveRight', ['Sofa', 'Ceiling', 'Shelf', 'TV', 'Corner']],
  ])(
    'keeps a %s action across a relaunch',
    async (actionName, expectedNames) => {
      const services = await openLightPicker();
      await performAccessibilityAction(getTile('Shelf'), actionName);
      await advanceTime(600);

      await relaunchApp(services);
      await pressButton('5 lights');

      expect(listTileNames()).toEqual(expectedNames);
    },
  );

  test('sets the sequence of a chase', async () => {
    const {lights, microphone} = await renderApp({
      stored: {modeSettings: {byModeId: {'beat-sync': {pattern: 'chase'}}}},
    });
    await pressButton('5 lights');
    await pressControl('checkbox', /^TV/);
    await pressControl('checkbox', /^Corner/);
    await performAccessibilityAction(getTile('Shelf'), 'moveRight');
    await pressButton('Use 3 lights');
    microphone.setSignal(getMusicSignal());
    await pressButton('Beat Sync');
    await advanceTime(5000);
    const rises = recordRises(lights, 25);

    await advanceTime(3500);

    expect(rises.map(rise => rise.lightId).join()).toContain(
      'sofa,ceiling,shelf',
    );
  });

  test('ignores moveLeft for the first light', async () => {
    await openLightPicker();

    await performAccessibilityAction(getTile('Sofa'), 'moveLeft');

    expect(listTileNames()[0]).toBe('Sofa');
  });

  test('keeps the index of a light that is not selected', async () => {
    await openLightPicker();
    await pressControl('checkbox', /^Shelf/);

    await performAccessibilityAction(getTile('Sofa'), 'moveRight');
    await pressControl('checkbox', /^Shelf/);

    expect(listTileNames()).toEqual([
      'Ceiling',
      'Shelf',
      'Sofa',
      'TV',
      'Corner',
    ]);
  });
});

describe('a blink', () => {
  test.each([
    ['a row', () => pressButton('Blink Sofa')],
    ['a tile', () => performAccessibilityAction(getTile('Sofa'), 'activate')],
  ])('starts from %s', async (_title, startBlink) => {
    await openLightPicker();

    await startBlink();
    await advanceTime(300);

    expect(screen.getByText('Blinking now')).toBeOnTheScreen();
  });

  test('ends after its duration', async () => {
    await openLightPicker();
    await pressButton('Blink Sofa');

    await advanceTime(5000);

    expect(screen.queryByText('Blinking now')).toBeNull();
  });

  describe('of a light that times out', () => {
    async function blinkUnresponsiveLight() {
      const {lights} = await openLightPicker();
      const readSpy = jest
        .spyOn(lights, 'read')
        .mockRejectedValue({code: 'timeout'});
      await pressButton('Blink Sofa');
      await advanceTime(2000);
      readSpy.mockRestore();
    }

    const getSofaRow = () => screen.getByRole('checkbox', {name: /^Sofa/});

    test('reports the failure', async () => {
      await blinkUnresponsiveLight();

      expect(screen.getByText(/^Sofa isn't responding/)).toBeOnTheScreen();
    });

    test('marks its row as not responding', async () => {
      await blinkUnresponsiveLight();

      expect(getSofaRow()).toHaveAccessibleName(/Not responding$/);
    });

    test('marks its row as connected once a later blink succeeds', async () => {
      await blinkUnresponsiveLight();

      await pressButton('Blink Sofa');
      await advanceTime(5000);

      expect(getSofaRow()).toHaveAccessibleName(/Connected$/);
    });
  });
});
