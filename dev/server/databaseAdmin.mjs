import {randomUUID} from 'node:crypto';
import pg from 'pg';

import {applyPsqlDefaults} from '../../server/src/databaseUrl.js';

const DEFAULT_DATABASE_URL = 'postgresql:///emberbeat_dev';
const CONNECT_TIMEOUT_MS = 5000;
const UNKNOWN_DATABASE_CODE = '3D000';

/** Returns DATABASE_URL, or the local server's address as the current user. */
const getDevelopmentDatabaseUrl = () =>
  applyPsqlDefaults(
    process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
    process.env,
  );

export const getDatabaseName = databaseUrl =>
  new pg.Client(databaseUrl).database;

// The URL class rejects the valid socket form postgresql://user@/name?host=…
const replaceDatabaseName = (databaseUrl, name) =>
  databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

/** Runs one statement on a connection of its own and returns the rows. */
export async function queryDatabase(databaseUrl, sql, parameters) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** Runs one statement in the `postgres` database of `databaseUrl`'s server. */
export const queryMaintenanceDatabase = (databaseUrl, sql, parameters) =>
  queryDatabase(replaceDatabaseName(databaseUrl, 'postgres'), sql, parameters);

async function createDatabase(databaseUrl) {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryMaintenanceDatabase(databaseUrl, `CREATE DATABASE ${name}`);
}

/** Creates the development database if it does not exist; returns its URL. */
export async function ensureDevelopmentDatabase() {
  const databaseUrl = getDevelopmentDatabaseUrl();
  try {
    await queryDatabase(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_CODE) {
      throw error;
    }
    await createDatabase(databaseUrl);
  }
  return databaseUrl;
}

/** Creates an empty, uniquely named database beside the development one. */
export async function createTemporaryDatabase() {
  const name = `emberbeat_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(getDevelopmentDatabaseUrl(), name);
  await createDatabase(databaseUrl);

  async function dropDatabase() {
    const sql = `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`;
    await queryMaintenanceDatabase(databaseUrl, sql);
  }

  return {databaseUrl, dropDatabase};
}
