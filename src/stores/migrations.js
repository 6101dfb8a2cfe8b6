import {createMigrate} from 'redux-persist';

export const STORE_VERSION = 1;

/**
 * Migrations by slice key, then by the version that each one produces:
 * `{scenes: {2: state => ({...state})}}`.
 */
const MIGRATIONS = {};

/**
 * Upgrades a stored slice to STORE_VERSION.
 * @throws {RangeError} If its version is missing or newer than STORE_VERSION.
 */
export async function migrateSlice(key, storedState) {
  if (storedState === undefined) {
    return undefined;
  }
  const version = storedState._persist?.version;
  if (!Number.isInteger(version) || version > STORE_VERSION) {
    throw new RangeError(
      `version of slice "${key}" must be 1-${STORE_VERSION}, got ${version}`,
    );
  }
  const runMigrations = createMigrate(MIGRATIONS[key] ?? {});
  return runMigrations(storedState, STORE_VERSION);
}
