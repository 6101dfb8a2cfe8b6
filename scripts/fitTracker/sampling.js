import Alea from 'alea';
import {getSum} from '../../src/utils/statistics';
import {getLogUniform, getUniform} from '../generateSounds/dsp/randomSignals';

/** Returns seeded draws from the distributions that the fit needs. */
export function createSampler(...seeds) {
  const random = new Alea(...seeds);
  const drawIndex = count => Math.floor(random() * count);

  /** Draws an item with a probability in proportion to its `weight`. */
  function drawWeightedItem(items) {
    let remainder = random() * getSum(items.map(({weight}) => weight));
    return items.find(({weight}) => {
      remainder -= weight;
      return remainder <= 0;
    });
  }

  return {
    drawIndex,
    drawWeightedItem,
    drawItem: items => items[drawIndex(items.length)],
    drawBoolean: probability => random() < probability,
    drawUniform: (min, max) => getUniform({random}, min, max),
    drawLogUniform: (min, max) => getLogUniform({random}, min, max),
    drawNoise: () => 2 * random() - 1,
  };
}
