import {getChangeSize, hasAttributeSlots} from './commands';

const LARGE_CHANGE_SIZE = 15;
const STARVATION_MS = 1400;

const RANK = {
  pulseStart: 6,
  pulseEnd: 5,
  event: 4,
  colorStep: 3,
  starved: 2,
  largeChange: 1,
  smallChange: 0,
};

function getLargestAttribute(channel) {
  return Object.keys(channel.changes).reduce((largest, name) =>
    getChangeSize(channel, name) > getChangeSize(channel, largest)
      ? name
      : largest,
  );
}

const isLargeChange = (channel, name) =>
  getChangeSize(channel, name) >= LARGE_CHANGE_SIZE;

const selectMainAttribute = channel =>
  isTimeCritical(channel) ? 'brightness' : getLargestAttribute(channel);

// A queue with slots gets short writes, so no backlog builds up on the platform.
function selectAttributes({light, changes}, mainName) {
  if (!hasAttributeSlots(light)) {
    return changes;
  }
  return mainName === 'hue' || mainName === 'saturation'
    ? {hue: changes.hue, saturation: changes.saturation}
    : {[mainName]: changes[mainName]};
}

/** Whether a channel's brightness has to meet a beat or a scene event. */
export function isTimeCritical(channel) {
  const {type} = channel.command;
  if (type === 'ambient' || type === 'colorStep' || channel.changes.on) {
    return false;
  }
  const size = getChangeSize(channel, 'brightness');
  return type === 'event' ? size >= LARGE_CHANGE_SIZE : size > 0;
}

function getPriority(channel, attributeName, now) {
  const {command, changes, state, sentAt, enqueuedAt, pendingSince} = channel;
  if (isTimeCritical(channel)) {
    // The largest rise marks the beat or event, so it precedes any fall.
    const rise = changes.brightness - state.brightness;
    return {rank: RANK[command.type], tieBreaker: rise};
  }
  // One slot a beat is spare, so it goes to the first write of the newest step.
  if (command.type === 'colorStep' && sentAt < enqueuedAt) {
    return {rank: RANK.colorStep, tieBreaker: enqueuedAt};
  }
  const waitedMs = now - pendingSince;
  if (waitedMs >= STARVATION_MS) {
    return {rank: RANK.starved, tieBreaker: waitedMs};
  }
  const isLarge = isLargeChange(channel, attributeName);
  return {
    rank: isLarge ? RANK.largeChange : RANK.smallChange,
    tieBreaker: waitedMs,
  };
}

/** Returns the next write of a channel that has changes. */
export function createWrite(channel, now) {
  const mainName = selectMainAttribute(channel);
  return {
    channel,
    attributes: selectAttributes(channel, mainName),
    ...getPriority(channel, mainName, now),
  };
}

/** Orders results of `createWrite`, most important first. */
export const compareWrites = (first, second) =>
  second.rank - first.rank || second.tieBreaker - first.tieBreaker;
