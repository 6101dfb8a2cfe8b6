// Reconciles the scheduler's sent state of a light with its readings.
import {listMismatches, pickAttributes} from '../lightStates';

export const UNKNOWN_ATTRIBUTES = {
  brightness: null,
  hue: null,
  saturation: null,
};

// While a light is off, it can ignore the other attributes.
const pickValues = (names, getValue) => ({
  ...(names.includes('on') && UNKNOWN_ATTRIBUTES),
  ...Object.fromEntries(names.map(name => [name, getValue(name)])),
});

/**
 * Returns `state` with null, for unknown, in each attribute that differs from a
 * recent write, since the read may be older than that write.
 */
export function getInitialState(light, state, history) {
  const writtenState = history.getUnconfirmedState();
  const names = writtenState
    ? listMismatches(pickAttributes(light, state), writtenState)
    : [];
  return {...state, ...pickValues(names, () => null)};
}

/**
 * Returns the reported value of each attribute whose write was lost, or null
 * if there is none.
 * @param {Observation} observation
 */
export function getLostAttributes(observation, sentState, history) {
  const {light, state, isBelowFloor} = observation;
  const names = listMismatches(
    pickAttributes(light, sentState),
    pickAttributes(light, state),
  ).filter(name => isBelowFloor || history.isSettled(name, performance.now()));
  return names.length > 0 ? pickValues(names, name => state[name]) : null;
}
