import {createRollingWindow} from '../rollingWindow';
import {HOP_MS} from '../tracker/resampler';
import {BAND_COUNT} from '../tracker/spectra';
import {createPercussionMeter} from './percussionMeter';

// A register covers the bands from one edge up to the next: the sub-bass from
// 43 Hz, the bass from 130 Hz, the middle from 240 Hz and the treble from 2.2 kHz.
const REGISTER_EDGES = [0, 4, 9, 46, BAND_COUNT];
export const MIDDLE_REGISTER_INDEX = 2;
// Shorter than a beat, so that one kick drum shows before the next is due.
const FAST_WINDOW_MS = 280;
export const SLOW_WINDOW_MS = 1600;

function getPower(bands, {startBand, endBand}) {
  let power = 0;
  for (let band = startBand; band < endBand; band++) {
    power += bands[band] * bands[band];
  }
  return power;
}

/**
 * Measures each register's level in dB over a fast and a slow window, and the
 * level of the percussion.
 */
export function createRegisterLevels() {
  const registers = REGISTER_EDGES.slice(1).map((endBand, index) => ({
    startBand: REGISTER_EDGES[index],
    endBand,
    fastWindow: createRollingWindow(Math.round(FAST_WINDOW_MS / HOP_MS)),
    slowWindow: createRollingWindow(Math.round(SLOW_WINDOW_MS / HOP_MS)),
  }));
  const percussionMeter = createPercussionMeter();

  /** Call once per hop with the band magnitudes. */
  function addBands(bands) {
    const powers = registers.map(register => getPower(bands, register));
    registers.forEach(({fastWindow, slowWindow}, index) => {
      fastWindow.addValue(powers[index]);
      slowWindow.addValue(powers[index]);
    });
    const [, bass, middle, treble] = powers;
    percussionMeter.addPowers({bass, middle, treble});
  }

  const getLevelDb = powers => 10 * Math.log10(powers.getMean());

  const getLevels = () => ({
    fastDb: registers.map(({fastWindow}) => getLevelDb(fastWindow)),
    slowDb: registers.map(({slowWindow}) => getLevelDb(slowWindow)),
    percussionDb: percussionMeter.getPercussionDb(),
  });

  return {addBands, getLevels};
}
