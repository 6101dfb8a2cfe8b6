// Shares the attribute slots of one queue among its lights' StepTargets.
import {groupValues} from '../../../utils/maps';
import {
  createCommand,
  getChangedAttributes,
} from '../../lights/scheduling/commands';
import {TIMER_SLACK_MS} from '../../lights/scheduling/pulseTiming';

/** A third write would land more than 70 ms from the beat. */
export const ON_BEAT_WRITE_COUNT = 2;
// A color is two attributes, which are always written together.
const COLOR_SLOT_COUNT = 2;
// With less spare time, a color would delay several steps.
const MAX_COLOR_STRIDE = 3;
// Within a bar at Double pace.
const FIRST_OFF_BEAT_STEP_INDEX = 1;

// In a queue of up to 12 lights, each gets a write at least every 7 steps. Each
// further light, in any queue, adds a step. Double's off-beats do not count.
const MAX_WAIT_STEP_COUNT = 7;
const MAX_WAIT_LIGHT_COUNT = 12;

/** Whether a queue has more of `lights` than it can write on a beat. */
export const hasSaturatedQueue = lights =>
  groupValues(lights, light => light.queueId).some(
    queueLights => queueLights.length > ON_BEAT_WRITE_COUNT,
  );

const sortByState = (targets, name) =>
  [...targets].sort((first, second) => first.state[name] - second.state[name]);

const isNewColor = ({light, sentState}, color) =>
  getChangedAttributes(light, sentState, createCommand(light, color))?.hue !==
  undefined;

// More than two targets differ from their state only after a change of pattern.
// The rises that are due now come first, so the queue does not lag behind.
function selectPatternTargets(targets, {isUnison}) {
  if (isUnison) {
    return sortByState(targets, 'depth').slice(0, ON_BEAT_WRITE_COUNT);
  }
  const rises = targets.filter(({level, state}) => level > state.level);
  const falls = targets.filter(({level, state}) => level < state.level);
  const dueRises = rises.filter(target => target.isRiseDue);
  const firstRises = dueRises.length > 0 ? dueRises : rises.slice(0, 1);
  return [...firstRises, ...falls].slice(0, ON_BEAT_WRITE_COUNT);
}

function listOverdueTargets(
  targets,
  {timeMs, beatPeriodMs, pattern, isUnison},
) {
  if (isUnison || pattern === 'colorOnly') {
    return [];
  }
  return targets.filter(({state, periodMs, lightCount}) => {
    const waitMs = timeMs - Math.max(state.steppedAt, state.recoloredAt);
    const extraCount =
      lightCount - Math.min(targets.length, MAX_WAIT_LIGHT_COUNT);
    const stepCount = Math.round(waitMs / Math.max(periodMs, beatPeriodMs));
    return stepCount >= MAX_WAIT_STEP_COUNT + extraCount;
  });
}

// The number of steps whose spare time adds up to one color write.
function getColorStride({light, periodMs}, brightnessWriteCount) {
  const slotMs = light.attributeIntervalMs;
  const spareMs = periodMs - brightnessWriteCount * (slotMs + TIMER_SLACK_MS);
  const colorMs = COLOR_SLOT_COUNT * slotMs + TIMER_SLACK_MS;
  return Math.ceil(colorMs / Math.max(0, spareMs));
}

function isColorDue(targets, {timeMs}, colorStride) {
  const recoloredAt = Math.max(...targets.map(({state}) => state.recoloredAt));
  return (
    Math.round((timeMs - recoloredAt) / targets[0].periodMs) >= colorStride
  );
}

// An overdue light is written any color that differs from its current one.
function selectOverdueColor(overdueTargets, colors) {
  const target = overdueTargets.find(({light}) => light.supportsColor);
  const color =
    target &&
    [target.nextColor, ...colors].find(candidate =>
      isNewColor(target, candidate),
    );
  return color ? {target, color} : null;
}

// The lights that have waited longest step next, and then show their new color.
function selectPatternColor(targets, colorStride) {
  const candidates = targets
    .filter(target => isNewColor(target, target.nextColor))
    .slice(0, colorStride + 1);
  const [target] = sortByState(candidates, 'recoloredAt');
  return target ? {target, color: target.nextColor} : null;
}

/**
 * Chooses a queue's writes for one Step.
 * @param {StepTarget[]} queueTargets
 * @returns {{brightnessTargets: StepTarget[], colorWrite: ?{target, color}}} At
 *   most two targets, whose `level` is written on the beat, and one color.
 */
export function planSlots(queueTargets, step, colors) {
  const targets = sortByState(queueTargets, 'steppedAt');
  const patternTargets = selectPatternTargets(targets, step);
  const isIdle = target => !patternTargets.includes(target);
  const overdueTargets = listOverdueTargets(targets, step);

  const colorStride = getColorStride(targets[0], patternTargets.length);
  // A color write would interrupt the fade of a light that is stepping.
  const colorTargets = targets.some(isIdle) ? targets.filter(isIdle) : targets;
  const nextColorWrite =
    selectOverdueColor(overdueTargets.filter(isIdle), colors) ??
    selectPatternColor(colorTargets, colorStride);
  const hasSpareTime = colorStride <= MAX_COLOR_STRIDE;
  const isFirstOffBeat =
    step.index % step.stepsPerBar === FIRST_OFF_BEAT_STEP_INDEX;
  // Double pace can fill the queue. A color then replaces a bar's first off-beat.
  if (nextColorWrite && !hasSpareTime && isFirstOffBeat) {
    return {brightnessTargets: [], colorWrite: nextColorWrite};
  }
  const colorWrite =
    hasSpareTime && isColorDue(targets, step, colorStride)
      ? nextColorWrite
      : null;

  const forcedTargets = overdueTargets
    .filter(target => target !== colorWrite?.target)
    .map(target => ({...target, level: 1 - target.state.level}));
  const brightnessTargets = [
    ...forcedTargets,
    ...patternTargets.filter(target => !overdueTargets.includes(target)),
  ].slice(0, ON_BEAT_WRITE_COUNT);
  return {brightnessTargets, colorWrite};
}
