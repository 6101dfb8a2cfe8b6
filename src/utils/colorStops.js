/**
 * A color stop is `{id, hex, hue, saturation, brightness}`. It keeps both forms
 * because conversion is lossy: a gray has no hue, and integer HSV would alter
 * a color that the user never edited.
 */
import {colord} from 'colord';
import {wrapHue} from './colorWheel';
import {createId} from './ids';
import {parsePalette} from './palette';

const NEW_STOP_COLOR = {saturation: 80, brightness: 100};

export const createColorStops = hexColors =>
  parsePalette(hexColors).map((color, index) => ({
    ...color,
    id: createId(),
    hex: hexColors[index],
  }));

/** Applies `changes` (any of `hue`, `saturation`, `brightness`) and updates `hex`. */
export function updateColorStop(stop, changes) {
  const nextStop = {...stop, ...changes};
  const {hue, saturation, brightness} = nextStop;
  const hex = colord({h: hue, s: saturation, v: brightness}).toHex();
  return {...nextStop, hex: hex.toUpperCase()};
}

/** Creates a stop in the middle of the widest hue arc that `stops` leave unused. */
export function createDistinctStop(stops) {
  const hues = stops
    .map(stop => stop.hue)
    .sort((first, second) => first - second);
  const arcs = hues.map(
    (hue, index) => (hues[index + 1] ?? hues[0] + 360) - hue,
  );
  const widestArc = Math.max(...arcs);
  const startHue = hues[arcs.indexOf(widestArc)];
  return updateColorStop(
    {id: createId()},
    {...NEW_STOP_COLOR, hue: wrapHue(startHue + widestArc / 2)},
  );
}

/**
 * Returns the stops' hex colors for a palette preview, in which light `i` shows
 * color `i % stops.length`. If no color light would show the stop at
 * `selectedIndex`, the colors are rotated so that the first one does.
 */
export function listPreviewColors(stops, selectedIndex, lights) {
  const visibleIndexes = lights.flatMap((light, index) =>
    light.supportsColor && light.reachable ? [index % stops.length] : [],
  );
  const rotation = visibleIndexes.includes(selectedIndex)
    ? 0
    : stops.length + selectedIndex - (visibleIndexes[0] ?? 0);
  return stops.map(
    (_stop, index) => stops[(index + rotation) % stops.length].hex,
  );
}
