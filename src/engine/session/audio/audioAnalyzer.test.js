import {createSpeech} from '../../../../dev/testing/beat/speech';
import {
  getMusicSignal,
  recordBeatTimes,
  recordEvents,
  recordRises,
  recordWrites,
} from '../../../../dev/testing/engine/testEngine';
import {
  advanceTime,
  resetClockBeforeEach,
  startBeatSession,
} from '../../../../dev/testing/engine/testSession';
import {
  getMaxCountPerSecond,
  selectLight,
} from '../../../../dev/testing/engine/writeAnalysis';

resetClockBeforeEach();

test('acceptance check 2: music pulses two lights with the beat indicator, within 10 writes a second', async () => {
  const {engine, lights} = await startBeatSession({visibleLatencyMs: 150});
  await advanceTime(250);
  const beatTimesMs = recordBeatTimes(engine);
  const writes = recordWrites(lights);
  const rises = recordRises(lights);

  await advanceTime(5000);

  expect(beatTimesMs).toHaveLength(10);
  for (const {id} of lights.getLights()) {
    expect(selectLight(rises, id)).toHaveLength(10);
    expect(getMaxCountPerSecond(selectLight(writes, id))).toBeLessThanOrEqual(
      10,
    );
  }
});

test('reports the tempo of steady music', async () => {
  const {engine} = await startBeatSession();

  expect(Math.abs(engine.getTempoBpm() - 120)).toBeLessThanOrEqual(1);
  expect(engine.getStatus().audioState).toBe('tracking');
});

test('emits no status while steady music plays', async () => {
  const {engine} = await startBeatSession();
  const statuses = recordEvents(engine, 'status');

  await advanceTime(5000);

  expect(statuses).toEqual([]);
});

test('reports silence 5 s after the music stops', async () => {
  const {engine, microphone} = await startBeatSession();

  microphone.setSignal({samples: new Float32Array(0), sampleRate: 44100});
  await advanceTime(4000);
  expect(engine.getStatus().audioState).toBe('listening');
  await advanceTime(1200);

  expect(engine.getStatus().audioState).toBe('silent');
});

test('reports noMusic when speech follows the music', async () => {
  const {engine, microphone} = await startBeatSession();

  microphone.setSignal(createSpeech(12));
  await advanceTime(10000);

  expect(engine.getStatus().audioState).toBe('noMusic');
});

test('tracks music that follows speech', async () => {
  const {engine, microphone} = await startBeatSession();
  microphone.setSignal(createSpeech(10));
  await advanceTime(10000);

  microphone.setSignal(getMusicSignal());
  await advanceTime(6000);

  expect(engine.getStatus().audioState).toBe('tracking');
});
