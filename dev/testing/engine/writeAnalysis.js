// Measures recorded writes. It shares no code with the engine's own limiters.
import {colord} from 'colord';

const WINDOW_MS = 1000;
const FLASH_AMPLITUDE = 0.1;

export const selectLight = (records, lightId) =>
  records.filter(record => record.lightId === lightId);

export const listBrightnesses = writes =>
  writes.flatMap(write => write.attributes.brightness ?? []);

export const listTimesMs = records => records.map(record => record.timeMs);

export const listIntervalsMs = records =>
  records
    .slice(1)
    .map((record, index) => record.timeMs - records[index].timeMs);

/** Returns the distance in ms from `timeMs` to the nearest record. */
export const getNearestOffsetMs = (records, timeMs) =>
  Math.min(...records.map(record => Math.abs(record.timeMs - timeMs)));

/** Returns the largest distance in ms from one of `timesMs` to a record. */
export const getMaxOffsetMs = (records, timesMs) =>
  Math.max(...timesMs.map(timeMs => getNearestOffsetMs(records, timeMs)));

/** Returns the records in the 1 s window that starts at `records[startIndex]`. */
function sliceWindow(records, startIndex) {
  let endIndex = startIndex;
  while (records[endIndex]?.timeMs < records[startIndex].timeMs + WINDOW_MS) {
    endIndex += 1;
  }
  return records.slice(startIndex, endIndex);
}

export const getMaxCountPerSecond = records =>
  Math.max(0, ...records.map((_, index) => sliceWindow(records, index).length));

/** Returns one record for each written attribute, as a bridge counts them. */
export const splitAttributeWrites = writes =>
  writes.flatMap(write => Object.keys(write.attributes).map(() => write));

function countFlashes(values) {
  let flashCount = 0;
  let trough = values[0];
  let peak = null;
  for (const value of values) {
    if (peak === null) {
      trough = Math.min(trough, value);
      peak = value - trough >= FLASH_AMPLITUDE ? value : null;
    } else if (peak - value >= FLASH_AMPLITUDE) {
      flashCount += 1;
      trough = value;
      peak = null;
    } else {
      peak = Math.max(peak, value);
    }
  }
  return flashCount;
}

// samples[0] is the value before the first write. A dip counts as a flash too.
function getMaxSeriesFlashCount(samples) {
  let maxCount = 0;
  for (let index = 1; index < samples.length; index += 1) {
    const values = [samples[index - 1], ...sliceWindow(samples, index)].map(
      sample => sample.value,
    );
    maxCount = Math.max(
      maxCount,
      countFlashes(values),
      countFlashes(values.map(value => -value)),
    );
  }
  return maxCount;
}

function measureState({on, brightness, hue, saturation}) {
  const level = on ? brightness / 100 : 0;
  const {r, g, b} = colord({
    h: hue ?? 0,
    s: hue === null ? 0 : (saturation ?? 0),
    v: 100,
  }).rgba;
  const [red, green, blue] = [r, g, b].map(channel =>
    channel <= 10.31 ? channel / 3294.6 : ((channel + 14.025) / 269.025) ** 2.4,
  );
  return {
    brightness: level,
    luminance: level * (0.2126 * red + 0.7152 * green + 0.0722 * blue),
    red: Number(on && red >= 4 * (green + blue)),
  };
}

/**
 * Returns the most flashes in any second: of a light's brightness, luminance or
 * saturated red, or of the lights' mean brightness or luminance.
 * @param {object[]} lights Results of `createLight`, with their initial state.
 */
export function getMaxFlashCount(writes, lights) {
  const states = new Map(lights.map(light => [light.id, light.state]));
  const measures = new Map(
    lights.map(light => [light.id, measureState(light.state)]),
  );
  const series = {};

  function addSample(name, timeMs, value) {
    series[name] ??= [];
    series[name].push({timeMs, value});
  }

  function sampleLight(lightId, timeMs) {
    for (const [name, value] of Object.entries(measures.get(lightId))) {
      addSample(`${lightId} ${name}`, timeMs, value);
    }
    for (const name of ['brightness', 'luminance']) {
      const sum = [...measures.values()].reduce(
        (total, measure) => total + measure[name],
        0,
      );
      addSample(`mean ${name}`, timeMs, sum / lights.length);
    }
  }

  lights.forEach(light => sampleLight(light.id, -Infinity));
  for (const {lightId, timeMs, attributes} of writes) {
    states.set(lightId, {...states.get(lightId), ...attributes});
    measures.set(lightId, measureState(states.get(lightId)));
    sampleLight(lightId, timeMs);
  }
  return Math.max(...Object.values(series).map(getMaxSeriesFlashCount));
}
