import {createRandomCurve, getUniform} from '../dsp/randomSignals';
import {
  applyEnvelope,
  createDecayEnvelope,
  createTone,
  mixLayers,
} from '../dsp/signal';
import {createNoiseBand} from '../layers/noiseBand';

/** The lift charge, then an unsteady whistle that rises in pitch. */
export function synthesizeWhistle(context) {
  const {durationSeconds} = context;
  const startHz = getUniform(context, 950, 1500);
  const sweepRatio = getUniform(context, 1.6, 2.3);
  const getPitchScale = createRandomCurve(context, 45, 0.985, 1.015);
  const getFrequencyHz = timeSeconds =>
    startHz *
    getPitchScale(timeSeconds) *
    sweepRatio ** Math.sqrt(timeSeconds / durationSeconds);
  const getFlightGain = createDecayEnvelope(0.25, 0.8);
  const getFlutter = createRandomCurve(context, 35, 0.5, 1);
  const getGain = timeSeconds =>
    getFlightGain(timeSeconds) * getFlutter(timeSeconds);
  return mixLayers([
    [
      applyEnvelope(
        createTone(durationSeconds, getFrequencyHz, [1, 0.2, 0.06]),
        getGain,
      ),
      0.7,
    ],
    [
      createNoiseBand(context, {
        centerHz: getFrequencyHz,
        quality: 12,
        getGain,
      }),
      0.5,
    ],
    [
      createNoiseBand(context, {
        centerHz: 3500,
        getGain: createDecayEnvelope(0.04, 0.35),
      }),
      0.35,
    ],
    [
      createNoiseBand(context, {
        centerHz: 260,
        getGain: createDecayEnvelope(0.004, 0.05),
      }),
      0.7,
    ],
  ]);
}
