import {clamp} from '../../../utils/math';
import {STEP_MS} from '../tracker/resampler';
import {getDotProduct} from '../tracker/vectors';
import {MIDDLE_REGISTER_INDEX} from './registerLevels';

const REGISTER_WEIGHTS = [0.45, 0.25, 0.1, 0.2];
const MAX_DIFFERENCE_DB = 15;
// Keeps one loud register from hiding the absence of another.
const MAX_EXCESS_DB = 2;
// A register this far below the middle one is empty, and its changes are noise.
const EMPTY_REGISTER_DB = -23;
// A breakdown keeps its middle register above this, relative to the reference.
const MIN_AUDIBLE_DB = -20;
const TIME_CONSTANTS_MS = {rise: 4000, fall: 20000, breakdown: 60000};

export const getWeightedMean = levelsDb =>
  getDotProduct(REGISTER_WEIGHTS, levelsDb, 0);

/**
 * Measures intensity: the weighted mean, in dB, of the registers' levels relative
 * to references that follow the song. Each register is relative to itself, so the
 * bass counts even where the microphone attenuates it.
 */
export function createIntensityMeter() {
  let referencesDb = null;

  function compareLevels(levelsDb, maxExcessDb) {
    const floorDb = referencesDb[MIDDLE_REGISTER_INDEX] + EMPTY_REGISTER_DB;
    return getWeightedMean(
      levelsDb.map((levelDb, index) =>
        clamp(
          Math.max(levelDb, floorDb) - Math.max(referencesDb[index], floorDb),
          -MAX_DIFFERENCE_DB,
          maxExcessDb,
        ),
      ),
    );
  }

  const isAudible = levelsDb =>
    levelsDb[MIDDLE_REGISTER_INDEX] - referencesDb[MIDDLE_REGISTER_INDEX] >
    MIN_AUDIBLE_DB;

  function setReferences(levelsDb) {
    referencesDb = levelsDb;
  }

  /** Call once per step, before any measurement. */
  function adaptReferences(levelsDb, isBreakdown) {
    referencesDb = (referencesDb ?? levelsDb).map((referenceDb, index) => {
      const differenceDb = Math.max(
        levelsDb[index] - referenceDb,
        -MAX_DIFFERENCE_DB,
      );
      const direction = differenceDb > 0 ? 'rise' : 'fall';
      const rate =
        STEP_MS / TIME_CONSTANTS_MS[isBreakdown ? 'breakdown' : direction];
      return referenceDb + rate * differenceDb;
    });
  }

  return {
    getIntensityDb: levelsDb => compareLevels(levelsDb, MAX_EXCESS_DB),
    getSurgeDb: levelsDb => compareLevels(levelsDb, MAX_DIFFERENCE_DB),
    isAudible,
    setReferences,
    adaptReferences,
  };
}
