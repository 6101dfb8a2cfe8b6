import {interpolateLinear} from '../utils/math';

/**
 * Creates a gain node, connected to `destination`, whose linear ramps can
 * interrupt each other without a discontinuity.
 */
export function createFader(audioContext, destination, initialVolume) {
  const node = audioContext.createGain();
  node.gain.value = initialVolume;
  node.connect(destination);
  let ramp = {endSeconds: 0, endVolume: initialVolume};

  // gain.value is not updated while the node has no active input, so the
  // volume is computed from the last ramp.
  function getVolume(timeSeconds) {
    const {startSeconds, endSeconds, startVolume, endVolume} = ramp;
    if (timeSeconds >= endSeconds) {
      return endVolume;
    }
    const fraction = (timeSeconds - startSeconds) / (endSeconds - startSeconds);
    return interpolateLinear(startVolume, endVolume, fraction);
  }

  /** Returns the context time, in seconds, at which the ramp ends. */
  function rampVolume(endVolume, durationMs) {
    const startSeconds = audioContext.currentTime;
    const endSeconds = startSeconds + durationMs / 1000;
    const startVolume = getVolume(startSeconds);
    ramp = {startSeconds, endSeconds, startVolume, endVolume};
    node.gain.cancelScheduledValues(startSeconds);
    node.gain.setValueAtTime(startVolume, startSeconds);
    node.gain.linearRampToValueAtTime(endVolume, endSeconds);
    return endSeconds;
  }

  return {node, rampVolume};
}
