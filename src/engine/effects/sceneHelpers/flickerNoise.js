import {easeInOut} from './curves';

const OCTAVES = [
  {streamName: 'slowFlicker', frequencyHz: 0.4, weight: 0.5},
  {streamName: 'mediumFlicker', frequencyHz: 0.85, weight: 0.6},
  {streamName: 'fastFlicker', frequencyHz: 1.8, weight: 0.7},
];

// An octave fades out between these real frequencies, which keeps the flicker
// below the limit of 3 flashes per second at any speed.
const PASSBAND_HZ = 1.8;
const STOPBAND_HZ = 2.8;
const REDUCED_FLASHING_TIME_SCALE = 0.2;

/**
 * Returns `lightIndex => value`: band-limited fractal noise at
 * `context.timeMs`, independent per light and mostly within [-1, 1].
 */
export function createFlickerSampler(context) {
  const timeScale = context.reduceFlashing ? REDUCED_FLASHING_TIME_SCALE : 1;
  const octaves = OCTAVES.map(({streamName, frequencyHz, weight}) => {
    const marginHz = STOPBAND_HZ - frequencyHz * context.speed;
    return {
      streamName,
      position: (context.timeMs / 1000) * frequencyHz * timeScale,
      weight: weight * easeInOut(marginHz / (STOPBAND_HZ - PASSBAND_HZ)),
    };
  });
  const weightNorm = Math.hypot(...octaves.map(octave => octave.weight));

  return lightIndex => {
    let sum = 0;
    for (const {streamName, position, weight} of octaves) {
      sum += weight * context.noise.getSmooth(streamName, position, lightIndex);
    }
    return sum / weightNorm;
  };
}
