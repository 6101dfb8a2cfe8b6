import {applyLowPass} from '../dsp/filter';
import {
  createImpulses,
  createRandomCurve,
  getUniform,
} from '../dsp/randomSignals';
import {applyReverb} from '../dsp/reverb';
import {applyEnvelope, createDecayEnvelope, mixLayers} from '../dsp/signal';
import {createNoiseBand, createRumble} from '../layers/noiseBand';

const CLAP_COUNT = 7;

/** Sums the claps of channel segments at increasing distances. */
function createRollEnvelope(context, attackSeconds) {
  const claps = Array.from({length: CLAP_COUNT}, (_, index) => ({
    startSeconds:
      index === 0 ? 0 : 0.58 * (index + getUniform(context, -0.45, 0.45)),
    gain: index === 0 ? 1 : getUniform(context, 0.35, 1.1) * 0.76 ** index,
    getGain: createDecayEnvelope(
      attackSeconds + 0.03 * index,
      getUniform(context, 0.25, 0.5) + 0.1 * index,
    ),
  }));
  const getRoughness = createRandomCurve(context, 22, 0.35, 1);
  return timeSeconds =>
    getRoughness(timeSeconds) *
    claps.reduce(
      (sum, {startSeconds, gain, getGain}) =>
        sum + gain * getGain(Math.max(0, timeSeconds - startSeconds)),
      0,
    );
}

/** Air absorbs treble, so the cutoff falls as later claps arrive. */
function createRoll(context, {attackSeconds, initialCutoffHz}) {
  const getGain = createRollEnvelope(context, attackSeconds);
  const getCutoffHz = timeSeconds =>
    380 + (initialCutoffHz - 380) * Math.exp(-timeSeconds / 1.3);
  const shockWaves = applyLowPass(
    createImpulses(context, () => 450),
    getCutoffHz,
  );
  return mixLayers([
    [applyEnvelope(shockWaves, getGain), 0.9],
    [createNoiseBand(context, {centerHz: 380, quality: 0.7, getGain}), 0.5],
    [
      createRumble(context, {
        cutoffHz: 130,
        getGain: timeSeconds => getGain(timeSeconds) ** 0.7,
      }),
      0.95,
    ],
  ]);
}

/** A broadband crack, then the roll. */
export function synthesizeNearThunder(context) {
  const crack = applyEnvelope(
    applyLowPass(
      createImpulses(context, createRandomCurve(context, 25, 60, 1500)),
      4200,
    ),
    createDecayEnvelope(0.01, getUniform(context, 0.15, 0.3)),
  );
  const roll = createRoll(context, {
    attackSeconds: getUniform(context, 0.04, 0.16),
    initialCutoffHz: 1900,
  });
  return applyReverb(
    context,
    mixLayers([
      [roll, 1],
      [crack, 0.4],
    ]),
    {decaySeconds: 1.4, wetRms: 0.5, cutoffHz: 1800},
  );
}

/** A slow roll with no crack. */
export function synthesizeFarThunder(context) {
  const roll = createRoll(context, {
    attackSeconds: getUniform(context, 0.25, 0.5),
    initialCutoffHz: 750,
  });
  return applyReverb(context, roll, {
    decaySeconds: 1.4,
    wetRms: 0.7,
    cutoffHz: 900,
  });
}
