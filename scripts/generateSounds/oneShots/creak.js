import {SOUND_SAMPLE_RATE} from '../../../src/constants/soundscapes';
import {getSwellEnvelope} from '../../../src/engine/effects/sceneHelpers/curves';
import {applyBandPass} from '../dsp/filter';
import {
  createRandomCurve,
  getLogUniform,
  getUniform,
} from '../dsp/randomSignals';
import {applyReverb} from '../dsp/reverb';
import {createSignal, mixLayers} from '../dsp/signal';

const PANEL_MODES = [
  {ratio: 1, rms: 0.7},
  {ratio: 1.58, rms: 1},
  {ratio: 2.43, rms: 0.9},
  {ratio: 3.7, rms: 0.6},
  {ratio: 5.9, rms: 0.4},
  {ratio: 8.3, rms: 0.2},
];
const MODE_QUALITY = 22;

/** Stick-slip friction: one impulse per slip, at a rate that follows the force. */
function createSlipImpulses(context) {
  const attackMs = getUniform(context, 300, 1000);
  const maxRateHz = getLogUniform(context, 60, 260);
  const getRateScale = createRandomCurve(context, 6, 0.65, 1);
  let phase = 0;
  return createSignal(context.durationSeconds, timeSeconds => {
    const force = getSwellEnvelope(
      timeSeconds * 1000,
      attackMs,
      1500 - attackMs,
    );
    phase +=
      (16 + maxRateHz * force * getRateScale(timeSeconds)) / SOUND_SAMPLE_RATE;
    if (phase < 1) {
      return 0;
    }
    phase = getUniform(context, -0.04, 0.04);
    return force ** 0.3 * getUniform(context, 0.6, 1);
  });
}

/** Friction excites the modes of a wooden panel in an empty room. */
export function synthesizeCreak(context) {
  const impulses = createSlipImpulses(context);
  const fundamentalHz = getUniform(context, 260, 420);
  const panel = mixLayers(
    PANEL_MODES.map(({ratio, rms}) => [
      applyBandPass(impulses, fundamentalHz * ratio, MODE_QUALITY),
      rms,
    ]),
  );
  return applyReverb(context, panel, {
    decaySeconds: 0.8,
    wetRms: 0.5,
    cutoffHz: 2600,
  });
}
