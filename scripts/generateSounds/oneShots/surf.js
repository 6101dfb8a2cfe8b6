import {SURF_ATTACK_MS} from '../../../src/constants/soundscapes';
import {
  easeInOut,
  getSwellEnvelope,
} from '../../../src/engine/effects/sceneHelpers/curves';
import {applyBandPass} from '../dsp/filter';
import {
  createImpulses,
  createRandomCurve,
  getUniform,
  scatterGrains,
} from '../dsp/randomSignals';
import {applyEnvelope, mixLayers} from '../dsp/signal';
import {createBubble} from '../layers/grains';
import {createNoiseBand, createRumble} from '../layers/noiseBand';

const ATTACK_SECONDS = SURF_ATTACK_MS / 1000;

/** A wave breaks, runs up the shore as foam and drains back. */
export function synthesizeSurf(context) {
  const decaySeconds = getUniform(context, 1, 1.5);
  const peakHz = getUniform(context, 550, 850);
  const getTurbulence = createRandomCurve(context, 9, 0.75, 1);
  const getBreakGain = timeSeconds =>
    getTurbulence(timeSeconds) *
    easeInOut(timeSeconds / ATTACK_SECONDS) *
    Math.exp(-Math.max(0, timeSeconds - ATTACK_SECONDS) / decaySeconds);
  const createLateEnvelope = peakMs => timeSeconds =>
    getSwellEnvelope(
      timeSeconds * 1000,
      peakMs,
      context.durationSeconds * 1000 - peakMs,
    ) ** 1.5;
  const foam = applyBandPass(
    createImpulses(context, () => 4000),
    timeSeconds => 2400 + 500 * timeSeconds,
  );
  const bubbles = scatterGrains(context, {
    count: 900,
    minGain: 0.1,
    createGrain: () => createBubble(context, 700, 4000),
  });
  return mixLayers([
    [
      createNoiseBand(context, {
        centerHz: timeSeconds => 250 + peakHz * easeInOut(timeSeconds / 1.3),
        quality: 0.28,
        getGain: getBreakGain,
      }),
      1,
    ],
    [
      createRumble(context, {
        cutoffHz: 200,
        getGain: timeSeconds => getBreakGain(timeSeconds) ** 1.5,
      }),
      0.6,
    ],
    [applyEnvelope(foam, createLateEnvelope(2000)), 0.35],
    [applyEnvelope(bubbles, createLateEnvelope(3400)), 0.1],
  ]);
}
