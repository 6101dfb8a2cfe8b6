import {listDifferences} from '../../../../dev/testing/sceneRecording';
import {createNoiseSource} from '../noiseSource';
import {
  FIRST_EVENT_MS,
  listRecentEvents,
  listScheduledEvents,
} from './eventSchedule';

const schedule = {intervalMs: 1000, jitter: 0.7};
const context = {
  noise: createNoiseSource(1),
  timeMs: 200000,
  speed: 1,
  triggeredEvents: [],
};

test('lists each event once across consecutive intervals', () => {
  const events = [];
  for (let fromMs = 0; fromMs < context.timeMs; fromMs += 100) {
    events.push(
      ...listScheduledEvents(context, schedule, fromMs, fromMs + 100),
    );
  }

  expect(events).toEqual(listScheduledEvents(context, schedule, 0));
  expect(events.length).toBeGreaterThanOrEqual(199);
});

test('keeps events at least (1 - jitter) * intervalMs apart', () => {
  const timesMs = listScheduledEvents(context, schedule, 0).map(
    event => event.timeMs,
  );

  expect(Math.min(...listDifferences(timesMs))).toBeGreaterThanOrEqual(300);
});

test('reports the age of an event in real time', () => {
  const slowContext = {...context, timeMs: FIRST_EVENT_MS + 100, speed: 0.25};

  expect(listRecentEvents(slowContext, schedule, 500)).toMatchObject([
    {index: 0, ageMs: 400},
  ]);
});
