import {applyBandPass} from '../dsp/filter';
import {
  createImpulses,
  createRandomCurve,
  scatterGrains,
} from '../dsp/randomSignals';
import {mixLayers} from '../dsp/signal';
import {createSnap} from '../layers/grains';
import {createNoiseBand, createRumble} from '../layers/noiseBand';

/** Flame turbulence, steam hiss, bursts of fine crackle and wood snaps. */
export function synthesizeFire(context) {
  const getActivity = createRandomCurve(context, 5, 0.2, 1);
  const getSteam = createRandomCurve(context, 2, 0.3, 1);
  const crackle = createImpulses(
    context,
    timeSeconds => 260 * getActivity(timeSeconds) ** 4,
  );
  const snaps = scatterGrains(context, {
    count: 16 * context.durationSeconds,
    minGain: 0.06,
    createGrain: () => createSnap(context, 700, 5500),
  });
  return mixLayers([
    [
      createRumble(context, {
        cutoffHz: 190,
        getGain: createRandomCurve(context, 7, 0.5, 1),
      }),
      0.85,
    ],
    [
      createNoiseBand(context, {
        centerHz: createRandomCurve(context, 4, 330, 620),
        getGain: createRandomCurve(context, 9, 0.35, 1),
      }),
      0.6,
    ],
    [
      createNoiseBand(context, {
        centerHz: 4500,
        getGain: timeSeconds => getSteam(timeSeconds) ** 3,
      }),
      0.1,
    ],
    [applyBandPass(crackle, 3600), 0.27],
    [snaps, 0.6],
  ]);
}
