import {groupValues} from '../../../utils/maps';
import {PATTERNS} from '../../effects/beatPatterns';
import {SPARSE_PATTERNS} from '../../effects/beatSparsePatterns';
import {
  canPulse,
  getExtraDelayMs,
  getStride,
} from '../../lights/scheduling/pulseTiming';
import {ON_BEAT_WRITE_COUNT} from './slotPlanner';

// The flash limiter sees writes, so it would count an earlier pulse as a flash
// apart from those of the other lights.
const MAX_PULSE_EXTRA_DELAY_MS = 100;

/**
 * What a light that cannot pulse shows on one beat of a scene.
 * @typedef {object} SceneStep
 * @property {number} level 0 or 1, held until the light's next step.
 * @property {boolean} isDue False on the beats that a slow light skips.
 */

function getStepLevel({light, lights, queueLights, stepIndex}) {
  if (queueLights.length <= ON_BEAT_WRITE_COUNT) {
    const lightIndex = lights.indexOf(light);
    return PATTERNS.alternate.getLevel({stepIndex, lightIndex});
  }
  return SPARSE_PATTERNS.chase.getLevel({
    stepIndex,
    lightIndex: queueLights.indexOf(light),
    lightCount: queueLights.length,
    queueCount: queueLights.length,
  });
}

/**
 * Returns a Map from light id to SceneStep, which omits the lights that can
 * complete a pulse within `beat.periodMs`.
 * @param {{index: number, periodMs: number}} beat A result of `countBeat`.
 */
export function planSceneSteps({index, periodMs}, allLights, scheduler) {
  const {getMinIntervalMs} = scheduler;
  const getLightStride = light =>
    getStride(light, getMinIntervalMs(light), periodMs);

  const steps = new Map();
  for (const lights of groupValues(allLights, getLightStride)) {
    const stride = getLightStride(lights[0]);
    const stepIndex = Math.floor(index / stride);
    for (const light of lights) {
      const queueLights = lights.filter(
        ({queueId}) => queueId === light.queueId,
      );
      if (
        queueLights.length > 1 ||
        getExtraDelayMs(light) > MAX_PULSE_EXTRA_DELAY_MS ||
        !canPulse(light, getMinIntervalMs(light), periodMs)
      ) {
        steps.set(light.id, {
          level: getStepLevel({light, lights, queueLights, stepIndex}),
          isDue: index % stride === 0,
        });
      }
    }
  }
  return steps;
}
