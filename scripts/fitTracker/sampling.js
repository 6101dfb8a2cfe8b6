import Alea from 'alea';
import {getLogUniform, getUniform} from '../generateSounds/dsp/randomSignals';

/** Returns seeded draws from the distributions that the fit needs. */
export function createSampler(...seeds) {
  const random = new Alea(...seeds);
  const drawIndex = count => Math.floor(random() * count);
  return {
    drawIndex,
    drawItem: items => items[drawIndex(items.length)],
    drawBoolean: probability => random() < probability,
    drawUniform: (min, max) => getUniform({random}, min, max),
    drawLogUniform: (min, max) => getLogUniform({random}, min, max),
    drawNoise: () => 2 * random() - 1,
  };
}
