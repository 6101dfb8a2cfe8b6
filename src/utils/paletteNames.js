import {PALETTE_NAME_LENGTH} from '../constants/limits';
import {truncateText} from './text';

const appendSuffix = (name, suffix) =>
  truncateText(name, PALETTE_NAME_LENGTH.max - suffix.length) + suffix;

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

/** Returns whether a palette other than `palette` has its name, ignoring case. */
export const hasNameConflict = (palette, palettes) =>
  palettes.some(
    ({id, name}) =>
      id !== palette.id && name.toLowerCase() === palette.name.toLowerCase(),
  );
