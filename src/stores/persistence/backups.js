import {KEY_PREFIX} from 'redux-persist';

export const MAX_BACKUP_COUNT = 3;
const TIMESTAMP_SUFFIX = /:\d+$/;

/** Stores `text` as a backup of `key`, and removes that key's oldest backups beyond MAX_BACKUP_COUNT. */
export async function saveBackup(storage, {key, text}) {
  const baseKey = key.replace(KEY_PREFIX, 'backup:');
  const expiredKeys = (await storage.getAllKeys())
    .filter(storedKey => storedKey.replace(TIMESTAMP_SUFFIX, '') === baseKey)
    .sort()
    .reverse()
    .slice(MAX_BACKUP_COUNT - 1);
  for (const expiredKey of expiredKeys) {
    await storage.removeItem(expiredKey);
  }
  await storage.setItem(`${baseKey}:${Date.now()}`, text);
}
