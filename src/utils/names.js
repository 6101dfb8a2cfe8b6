import {getComparisonKey, normalizeText, truncateText} from './text';

/**
 * Returns the first of "`name` copy", "`name` copy 2", … that none of `records`
 * has. `name` is truncated to keep the result within `lengthRange.max`.
 */
export function createDuplicateName(name, records, lengthRange) {
  const existingKeys = new Set(
    records.map(record => getComparisonKey(record.name)),
  );
  const appendSuffix = suffix =>
    normalizeText(truncateText(name, lengthRange.max - suffix.length) + suffix);

  let duplicateName = appendSuffix(' copy');
  for (
    let number = 2;
    existingKeys.has(getComparisonKey(duplicateName));
    number += 1
  ) {
    duplicateName = appendSuffix(` copy ${number}`);
  }
  return duplicateName;
}

/** Returns whether one of `records`, other than `record`, has its name. */
export function hasNameConflict(record, records) {
  const nameKey = getComparisonKey(record.name);
  return records.some(
    ({id, name}) => id !== record.id && getComparisonKey(name) === nameKey,
  );
}
