import {createRollingWindow} from '../rollingWindow';
import {HOP_MS} from '../tracker/resampler';

const WINDOW_HOP_COUNT = Math.round(4000 / HOP_MS);
// The length of the spectrum's window.
const RISE_HOP_COUNT = 2;

/**
 * Measures how percussive the sound is. A drum raises the bass and the treble in
 * the same hop, and a note does not. A phone's microphone hears both registers.
 */
export function createPercussionMeter() {
  const riseWindow = createRollingWindow(WINDOW_HOP_COUNT);
  const middleWindow = createRollingWindow(WINDOW_HOP_COUNT);
  // The newest hop comes first.
  const history = [];

  /** Call once per hop with the power of each register. */
  function addPowers(powers) {
    history.unshift(powers);
    history.splice(RISE_HOP_COUNT + 1);
    const getRise = name => Math.max(0, powers[name] - history.at(-1)[name]);
    riseWindow.addValue(Math.sqrt(getRise('bass') * getRise('treble')));
    middleWindow.addValue(powers.middle);
  }

  /** Returns the mean simultaneous rise, in dB over the middle register's power. */
  const getPercussionDb = () =>
    10 * Math.log10(riseWindow.getMean() / middleWindow.getMean());

  return {addPowers, getPercussionDb};
}
