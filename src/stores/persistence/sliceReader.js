import {getRecordKeyPrefix, getSliceKey, parseItem} from './format';

/**
 * The outcome of reading one storage key.
 * @typedef {object} ReadResult
 * @property {string} key
 * @property {string} [text] Absent if the read failed.
 * @property {object} [state] Absent if `error` is set.
 * @property {Error} [error] Why the item could not be read or parsed.
 * @property {?Error} [validationError] Why `state` had to be repaired.
 */

async function readItem(storage, slice, key) {
  let text;
  try {
    text = await storage.getItem(key);
    return text === null ? null : {key, text, ...parseItem(slice.schema, text)};
  } catch (error) {
    return {key, text, error};
  }
}

async function listKeys(storage, slice) {
  const storedKeys = slice.splitField ? await storage.getAllKeys() : [];
  // Version 1 stored a split slice under its slice key, like any other.
  return [
    getSliceKey(slice),
    ...storedKeys.filter(key => key.startsWith(getRecordKeyPrefix(slice))),
  ];
}

/** @returns {Promise<ReadResult[]>} One for each stored item of `slice`. Never rejects. */
export async function readSlice(storage, slice) {
  try {
    const keys = await listKeys(storage, slice);
    const results = keys.map(key => readItem(storage, slice, key));
    return (await Promise.all(results)).filter(Boolean);
  } catch (error) {
    return [{key: getSliceKey(slice), error}];
  }
}
