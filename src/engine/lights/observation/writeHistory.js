import {applyAttributes, isMatchingState, listMismatches} from '../lightStates';
import {isTransientValue, isWrittenValue} from './changeAttribution';

/** The longest time that a write is expected to take to arrive and fade in. */
export const SETTLE_MS = 2500;
const MAX_REPORT_DELAY_MS = 15000;
// After a first write, a cloud can report the earlier state once more.
const STALE_STATE_MS = 5000;
const MAX_WRITE_COUNT = 500;

/**
 * Distinguishes the engine's writes to one light from outside changes. An
 * outside change is an attribute that differs from the previous reading, and
 * matches neither a recent write nor a fade. A lost write is therefore not one.
 * Readings and states are LightAttributes.
 */
export function createWriteHistory() {
  // Each is `{state, sentAt, isFinal}`, where `state` includes the earlier writes.
  const writes = [];
  // Each is `{state, expiresAt}`: a past state that a late report can still carry.
  let staleStates = [];
  let lastReading = null;
  const sentTimes = {};

  const getExpectedState = () => writes.at(-1)?.state ?? lastReading ?? {};

  /** @param {boolean} isFinal Whether it is the last write of a release. */
  function recordWrite(attributes, now, isFinal = false) {
    const previousState = getExpectedState();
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
  function listUnsettledStates(now) {
    const index = writes.findLastIndex(({sentAt}) => now - sentAt > SETTLE_MS);
    return writes.slice(Math.max(0, index)).map(write => write.state);
  }

  function listOutsideChanges(reading, now) {
    // The common case: a bulb reports the write that it has just received.
    if (isMatchingState(reading, getExpectedState())) {
      return [];
    }
    const change = {previous: lastReading, reading};
    const unsettledStates = listUnsettledStates(now);
    const changedNames = listMismatches(reading, lastReading);
    const names = changedNames.filter(
      name => !isTransientValue(name, change, unsettledStates),
    );
    const isEngineChange =
      names.length === 0 ||
      writes.some(({state}) =>
        names.every(name => isWrittenValue(name, change, state)),
      );
    return isEngineChange ? [] : changedNames;
  }

  /** Discards expired writes, and those up to a final write that `reading` matches. */
  function discardWrites(reading, now, isReport) {
    const index = writes.findIndex(
      write => write.isFinal && isMatchingState(write.state, reading),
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
    while (writes.length > 0 && now - writes[0].sentAt > MAX_REPORT_DELAY_MS) {
      writes.shift();
    }
  }

  /** Returns the names of the attributes that have an outside change. */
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
    getExpectedState,
    getLastReading: () => lastReading,
  };
}
