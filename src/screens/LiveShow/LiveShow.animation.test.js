import {screen} from '@testing-library/react-native';
import {colord} from 'colord';
import {Profiler} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Provider} from 'react-redux';
import {createNumberedLights} from '../../../dev/seeds/lights';
import {recordWrites} from '../../../dev/testing/engine/testEngine';
import {
  countIndicatorPulses,
  playMusic,
  renderBeatSyncWithMusic,
  renderLiveShow,
  sampleAnimatedStyle,
} from '../../../dev/testing/liveShow';
import {
  advanceTime,
  applyEvent,
  pressButton,
  pressControl,
} from '../../../dev/testing/renderApp';
import LiveShowScreen from './LiveShow.screen';

const countAnimatedNodes = () =>
  screen
    .UNSAFE_getByType(LiveShowScreen)
    .findAll(
      node => typeof node.type === 'string' && node.props.jestAnimatedStyle,
    ).length;

async function measureOpacityRange(testID, durationMs) {
  const styles = await sampleAnimatedStyle(testID, durationMs);
  const opacities = styles.map(style => style.opacity);
  return Math.max(...opacities) - Math.min(...opacities);
}

test.each(['beat-sync', 'campfire', 'fireworks', 'neon-city'])(
  'causes no render, action or storage write in the steady state of %s',
  async modeId => {
    const onRender = jest.fn();
    const onAction = jest.fn();
    const services = await renderLiveShow(modeId, {
      stored: {isUnlocked: true},
      wrapper: ({children}) => (
        <Profiler id="app" onRender={onRender}>
          {children}
        </Profiler>
      ),
    });
    await playMusic(services);
    expect(onRender).toHaveBeenCalled();
    onRender.mockClear();
    screen.UNSAFE_getByType(Provider).props.store.subscribe(onAction);
    const storageWriteCount = services.storage.getWriteCount();
    const lightWrites = recordWrites(services.lights);

    await advanceTime(5000);

    expect(lightWrites.length).toBeGreaterThan(10);
    expect(onRender).not.toHaveBeenCalled();
    expect(onAction).not.toHaveBeenCalled();
    expect(services.storage.getWriteCount()).toBe(storageWriteCount);
  },
);

test.each(['beat-sync', 'storm', 'fireworks', 'aurora'])(
  'mounts at most 36 animated nodes for %s with 50 lights',
  async modeId => {
    const lights = createNumberedLights(50);

    await renderLiveShow(modeId, {
      stored: {isUnlocked: true, enabledLights: lights},
      fakes: {lights: {lights}},
    });

    expect(countAnimatedNodes()).toBeGreaterThan(0);
    expect(countAnimatedNodes()).toBeLessThanOrEqual(36);
  },
);

test('mounts no animated node while the screen is dark', async () => {
  await renderLiveShow('campfire');

  await pressControl('switch', 'Keep Screen Dark');

  expect(countAnimatedNodes()).toBe(0);
});

test('shows the color of a steady light when reopened', async () => {
  const {audioSession, lights} = await renderLiveShow('movie-night');
  await applyEvent(() => audioSession.setInterrupted(true));
  await pressButton('Minimise');

  await pressButton('Open Movie Night');

  const [{backgroundColor}] = await sampleAnimatedStyle('bulb-color', 50);
  expect(colord(backgroundColor).hue()).toBeCloseTo(
    lights.getState('sofa').hue,
    -0.5,
  );
});

test.each(['bulb-color', 'background-color'])(
  'varies %s with the pulsing lights',
  async testID => {
    await renderBeatSyncWithMusic();

    expect(await measureOpacityRange(testID, 4000)).toBeGreaterThan(0.1);
  },
);

test.each(['storm', 'campfire'])(
  'brightens the artwork of %s on a scene event',
  async modeId => {
    await renderLiveShow(modeId, {stored: {isUnlocked: true}});

    expect(
      await measureOpacityRange('artwork-event-layer', 2000),
    ).toBeGreaterThan(0.2);
  },
);

test('moves the bar indicator through four positions', async () => {
  await renderBeatSyncWithMusic();
  await advanceTime(15000);

  const styles = await sampleAnimatedStyle('bar-position', 2000);

  const offsets = styles.map(style => style.transform[0].translateX);
  expect(new Set(offsets).size).toBe(4);
});

test('pulses the beat indicator on a scene event', async () => {
  await renderLiveShow('campfire');

  expect(await countIndicatorPulses(2000)).toBeGreaterThanOrEqual(1);
});

test('swells at most once every 3 s with Reduce flashing', async () => {
  await renderBeatSyncWithMusic({stored: {settings: {reduceFlashing: true}}});

  expect([1, 2]).toContain(await countIndicatorPulses(6000));
});

test('does not scale the beat indicator with Reduce Motion', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  await renderBeatSyncWithMusic({stored: {settings: {reduceFlashing: false}}});

  expect(await countIndicatorPulses(2000)).toBe(0);
});
