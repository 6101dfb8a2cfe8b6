import {getMean} from '../../../src/utils/statistics';

const SAMPLE_INTERVAL_MS = 20;
// A fade of 400 ms, after the longest attack or wait for a queue slot.
const EVENT_WINDOW_MS = 700;

function getMaxChange(samples, eventAt) {
  const {brightnesses: initialValues} = samples.findLast(
    ({timeMs}) => timeMs < eventAt - SAMPLE_INTERVAL_MS,
  );
  const changes = samples
    .filter(
      ({timeMs}) => timeMs >= eventAt && timeMs < eventAt + EVENT_WINDOW_MS,
    )
    .flatMap(({brightnesses}) =>
      brightnesses.map((value, index) =>
        Math.abs(value - initialValues[index]),
      ),
    );
  return Math.max(...changes);
}

/**
 * Advances by `durationMs`, and returns the mean depth of the `beat` events of
 * `eventType`: the largest visible change of any light, in brightness points.
 * @param {(durationMs: number) => Promise} options.advanceTime
 */
export async function measureEventDepth(
  {engine, lights},
  {eventType, durationMs, advanceTime},
) {
  const lightIds = lights.getLights().map(light => light.id);
  const fromMs = performance.now() + EVENT_WINDOW_MS;
  const toMs = fromMs + durationMs;
  const eventTimesMs = [];
  engine.addListener('beat', ({type}) => {
    const now = performance.now();
    if (type === eventType && now >= fromMs && now < toMs) {
      eventTimesMs.push(now);
    }
  });
  const samples = [];
  while (performance.now() < toMs + EVENT_WINDOW_MS) {
    samples.push({
      timeMs: performance.now(),
      brightnesses: lightIds.map(id => lights.sampleState(id).brightness),
    });
    await advanceTime(SAMPLE_INTERVAL_MS);
  }
  return getMean(eventTimesMs.map(eventAt => getMaxChange(samples, eventAt)));
}
