import {recordChanges} from '../../../../dev/testing/engine/onBeatChange';
import {createBeatProgram} from '../../../../dev/testing/engine/programs';
import {createLights} from '../../../../dev/testing/engine/testEngine';
import {startTestPlayer} from '../../../../dev/testing/engine/testPlayer';
import {
  advanceTime,
  resetClockBeforeEach,
} from '../../../../dev/testing/engine/testSession';
import {listBrightnesses} from '../../../../dev/testing/engine/writeAnalysis';

resetClockBeforeEach();

const AUDIO_FRAME_MS = 25;

const startPlayer = options =>
  startTestPlayer({
    program: createBeatProgram({pattern: 'auto'}),
    audioState: 'noMusic',
    ...options,
  });

async function playLevel({host}, level, durationMs) {
  for (let timeMs = 0; timeMs < durationMs; timeMs += AUDIO_FRAME_MS) {
    host.handleLevel(level);
    await advanceTime(AUDIO_FRAME_MS);
  }
}

const playDetectedBeat = ({host}) =>
  host.handleBeat({timeMs: performance.now(), periodMs: null, section: 'calm'});

test('follows the level of sound that is not music', async () => {
  const context = await startPlayer();

  const brightnesses = [];
  for (const level of [0.4, 0.8, 0]) {
    await playLevel(context, level, 3000);
    brightnesses.push(context.lights.getState('light-0').brightness);
  }

  expect(brightnesses).toEqual([35, 51, 20]);
});

test('ignores the level in any other audioState', async () => {
  const context = await startPlayer({audioState: 'listening'});

  await playLevel(context, 1, 3000);

  expect(listBrightnesses(context.writes)).toEqual([]);
});

test.each([
  ['an instant light', createLights(1)],
  ['a slow light', createLights(1, {maxCommandsPerSecond: 1})],
  ['12 bridged lights', createLights(12, {bridgeId: 'hue'})],
])(
  'rises by under 10 points per write after a level step on %s',
  async (name, lights) => {
    const context = await startPlayer({lights});

    await playLevel(context, 0, 4000);
    await playLevel(context, 1, 4000);

    expect(context.rises).toEqual([]);
  },
);

test.each([0, 400])(
  'pulses at full depth for a detector beat without music, with fadeMs %i',
  async fadeMs => {
    const context = await startPlayer({lights: createLights(1, {fadeMs})});
    const changes = recordChanges(context.lights);

    playDetectedBeat(context);
    await advanceTime(450);

    expect(changes.map(change => change.brightnessDelta)).toEqual([80, -85]);
  },
);

test('pulses at a fifth of the depth for a detector beat in a calm section', async () => {
  const context = await startPlayer({audioState: 'listening'});

  playDetectedBeat(context);

  expect(listBrightnesses(context.writes)).toEqual([32]);
});
