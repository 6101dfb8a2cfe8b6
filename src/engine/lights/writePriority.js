import {getChangeSize} from './commands';

const LARGE_CHANGE_SIZE = 15;
const STARVATION_MS = 1400;

const RANK = {
  pulseStart: 5,
  pulseEnd: 4,
  event: 3,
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

/** Whether a channel's brightness has to meet a beat or a scene event. */
export function isTimeCritical(channel) {
  const {type} = channel.command;
  if (type === 'ambient' || channel.changes.on) {
    return false;
  }
  const size = getChangeSize(channel, 'brightness');
  return type === 'event' ? size >= LARGE_CHANGE_SIZE : size > 0;
}

function rankWrite(channel, now) {
  if (isTimeCritical(channel)) {
    return {
      channel,
      attributes: {brightness: channel.changes.brightness},
      rank: RANK[channel.command.type],
      // The largest rise marks the beat or event, so it precedes any fall.
      tieBreaker: channel.changes.brightness - channel.state.brightness,
    };
  }
  const name = getLargestAttribute(channel);
  const waitedMs = now - channel.pendingSince;
  let rank = RANK.smallChange;
  if (waitedMs >= STARVATION_MS) {
    rank = RANK.starved;
  } else if (getChangeSize(channel, name) >= LARGE_CHANGE_SIZE) {
    rank = RANK.largeChange;
  }
  return {
    channel,
    attributes: {[name]: channel.changes[name]},
    rank,
    tieBreaker: waitedMs,
  };
}

/**
 * Returns the next write of each channel on a bridge, as `{channel,
 * attributes}`, most important first. A write holds one attribute, so it
 * occupies the bridge for one interval and no backlog builds up there.
 */
export function rankBridgeWrites(channels, now) {
  return channels
    .map(channel => rankWrite(channel, now))
    .sort(
      (first, second) =>
        second.rank - first.rank || second.tieBreaker - first.tieBreaker,
    );
}
