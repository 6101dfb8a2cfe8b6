import {groupValues} from '../../../utils/maps';
import {PATTERNS, wrapIndex} from '../../effects/beatPatterns';
import {SPARSE_PATTERNS} from '../../effects/beatSparsePatterns';
import {
  canPulse,
  getEarlyMs,
  getPulseMs,
  getStride,
} from '../../lights/scheduling/pulseTiming';
import {ON_BEAT_WRITE_COUNT} from './slotPlanner';

const HALF_LEVEL = 0.5;

/**
 * A pattern's level and color for one light on one Step.
 * @typedef {object} StepTarget
 * @property {Light} light
 * @property {StepState} state
 * @property {LightState} sentState The scheduler's last written state.
 * @property {number} level From 0 to 1.
 * @property {boolean} isRiseDue False if the pattern rose on an earlier step.
 * @property {object} color
 * @property {object} nextColor Its color on the next step.
 * @property {number} stride It takes part in one of this many Steps.
 * @property {number} lightCount The number of lights with that stride.
 * @property {number} periodMs Time until its next step.
 * @property {?number} pulseMs Null if it holds the level until its next step.
 * @property {number} sendAt
 */

function adaptPattern({pattern, periodMs, beatPeriodMs}, {lights, scheduler}) {
  if (lights.length === 1) {
    return pattern === 'colorOnly' ? pattern : 'pulse';
  }
  const isTooFast = light =>
    !canPulse(light, scheduler.getMinIntervalMs(light), periodMs);
  // With Alternate, every step of Double has a rise, and each light flashes half
  // as often.
  return pattern === 'pulse' &&
    periodMs < beatPeriodMs &&
    lights.some(isTooFast)
    ? 'alternate'
    : pattern;
}

function getLevelFields({pattern, isUnison}, position, state) {
  if (isUnison) {
    return {level: 1, isRiseDue: true};
  }
  if (position.queueCount > ON_BEAT_WRITE_COUNT) {
    const {getLevel} = SPARSE_PATTERNS[pattern];
    const previousPosition = {...position, stepIndex: position.stepIndex - 1};
    return {
      level: getLevel(position),
      isRiseDue: getLevel(previousPosition) === 0,
    };
  }
  const level = PATTERNS[pattern].getLevel(position);
  // After a drop or a corrected bar, Pulse can repeat a level and lose a beat.
  const isRepeated =
    pattern === 'pulse' && !position.canPulse && level === state.level;
  return {level: isRepeated ? HALF_LEVEL : level, isRiseDue: true};
}

function createTarget(light, queueLights, step, context) {
  const {lights, colors, latencyMs, scheduler, getState} = context;
  const {pattern, periodMs, stride} = step;
  const {getColorIndex, isSustained} = PATTERNS[pattern];
  const minIntervalMs = scheduler.getMinIntervalMs(light);
  const position = {
    stepIndex: step.index,
    stepsPerBar: step.stepsPerBar,
    lightIndex: lights.indexOf(light),
    lightCount: lights.length,
    queueIndex: queueLights.indexOf(light),
    queueCount: queueLights.length,
    canPulse:
      !isSustained &&
      queueLights.length === 1 &&
      canPulse(light, minIntervalMs, step.limitingPeriodMs),
  };
  const getColor = stepIndex =>
    colors[wrapIndex(getColorIndex({...position, stepIndex}), colors.length)];
  const isPulse = position.canPulse || !step.isPredicted;
  const state = getState(light);
  return {
    light,
    state,
    sentState: scheduler.getSentState(light.id),
    ...getLevelFields(step, position, state),
    color: getColor(step.index),
    nextColor: getColor(step.index + 1),
    stride,
    lightCount: lights.length,
    periodMs,
    pulseMs: isPulse ? getPulseMs(light, minIntervalMs, periodMs) : null,
    sendAt: step.timeMs - latencyMs - getEarlyMs(light, queueLights.length),
  };
}

/**
 * Returns the StepTargets of the lights that take part in `step`. Lights with one
 * stride play the pattern among themselves, so no beat is lost on a slow light.
 * @param {{lights, colors, latencyMs, scheduler, getState}} context
 */
export function listTargets(step, context) {
  // Half pace keeps the limits of the normal pace, so that it slows every light.
  const limitingPeriodMs = Math.min(step.periodMs, step.beatPeriodMs);
  const getLightStride = light =>
    getStride(
      light,
      context.scheduler.getMinIntervalMs(light),
      limitingPeriodMs,
    );

  return groupValues(context.lights, getLightStride).flatMap(lights => {
    const stride = getLightStride(lights[0]);
    if (step.index % stride !== 0 && !step.isUnison) {
      return [];
    }
    const groupStep = {
      ...step,
      stride,
      index: Math.floor(step.index / stride),
      stepsPerBar: step.stepsPerBar / stride,
      periodMs: step.periodMs * stride,
      limitingPeriodMs: limitingPeriodMs * stride,
    };
    const groupContext = {...context, lights};
    groupStep.pattern = adaptPattern(groupStep, groupContext);
    return groupValues(lights, light => light.queueId).flatMap(queueLights =>
      queueLights.map(light =>
        createTarget(light, queueLights, groupStep, groupContext),
      ),
    );
  });
}
