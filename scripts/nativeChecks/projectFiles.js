import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

const GENERATED_DIRECTORY_PATTERN =
  /^(\..*|build|DerivedData|Pods|xcuserdata)$/;

/** Reads a file by its path from the project root. */
export const readText = filePath =>
  readFileSync(path.resolve(PROJECT_ROOT, filePath), 'utf8');

/**
 * Lists the files under `directory` that match `pattern`, sorted, as paths from
 * the project root. Build output is excluded.
 */
export function listFiles(directory, pattern) {
  const entries = readdirSync(path.join(PROJECT_ROOT, directory), {
    withFileTypes: true,
  });
  const filePaths = [];
  for (const entry of entries) {
    const entryPath = path.posix.join(directory, entry.name);
    if (entry.isFile() && pattern.test(entryPath)) {
      filePaths.push(entryPath);
    } else if (
      entry.isDirectory() &&
      !GENERATED_DIRECTORY_PATTERN.test(entry.name)
    ) {
      filePaths.push(...listFiles(entryPath, pattern));
    }
  }
  return filePaths.sort();
}

/** Returns the first capture group of each match of the global `pattern`. */
export const findCaptures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);
