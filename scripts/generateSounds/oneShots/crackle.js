import {scatterGrains} from '../dsp/randomSignals';
import {applyReverb} from '../dsp/reverb';
import {applyEnvelope, createDecayEnvelope, mixLayers} from '../dsp/signal';
import {createSnap} from '../layers/grains';
import {createNoiseBand} from '../layers/noiseBand';

/** A log splits: a cluster of snaps over the noise of the flare. */
export function synthesizeCrackle(context) {
  const snaps = scatterGrains(context, {
    count: 26,
    minGain: 0.15,
    createGrain: () => createSnap(context, 600, 4800),
    getOffsetSeconds: () => 0.005 + 0.65 * context.random() ** 2,
  });
  const flare = mixLayers([
    [applyEnvelope(snaps, createDecayEnvelope(0.001, 0.45)), 1],
    [
      createNoiseBand(context, {
        centerHz: 340,
        getGain: createDecayEnvelope(0.14, 0.22),
      }),
      0.75,
    ],
  ]);
  return applyReverb(context, flare, {
    decaySeconds: 0.2,
    wetRms: 0.25,
    cutoffHz: 4000,
  });
}
