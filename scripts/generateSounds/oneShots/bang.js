import {applyLowPass} from '../dsp/filter';
import {getUniform, scatterGrains} from '../dsp/randomSignals';
import {
  applyEnvelope,
  createDecayEnvelope,
  createTone,
  mixLayers,
} from '../dsp/signal';
import {createNoiseBand, createRumble} from '../layers/noiseBand';

/** A blast with a low-frequency pulse, discrete echoes and a diffuse tail. */
export function synthesizeBang(context) {
  const blast = createNoiseBand(context, {
    centerHz: getUniform(context, 550, 1100),
    quality: 0.25,
    getGain: createDecayEnvelope(0.002, getUniform(context, 0.035, 0.06)),
  });
  const pulseHz = getUniform(context, 60, 85);
  const pulse = applyEnvelope(
    createTone(
      context.durationSeconds,
      timeSeconds => pulseHz * (1 + 1.5 * Math.exp(-timeSeconds / 0.02)),
    ),
    createDecayEnvelope(0.002, 0.07),
  );
  const echo = applyLowPass(blast, 1200);
  const echoes = scatterGrains(context, {
    count: 4,
    minGain: 0.6,
    createGrain: () => echo,
    getOffsetSeconds: index => 0.2 * (index + getUniform(context, 0.8, 1.5)),
  });
  const tail = createRumble(context, {
    cutoffHz: timeSeconds => 300 + 900 * Math.exp(-timeSeconds / 0.4),
    getGain: createDecayEnvelope(0.03, 0.42),
  });
  return mixLayers([
    [blast, 1],
    [pulse, 0.6],
    [applyEnvelope(echoes, createDecayEnvelope(0.1, 0.45)), 0.3],
    [tail, 0.6],
  ]);
}
