import {applyBandPass} from '../dsp/filter';
import {createImpulses, scatterGrains} from '../dsp/randomSignals';
import {applyReverb} from '../dsp/reverb';
import {mixLayers} from '../dsp/signal';
import {createBubble, createSnap} from './grains';
import {createNoiseBand} from './noiseBand';

/** Rain at three distances: steady noise, dense impacts and single drops. */
export function createRainfall(context, {dropsPerSecond, getDensity}) {
  const dropCount = dropsPerSecond * context.durationSeconds;
  const impacts = createImpulses(
    context,
    timeSeconds => 25 * dropsPerSecond * getDensity(timeSeconds) ** 2,
  );
  const surfaceDrops = scatterGrains(context, {
    count: dropCount,
    minGain: 0.1,
    createGrain: () => createSnap(context, 600, 5000),
  });
  const puddleDrops = scatterGrains(context, {
    count: dropCount / 4,
    minGain: 0.1,
    createGrain: () => createBubble(context, 900, 4200),
  });
  const nearDrops = mixLayers([
    [surfaceDrops, 1],
    [puddleDrops, 0.45],
  ]);
  return mixLayers([
    [createNoiseBand(context, {centerHz: 330, quality: 0.3}), 0.7],
    [
      createNoiseBand(context, {
        centerHz: 1500,
        quality: 0.3,
        getGain: getDensity,
      }),
      0.5,
    ],
    [applyBandPass(impacts, 3200, 0.6), 0.42],
    [
      applyReverb(context, nearDrops, {
        decaySeconds: 0.35,
        wetRms: 0.4,
        cutoffHz: 5000,
      }),
      0.6,
    ],
  ]);
}
