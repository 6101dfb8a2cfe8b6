// Converts between a slice's state and its items: texts by storage key.
import {KEY_PREFIX} from 'redux-persist';
import * as v from 'valibot';

export const FORMAT_VERSION = 2;
const READABLE_VERSIONS = [1, FORMAT_VERSION];
// Each pass moves up one level of nesting, so only a faulty schema needs more.
const MAX_REPAIR_PASS_COUNT = 10;

const mapValues = (object, convertValue) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, convertValue(value)]),
  );

export const getSliceKey = slice => KEY_PREFIX + slice.name;

export const getRecordKeyPrefix = slice => `${getSliceKey(slice)}:`;

// redux-persist's encoding: a JSON object whose values are JSON texts.
function serializeState(state) {
  const _persist = {version: FORMAT_VERSION, rehydrated: true};
  return JSON.stringify(mapValues({...state, _persist}, JSON.stringify));
}

/** @returns {Map<string, string>} One item, or one for each record of `slice.splitField`. */
export function convertStateToItems(slice, state) {
  const {splitField} = slice;
  if (!splitField) {
    return new Map([[getSliceKey(slice), serializeState(state)]]);
  }
  return new Map(
    Object.entries(state[splitField]).map(([id, record]) => [
      getRecordKeyPrefix(slice) + id,
      serializeState({[splitField]: {[id]: record}}),
    ]),
  );
}

/** Combines the states of a slice's items. With none, returns its defaults. */
export function mergeItemStates({schema, splitField}, states) {
  if (!splitField) {
    return states[0] ?? v.parse(schema, {});
  }
  const records = states.map(state => state[splitField]);
  return {[splitField]: Object.assign({}, ...records)};
}

// An undefined value takes its default. Without one, it is invalid again in the
// next pass, which then clears its parent.
function clearInvalidValue(fields, {path}) {
  const keys = path
    .filter(({origin, value}) => origin === 'key' || value !== undefined)
    .map(({key}) => key);
  const invalidKey = keys.pop();
  const parent = keys.reduce((object, key) => object?.[key], fields);
  // An earlier issue can have cleared the parent.
  if (parent) {
    parent[invalidKey] = undefined;
  }
}

/**
 * Parses an item of any readable version. `schema` also migrates it, by adding
 * the defaults of newer fields and omitting retired ones.
 * @returns {{state: object, validationError: ?Error}} `validationError` is set
 *   if `state` had to be repaired.
 * @throws If `text` is not JSON of a readable version.
 */
export function parseItem(schema, text) {
  const {_persist, ...fields} = mapValues(JSON.parse(text), JSON.parse);
  if (!READABLE_VERSIONS.includes(_persist?.version)) {
    throw new RangeError(
      `version must be one of ${READABLE_VERSIONS}, got ${_persist?.version}`,
    );
  }
  let validationError = null;
  for (let passCount = 0; passCount < MAX_REPAIR_PASS_COUNT; passCount += 1) {
    const {success, output, issues} = v.safeParse(schema, fields);
    if (success) {
      return {state: output, validationError};
    }
    validationError ??= new v.ValiError(issues);
    issues.forEach(issue => clearInvalidValue(fields, issue));
  }
  throw validationError;
}
