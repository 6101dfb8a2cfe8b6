import {fileURLToPath} from 'node:url';
import {runner} from 'node-pg-migrate';

/** Applies pending migrations. Concurrent instances wait on an advisory lock. */
export async function runMigrations({databaseUrl, logger}) {
  await runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'pgmigrations',
    advisoryLockMode: 'wait',
    logger,
  });
}
