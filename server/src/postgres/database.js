import { DatabaseError, Pool } from 'pg';

import { Refusal } from '../../protocol/index.js';

// SQLSTATE classes that mean a mistake of ours: bad data, a broken constraint, bad SQL.
const OUR_FAULT = /^(22|23|42)/;

/** A silent database is given up on before the app gives up on the server. */
export const connectionTo = (connectionString) => ({
  connectionString,
  application_name: 'legroom',
  connectionTimeoutMillis: 3000,
  statement_timeout: 3000,
  query_timeout: 4000,
  // Frees the locks of a process that vanished in mid-transaction.
  idle_in_transaction_session_timeout: 5000,
});

/** A pool on which an outage shows as the Refusal 'unavailable'. */
export function openDatabase(url) {
  const pool = new Pool(connectionTo(url));
  // A broken connection fails its query or leaves the pool; unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  async function transaction(work) {
    const client = await pool.connect().catch(refuseIfOutage);
    const query = queryOn(client);
    try {
      await query('BEGIN');
      const result = await work(query);
      await query('COMMIT');
      client.release();
      return result;
    } catch (error) {
      // Not awaited, as a silent database would delay the refusal. An error discards the client.
      client.query('ROLLBACK').then(() => client.release(), client.release);
      throw error;
    }
  }

  return { query: queryOn(pool), transaction, close: () => pool.end() };
}

const queryOn = (connection) => (statement) => connection.query(statement).catch(refuseIfOutage);

function refuseIfOutage(cause) {
  if (cause instanceof DatabaseError && OUR_FAULT.test(cause.code)) throw cause;
  throw new Refusal('unavailable', { cause });
}
