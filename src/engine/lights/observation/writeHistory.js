import {applyAttributes, isMatchingState, listMismatches} from '../lightStates';
import {isTransientValue, isWrittenValue} from './changeAttribution';

/** The longest time that a write is expected to take to arrive and fade in. */
export const SETTLE_MS = 2500;
const MAX_REPORT_DELAY_MS = 15000;
// After a first write, a cloud can report the earlier state once more.
const STALE_STATE_MS = 5000;
const MAX_WRITE_COUNT = 500;

/**
 * Tells the effects of the engine's writes to one light from outside changes.
 * An outside change is an attribute that has moved since the previous reading,
 * to a value that neither a recent write nor a fade accounts for. A light that
 * missed a write has not moved. Readings are results of `pickAttributes`.
 */
export function createWriteHistory() {
  // Each is `{state, sentAt, isFinal}`, where `state` is the whole result.
  let writes = [];
  // Each is `{state, expiresAt}`: a past state that a late report can still carry.
  let staleStates = [];
  let lastReading = null;
  const sentTimes = {};

  /** @param {boolean} isFinal Whether it is the last write of a release. */
  function recordWrite(attributes, now, isFinal = false) {
    const previousState = writes.at(-1)?.state ?? lastReading ?? {};
    const state = applyAttributes(previousState, attributes);
    Object.keys(attributes).forEach(name => {
      sentTimes[name] = now;
    });
    const isRepeat =
      isFinal &&
      (writes.at(-1)?.isFinal ?? true) &&
      isMatchingState(state, previousState);
    if (isRepeat) {
      return;
    }
    if (writes.length === 0) {
      staleStates.push({state: previousState, expiresAt: now + STALE_STATE_MS});
    }
    writes.push({state, sentAt: now, isFinal});
    writes.splice(0, writes.length - MAX_WRITE_COUNT);
  }

  // The write before the oldest unsettled one is where its fade started.
  const listUnsettledStates = now =>
    writes
      .filter((_, index) => !(now - writes[index + 1]?.sentAt > SETTLE_MS))
      .map(write => write.state);

  function listOutsideChanges(reading, now) {
    const change = {previous: lastReading, reading};
    const unsettledStates = listUnsettledStates(now);
    const movedNames = listMismatches(reading, lastReading);
    const names = movedNames.filter(
      name => !isTransientValue(name, change, unsettledStates),
    );
    const isOwnChange =
      names.length === 0 ||
      writes.some(({state}) =>
        names.every(name => isWrittenValue(name, change, state)),
      );
    return isOwnChange ? [] : movedNames;
  }

  /** A light that has reached a final state is done with the writes before it. */
  function discardWrites(reading, now, isReport) {
    const index = writes.findIndex(
      ({state, isFinal}) => isFinal && isMatchingState(state, reading),
    );
    if (index >= 0 && !isMatchingState(reading, lastReading)) {
      const pastWrites = writes.splice(0, index + 1);
      // Reports arrive in order, but a read can overtake them.
      for (const {state, sentAt} of isReport
        ? pastWrites.slice(0, -1)
        : pastWrites) {
        staleStates.push({state, expiresAt: sentAt + MAX_REPORT_DELAY_MS});
      }
    }
    writes = writes.filter(({sentAt}) => now - sentAt <= MAX_REPORT_DELAY_MS);
  }

  /** Returns the names of the attributes that someone else has changed. */
  function recordReading(reading, now, isReport) {
    lastReading ??= reading;
    staleStates = staleStates.filter(({expiresAt}) => now < expiresAt);
    const names = listOutsideChanges(reading, now);
    const isStale =
      names.length > 0 &&
      staleStates.some(({state}) => isMatchingState(state, reading));
    if (isStale) {
      return [];
    }
    discardWrites(reading, now, isReport);
    lastReading = reading;
    return names;
  }

  return {
    recordWrite,
    recordReading,
    isSettled: (name, now) => !(now - sentTimes[name] < SETTLE_MS),
    /** Returns the newest written state that a reading may not reflect yet. */
    getUnconfirmedState: () => writes.at(-1)?.state ?? null,
    getLastReading: () => lastReading,
  };
}
