import {getHueDifference} from '../../../utils/palette';
import {hasAttributeSlots} from './queueSlots';

const LARGE_CHANGE_SIZE = 15;
// Under 100, so that a large brightness change precedes a first color write.
const UNKNOWN_CHANGE_SIZE = 50;
const STARVATION_MS = 1300;
// Frequent events could otherwise keep a light waiting for over 2 s.
const MAX_EVENT_WAIT_MS = 1700;

const BEAT_COMMAND_TYPES = ['pulseStart', 'pulseEnd', 'colorStep'];

const RANK = {
  pulseStart: 7,
  pulseEnd: 6,
  overdueEvent: 5,
  event: 4,
  colorStep: 3,
  starved: 2,
  largeChange: 1,
  smallChange: 0,
};

/**
 * The next write of a Channel, with its priority.
 * @typedef {object} PendingWrite
 * @property {Channel} channel
 * @property {LightAttributes} attributes
 * @property {number} rank A value of RANK. The highest is sent first.
 * @property {number} tieBreaker Orders equal ranks in the same way.
 */

const isColorAttribute = name => name === 'hue' || name === 'saturation';

const isStarved = ({pendingSince}, now) => now - pendingSince >= STARVATION_MS;

/** Returns the normalized change of attribute `name`, from 0 to about 100. */
function getChangeSize({light, state, changes}, name) {
  if (changes[name] === undefined) {
    return 0;
  }
  // A light that is off ignores every other attribute.
  if (name === 'on') {
    return Infinity;
  }
  if (state[name] === null) {
    return UNKNOWN_CHANGE_SIZE;
  }
  if (name === 'hue') {
    return (Math.abs(getHueDifference(state.hue, changes.hue)) * 100) / 180;
  }
  const range = name === 'brightness' ? light.brightnessCap : 100;
  return (Math.abs(changes[name] - state[name]) * 100) / range;
}

function getLargestAttribute(channel) {
  return Object.keys(channel.changes).reduce((largest, name) =>
    getChangeSize(channel, name) > getChangeSize(channel, largest)
      ? name
      : largest,
  );
}

const isLargeChange = (channel, name) =>
  getChangeSize(channel, name) >= LARGE_CHANGE_SIZE;

function selectMainAttribute(channel, now) {
  if (isTimeCritical(channel)) {
    return 'brightness';
  }
  if (isColorStep(channel)) {
    return 'hue';
  }
  const name = getLargestAttribute(channel);
  // A starved channel postpones a small color change, which would take two slots.
  const isPostponed = isStarved(channel, now) && !isLargeChange(channel, name);
  return isPostponed && 'brightness' in channel.changes ? 'brightness' : name;
}

// A queue with slots gets short writes, so no backlog builds up on the platform.
function selectAttributes({light, changes}, mainName) {
  if (!hasAttributeSlots(light)) {
    return changes;
  }
  return isColorAttribute(mainName)
    ? {hue: changes.hue, saturation: changes.saturation}
    : {[mainName]: changes[mainName]};
}

/** Whether a channel's brightness is timed to a beat or a scene event. */
export function isTimeCritical(channel) {
  const {type} = channel.command;
  if (type === 'ambient' || type === 'colorStep' || channel.changes.on) {
    return false;
  }
  const size = getChangeSize(channel, 'brightness');
  return type === 'event' ? size >= LARGE_CHANGE_SIZE : size > 0;
}

/** Whether a channel has a color write that Beat Sync has scheduled. */
export const isColorStep = ({command, changes}) =>
  BEAT_COMMAND_TYPES.includes(command.type) &&
  changes.hue !== undefined &&
  !changes.on;

function getPriority(channel, attributeName, now) {
  const {command, changes, state, enqueuedAt, pendingSince} = channel;
  const waitedMs = now - pendingSince;
  const isEventBrightness =
    command.type === 'event' && attributeName === 'brightness';
  if (isEventBrightness && waitedMs >= MAX_EVENT_WAIT_MS) {
    return {rank: RANK.overdueEvent, tieBreaker: waitedMs};
  }
  if (isTimeCritical(channel)) {
    // The largest rise marks the beat or event, so it precedes any fall.
    const rise = changes.brightness - state.brightness;
    return {rank: RANK[command.type], tieBreaker: rise};
  }
  if (isColorStep(channel)) {
    return {rank: RANK.colorStep, tieBreaker: enqueuedAt};
  }
  if (isStarved(channel, now)) {
    return {rank: RANK.starved, tieBreaker: waitedMs};
  }
  const isLarge = isLargeChange(channel, attributeName);
  return {
    rank: isLarge ? RANK.largeChange : RANK.smallChange,
    tieBreaker: waitedMs,
  };
}

/** Returns the PendingWrite of a Channel whose `changes` is not null. */
export function createPendingWrite(channel, now) {
  const mainName = selectMainAttribute(channel, now);
  return {
    channel,
    attributes: selectAttributes(channel, mainName),
    ...getPriority(channel, mainName, now),
  };
}

/** Orders PendingWrites, highest priority first. */
export const compareWrites = (first, second) =>
  second.rank - first.rank || second.tieBreaker - first.tieBreaker;
