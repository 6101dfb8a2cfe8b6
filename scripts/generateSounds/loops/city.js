import {getCosineWave} from '../../../src/engine/effects/sceneHelpers/curves';
import {
  createJitteredGrid,
  createRandomCurve,
  getUniform,
  scatterGrains,
} from '../dsp/randomSignals';
import {applyReverb} from '../dsp/reverb';
import {applyEnvelope, createTone, mixLayers} from '../dsp/signal';
import {createNoiseBand, createRumble} from '../layers/noiseBand';

const VEHICLE_COUNT = 3;
const ENGINE_HARMONIC_GAINS = [1, 0.9, 0.6, 0.6, 0.35, 0.3, 0.2, 0.15];
const SIGN_HUM_HZ = 100;
const SIGN_HARMONIC_GAINS = Array.from(
  {length: 24},
  (_, index) => 1 / (index + 2),
);

/** Tire noise and an engine tone, with the Doppler shift of a pass. */
function createVehiclePass({random}) {
  const durationSeconds = getUniform({random}, 6, 9);
  const context = {random, durationSeconds};
  const engineHz = getUniform(context, 65, 120);
  const tireHz = getUniform(context, 750, 1150);
  const getOffset = timeSeconds => 8 * (timeSeconds / durationSeconds - 0.5);
  const getShift = timeSeconds => 1 - 0.08 * Math.tanh(getOffset(timeSeconds));
  const vehicle = mixLayers([
    [
      createNoiseBand(context, {
        centerHz: timeSeconds => tireHz * getShift(timeSeconds) ** 2,
        quality: 0.7,
      }),
      1,
    ],
    [
      createTone(
        durationSeconds,
        timeSeconds => engineHz * getShift(timeSeconds),
        ENGINE_HARMONIC_GAINS,
      ),
      0.5,
    ],
  ]);
  return applyEnvelope(
    vehicle,
    timeSeconds =>
      getCosineWave(timeSeconds / durationSeconds) /
      Math.hypot(1, getOffset(timeSeconds)),
  );
}

/** Distant traffic, passing vehicles and the hum of a neon sign. */
export function synthesizeCity(context) {
  const vehicles = scatterGrains(context, {
    count: VEHICLE_COUNT,
    minGain: 0.45,
    createGrain: () => createVehiclePass(context),
    getOffsetSeconds: createJitteredGrid(context, VEHICLE_COUNT, 0.5),
  });
  return mixLayers([
    [
      applyReverb(context, vehicles, {
        decaySeconds: 1.2,
        wetRms: 0.5,
        cutoffHz: 2500,
      }),
      1,
    ],
    [createRumble(context, {cutoffHz: 160}), 0.5],
    [
      createNoiseBand(context, {
        centerHz: 600,
        getGain: createRandomCurve(context, 0.5, 0.7, 1),
      }),
      0.45,
    ],
    [
      createTone(
        context.durationSeconds,
        () => SIGN_HUM_HZ,
        SIGN_HARMONIC_GAINS,
      ),
      0.08,
    ],
  ]);
}
