import {getCosineWave} from '../../../src/engine/effects/sceneHelpers/curves';
import {applyLowPass} from '../dsp/filter';
import {
  createJitteredGrid,
  createRandomCurve,
  scatterGrains,
} from '../dsp/randomSignals';
import {applyEnvelope, createTone, mixLayers} from '../dsp/signal';
import {createNoiseBand} from '../layers/noiseBand';
import {synthesizeBang} from '../oneShots/bang';

const CHIRP_PULSE_COUNT = 3;
const CHIRP_PULSE_HZ = 28;

function createCricket(context, frequencyHz, chirpsPerSecond) {
  const count = Math.round(chirpsPerSecond * context.durationSeconds);
  const chirp = applyEnvelope(
    createTone(CHIRP_PULSE_COUNT / CHIRP_PULSE_HZ, () => frequencyHz),
    timeSeconds => getCosineWave(timeSeconds * CHIRP_PULSE_HZ) ** 2,
  );
  return scatterGrains(context, {
    count,
    minGain: 0.6,
    createGrain: () => chirp,
    getOffsetSeconds: createJitteredGrid(context, count, 0.25),
  });
}

/** Outdoors at night: moving air, crickets and a distant display. */
export function synthesizeFireworks(context) {
  const distantBangs = scatterGrains(context, {
    count: 6,
    minGain: 0.35,
    createGrain: () => synthesizeBang({...context, durationSeconds: 3}),
    getOffsetSeconds: createJitteredGrid(context, 6, 0.9),
  });
  return mixLayers([
    [
      createNoiseBand(context, {
        centerHz: 400,
        quality: 0.5,
        getGain: createRandomCurve(context, 1, 0.7, 1),
      }),
      1,
    ],
    [applyLowPass(distantBangs, 600), 0.9],
    [createCricket(context, 4300, 2.2), 0.17],
    [createCricket(context, 4750, 1.5), 0.08],
  ]);
}
