import {getCosineWave} from '../../../src/engine/effects/sceneHelpers/curves';
import {createRandomCurve} from '../dsp/randomSignals';
import {createDecayEnvelope, createTone, mixLayers} from '../dsp/signal';
import {createNoiseBand} from '../layers/noiseBand';

// Each rate has a whole number of cycles in any even number of seconds.
const FRAME_RATE_HZ = 18;
const MOTOR_HZ = 100;
const REEL_HZ = 0.5;
const MOTOR_HARMONIC_GAINS = [1, 0.8, 0.35, 0.5, 0.15, 0.25, 0.05, 0.1];

/** One click per film frame, `phase` (0-1) of a frame early. */
function createClicks(context, {centerHz, phase}) {
  const getClickGain = createDecayEnvelope(0.001, 0.006);
  const getVariation = createRandomCurve(context, FRAME_RATE_HZ, 0.7, 1);
  return createNoiseBand(context, {
    centerHz,
    quality: 1.2,
    getGain: timeSeconds =>
      getVariation(timeSeconds) *
      getClickGain(((timeSeconds * FRAME_RATE_HZ + phase) % 1) / FRAME_RATE_HZ),
  });
}

/** The claw and shutter clicks, motor hum, fan and reel of a film projector. */
export function synthesizeProjector(context) {
  return mixLayers([
    [createClicks(context, {centerHz: 1900, phase: 0.3}), 0.6],
    [createClicks(context, {centerHz: 620, phase: 0.7}), 0.7],
    [
      createTone(context.durationSeconds, () => MOTOR_HZ, MOTOR_HARMONIC_GAINS),
      0.45,
    ],
    [createNoiseBand(context, {centerHz: 550}), 0.6],
    [
      createNoiseBand(context, {
        centerHz: 3800,
        quality: 1.5,
        getGain: timeSeconds => getCosineWave(timeSeconds * REEL_HZ) ** 2,
      }),
      0.08,
    ],
  ]);
}
