import {applyBandPass} from '../dsp/filter';
import {createNoise, getLogUniform, getUniform} from '../dsp/randomSignals';
import {applyEnvelope, createDecayEnvelope, createTone} from '../dsp/signal';

const SNAP_SECONDS = 0.04;

/** A noise burst of a few milliseconds through one resonance. */
export function createSnap(context, minHz, maxHz) {
  const burst = applyEnvelope(
    createNoise({...context, durationSeconds: SNAP_SECONDS}),
    createDecayEnvelope(0.0001, getLogUniform(context, 0.0006, 0.005)),
  );
  return applyBandPass(
    burst,
    getLogUniform(context, minHz, maxHz),
    getUniform(context, 0.7, 3),
  );
}

/** The resonance of an air bubble in water: a damped sine that rises in pitch. */
export function createBubble(context, minHz, maxHz) {
  const frequencyHz = getLogUniform(context, minHz, maxHz);
  const timeConstantSeconds = getUniform(context, 6, 16) / frequencyHz;
  const tone = createTone(
    7 * timeConstantSeconds,
    timeSeconds =>
      frequencyHz * (1 + (0.08 * timeSeconds) / timeConstantSeconds),
  );
  return applyEnvelope(tone, createDecayEnvelope(0.0005, timeConstantSeconds));
}
