import {mixLayers} from '../dsp/signal';
import {createNoiseBand} from './noiseBand';

/**
 * Wind: broadband turbulence and two vortex tones. Pitch and level follow
 * `getVelocity(timeSeconds)`, 0-1. `toneRms` is relative to the turbulence.
 */
export function createAirflow(context, {getVelocity, toneRms}) {
  const createBand = (baseHz, quality, exponent) =>
    createNoiseBand(context, {
      centerHz: timeSeconds => baseHz * (0.45 + getVelocity(timeSeconds)),
      quality,
      getGain: timeSeconds => getVelocity(timeSeconds) ** exponent,
    });
  return mixLayers([
    [createBand(380, 0.6, 1), 1],
    [createBand(470, 12, 1.5), toneRms],
    [createBand(790, 16, 3), 0.5 * toneRms],
  ]);
}
