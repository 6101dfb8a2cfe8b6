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
import {getMaxCountPerSecond} from '../../../../dev/testing/engine/writeAnalysis';
import {groupValues} from '../../../utils/maps';

resetClockBeforeEach();

describe('acceptance check 2: 5 s of music', () => {
  async function recordMusic() {
    const {engine, lights} = await startBeatSession({visibleLatencyMs: 150});
    await advanceTime(250);
    const records = {
      beatTimesMs: recordBeatTimes(engine),
      writes: recordWrites(lights),
      rises: recordRises(lights),
    };
    await advanceTime(5000);
    return records;
  }

  const groupByLight = records =>
    groupValues(records, record => record.lightId);

  test('flashes the beat indicator on every beat', async () => {
    const {beatTimesMs} = await recordMusic();

    expect(beatTimesMs).toHaveLength(10);
  });

  test('pulses both lights on every beat', async () => {
    const {rises} = await recordMusic();

    expect(groupByLight(rises).map(group => group.length)).toEqual([10, 10]);
  });

  test('writes to a light at most 10 times a second', async () => {
    const {writes} = await recordMusic();

    const counts = groupByLight(writes).map(getMaxCountPerSecond);
    expect(Math.max(...counts)).toBeLessThanOrEqual(10);
  });
});

test('reports the tempo of steady music', async () => {
  const {engine} = await startBeatSession();

  expect(Math.abs(engine.getTempoBpm() - 120)).toBeLessThanOrEqual(1);
});

test('reports tracking while steady music plays', async () => {
  const {engine} = await startBeatSession();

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
