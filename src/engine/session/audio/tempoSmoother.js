import {getMedian} from '../../../utils/statistics';

const UPDATE_INTERVAL_MS = 1000;
const MIN_CHANGE_BPM = 1.5;

/** Turns per-frame tempo estimates into a steady integer BPM, or null. */
export function createTempoSmoother() {
  let tempoBpm = null;
  let estimates = [];
  let updatedAt = performance.now();

  function updateTempo() {
    const knownEstimates = estimates.filter(estimate => estimate !== null);
    if (2 * knownEstimates.length < estimates.length) {
      tempoBpm = null;
      return;
    }
    const medianBpm = getMedian(knownEstimates);
    if (tempoBpm === null || Math.abs(medianBpm - tempoBpm) >= MIN_CHANGE_BPM) {
      tempoBpm = Math.round(medianBpm);
    }
  }

  function addEstimate(estimateBpm, now) {
    estimates.push(estimateBpm);
    if (now - updatedAt >= UPDATE_INTERVAL_MS) {
      updateTempo();
      estimates = [];
      updatedAt = now;
    }
    return tempoBpm;
  }

  return {addEstimate};
}
