import {createRandomCurve} from '../dsp/randomSignals';
import {applyEnvelope, createTone, mixLayers} from '../dsp/signal';
import {createAirflow} from '../layers/airflow';

// A detuned unison and a tritone. The upper harmonics imply the fundamental
// on a speaker that cannot reproduce it.
const DRONE_FREQUENCIES_HZ = [73.4, 73.7, 103.8];
const DRONE_HARMONIC_GAINS = [1, 0.7, 0.65, 0.45, 0.45, 0.25, 0.2, 0.1];

function createDroneVoice(context, frequencyHz) {
  const {durationSeconds} = context;
  // A whole number of cycles keeps the phase continuous at the loop point.
  const periodicHz =
    Math.round(frequencyHz * durationSeconds) / durationSeconds;
  return applyEnvelope(
    createTone(durationSeconds, () => periodicHz, DRONE_HARMONIC_GAINS),
    createRandomCurve(context, 0.35, 0.3, 1),
  );
}

/** Strongly pitched wind over a dissonant drone. */
export function synthesizeHaunted(context) {
  const getVelocity = createRandomCurve(context, 0.6, 0.25, 0.95);
  const drone = mixLayers(
    DRONE_FREQUENCIES_HZ.map(frequencyHz => [
      createDroneVoice(context, frequencyHz),
      1,
    ]),
  );
  return mixLayers([
    [createAirflow(context, {getVelocity, toneRms: 1.5}), 1],
    [drone, 0.8],
  ]);
}
