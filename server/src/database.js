import pg from 'pg';

import {
  DATABASE_CONNECT_TIMEOUT_MS,
  DATABASE_QUERY_TIMEOUT_MS,
} from './constants.js';
import {UnavailableError} from './errors.js';

const GRANT_SQL = `
  INSERT INTO entitlement (store, payment_id, install_id, unlocked, verified_at)
  VALUES ($1, $2, $3, true, now())
  ON CONFLICT (store, payment_id, install_id)
  DO UPDATE SET unlocked = true, verified_at = now()
  RETURNING verified_at`;

const REVOKE_SQL = `
  UPDATE entitlement SET unlocked = false, verified_at = now()
  WHERE store = $1 AND payment_id = $2`;

/** Opens a connection pool. A failed query rejects with UnavailableError. */
export function openDatabase({databaseUrl, logger}) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_CONNECT_TIMEOUT_MS,
    query_timeout: DATABASE_QUERY_TIMEOUT_MS,
  });
  // A database restart fails the idle connections, and an unhandled 'error'
  // event would end the process. The pool reconnects on the next query.
  pool.on('error', error => {
    logger.warn(`Idle database connection failed: ${error.message}`);
  });

  async function runQuery(sql, parameters) {
    try {
      return await pool.query(sql, parameters);
    } catch (error) {
      throw new UnavailableError(
        `Database query failed: ${error.message || error.code}`,
      );
    }
  }

  return {
    checkConnection: () => runQuery('SELECT 1'),

    /** @returns {Promise<Date>} The row's `verified_at`. */
    async grantEntitlement({store, paymentId, installId}) {
      const {rows} = await runQuery(GRANT_SQL, [store, paymentId, installId]);
      return rows[0].verified_at;
    },

    revokeEntitlements: ({store, paymentId}) =>
      runQuery(REVOKE_SQL, [store, paymentId]),

    close: () => pool.end(),
  };
}
