import {screen} from '@testing-library/react-native';
import {getAnimatedStyle} from 'react-native-reanimated';
import {BEAT_SYNC_MODE_ID} from '../../src/constants/modes';
import {openStartLink} from './deviceEvents';
import {getMusicSignal} from './engine/testEngine';
import {advanceTime, pressButton, renderApp} from './renderApp';

// Long enough for a session's first writes to become visible.
const SESSION_START_MS = 400;
const SAMPLE_INTERVAL_MS = 50;
// Long enough for the beat tracker to find the tempo of the demo track.
const TEMPO_LOCK_MS = 5000;

/** Renders the app with `renderApp`'s `options`, starts `modeId` and returns the fakes. */
export async function renderLiveShow(modeId, options) {
  const services = await renderApp(options);
  await openStartLink(services.deepLinks, modeId);
  await advanceTime(SESSION_START_MS);
  return services;
}

export async function renderMinimizedCampfire() {
  const services = await renderLiveShow('campfire');
  await pressButton('Minimise');
  return services;
}

export const showControls = () => pressButton('Show controls');

/** Plays the demo track at 120 BPM until the tempo is known. */
export async function playMusic({microphone}) {
  microphone.setSignal(getMusicSignal());
  await advanceTime(TEMPO_LOCK_MS);
}

export async function renderBeatSyncWithMusic(options) {
  const services = await renderLiveShow(BEAT_SYNC_MODE_ID, options);
  await playMusic(services);
  return services;
}

// Until an animation's first frame, Reanimated's Jest support reports the
// animation object instead of its `current` value.
function getCurrentStyle(element) {
  const entries = Object.entries(getAnimatedStyle(element));
  return Object.fromEntries(
    entries.map(([name, value]) => [name, value.current ?? value]),
  );
}

/** Advances `durationMs` and returns the animated style of `testID` at each step. */
export async function sampleAnimatedStyle(testID, durationMs) {
  const [element] = screen.getAllByTestId(testID, {
    includeHiddenElements: true,
  });
  const styles = [];
  for (let timeMs = 0; timeMs < durationMs; timeMs += SAMPLE_INTERVAL_MS) {
    await advanceTime(SAMPLE_INTERVAL_MS);
    styles.push(getCurrentStyle(element));
  }
  return styles;
}

/** Advances `durationMs` and returns the number of peaks in the beat indicator's scale. */
export async function countIndicatorPulses(durationMs) {
  const styles = await sampleAnimatedStyle('beat-indicator', durationMs);
  const scales = styles.map(style => style.transform[0].scale);
  return scales.filter(
    (scale, index) => scale > scales[index - 1] && scale >= scales[index + 1],
  ).length;
}
