import {createRandomCurve, scatterGrains} from '../dsp/randomSignals';
import {applyEnvelope, mixLayers} from '../dsp/signal';
import {createBubble} from '../layers/grains';
import {createNoiseBand, createRumble} from '../layers/noiseBand';

/** Distant surf and water at the shore. Near breakers are one-shots. */
export function synthesizeWaves(context) {
  const getSwell = createRandomCurve(context, 0.5, 0.35, 1);
  const bubbles = scatterGrains(context, {
    count: 70 * context.durationSeconds,
    minGain: 0.08,
    createGrain: () => createBubble(context, 400, 2400),
  });
  return mixLayers([
    [
      createNoiseBand(context, {
        centerHz: timeSeconds => 200 + 350 * getSwell(timeSeconds),
        quality: 0.4,
        getGain: getSwell,
      }),
      1,
    ],
    [createRumble(context, {cutoffHz: 220}), 0.5],
    [applyEnvelope(bubbles, createRandomCurve(context, 1.2, 0.1, 1)), 0.3],
  ]);
}
