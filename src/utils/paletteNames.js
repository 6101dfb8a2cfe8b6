import {PALETTE_NAME_LENGTH} from '../constants/limits';

function appendSuffix(name, suffix) {
  const codePoints = Array.from(name).slice(
    0,
    PALETTE_NAME_LENGTH.max - suffix.length,
  );
  return codePoints.join('').trimEnd() + suffix;
}

/**
 * Returns the first of "`name` copy", "`name` copy 2", … that is not in
 * `existingNames`. `name` is truncated to keep the result within the limit.
 */
export function createDuplicateName(name, existingNames) {
  let duplicateName = appendSuffix(name, ' copy');
  for (let number = 2; existingNames.includes(duplicateName); number += 1) {
    duplicateName = appendSuffix(name, ` copy ${number}`);
  }
  return duplicateName;
}
