/**
 * Color wheel geometry. Hue runs clockwise from red on the right; saturation
 * runs from 0 at the center to 100 at `wheel.radius`. A `wheel` is
 * `{center, radius}`, where `center` is both its x and y coordinate.
 */
const RADIANS_PER_DEGREE = Math.PI / 180;
const MAX_SATURATION = 100;
const HIT_RADIUS = 30;

/** Rounds `hue` to an integer from 0 to 359. */
export function wrapHue(hue) {
  return (Math.round(hue) + 360) % 360;
}

export function getWheelPoint(wheel, {hue, saturation}) {
  'worklet';
  const distance = (wheel.radius * saturation) / MAX_SATURATION;
  return {
    x: wheel.center + distance * Math.cos(hue * RADIANS_PER_DEGREE),
    y: wheel.center + distance * Math.sin(hue * RADIANS_PER_DEGREE),
  };
}

/** Returns `{hue, saturation}` at `point`, or at the nearest point of the wheel. */
export function getWheelColor(wheel, point) {
  'worklet';
  const x = point.x - wheel.center;
  const y = point.y - wheel.center;
  const relativeDistance = Math.min(1, Math.hypot(x, y) / wheel.radius);
  return {
    hue: (Math.atan2(y, x) / RADIANS_PER_DEGREE + 360) % 360,
    saturation: relativeDistance * MAX_SATURATION,
  };
}

/** Returns whether `point` is on the disc, which touches the edges of its square. */
export function isPointOnWheel(wheel, {x, y}) {
  'worklet';
  return Math.hypot(x - wheel.center, y - wheel.center) <= wheel.center;
}

/** Returns the nearest stop within HIT_RADIUS of `point`, or null. The first wins a tie. */
export function findStopAtPoint(wheel, stops, point) {
  'worklet';
  let nearestStop = null;
  let nearestDistance = HIT_RADIUS;
  for (const stop of stops) {
    const {x, y} = getWheelPoint(wheel, stop);
    const distance = Math.hypot(x - point.x, y - point.y);
    if (distance < nearestDistance) {
      nearestStop = stop;
      nearestDistance = distance;
    }
  }
  return nearestStop;
}
