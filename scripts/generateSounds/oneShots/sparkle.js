import {scatterGrains} from '../dsp/randomSignals';
import {applyReverb} from '../dsp/reverb';
import {applyEnvelope, createDecayEnvelope} from '../dsp/signal';
import {createSnap} from '../layers/grains';

/** The crackling stars of a firework: many small snaps that thin out. */
export function synthesizeSparkle(context) {
  const snaps = scatterGrains(context, {
    count: 110,
    minGain: 0.2,
    createGrain: () => createSnap(context, 1500, 6500),
    getOffsetSeconds: () => 1.4 * Math.min(context.random(), context.random()),
  });
  return applyReverb(
    context,
    applyEnvelope(snaps, createDecayEnvelope(0.15, 1)),
    {decaySeconds: 0.4, wetRms: 0.45, cutoffHz: 4500},
  );
}
