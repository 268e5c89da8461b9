import { CamelCasePlugin, CompiledQuery, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { limitByKey, type KeyedLimiter } from '../limitByKey';
import { isReadOnlyError } from './errors';
import type { Tables } from './tables';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5000;

/**
 * A stalled process loses its transaction, and with it the store lock, after 30 seconds. JIT compilation is off because
 * it takes longer than the queries for which the planner would choose it once the history is large.
 */
const SESSION_SETTINGS_SQL = `
  select set_config('idle_in_transaction_session_timeout', '30s', false), set_config('jit', 'off', false)
`;

/** The database or one of its transactions. */
export type Executor = Kysely<Tables>;

export type Database = Executor & {
  /** Serves the work that is not a Kysely query, such as LISTEN. */
  pool: pg.Pool;
  /** Runs one write at a time for each store id, so that the writes of a store use one connection of `pool`. */
  queueStoreWrite: KeyedLimiter;
};

/** Rows have the wire format's types: dates and timestamps are ISO 8601 strings, and bigint sums are numbers. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, TIMESTAMPTZ, INT8, NUMERIC } = pg.types.builtins;
  const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(DATE, String);
  parsers.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(String(text)).toISOString());
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(NUMERIC, Number);
  return parsers;
}

/** An 'error' event without a listener ends the process. The affected query rejects, and the pool discards the client. */
function ignoreConnectionError(): void {}

/**
 * A session can stay read-only after the database accepts writes again: it keeps its initial settings, and a failover
 * leaves it on the former primary. The pool discards a client that is ended on release.
 */
function discardReadOnlyConnections(pool: pg.Pool): void {
  const readOnlyClients = new WeakSet<pg.PoolClient>();
  pool.on('connect', (client) => {
    client.connection.on('errorMessage', (error: Error) => {
      if (isReadOnlyError(error)) readOnlyClients.add(client);
    });
  });
  pool.on('release', (_error, client) => {
    if (readOnlyClients.has(client)) void client.end();
  });
}

/** Throws a one-line error that names DATABASE_URL when the database is unreachable. */
export async function connectDatabase(databaseUrl: string): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types: createTypeParsers(),
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  discardReadOnlyConnections(pool);

  const dialect = new PostgresDialect({
    pool,
    async onCreateConnection(connection) {
      await connection.executeQuery(CompiledQuery.raw(SESSION_SETTINGS_SQL));
    },
  });
  const kysely = new Kysely<Tables>({ dialect, plugins: [new CamelCasePlugin()] });
  await sql`select 1`.execute(kysely).catch((error: NodeJS.ErrnoException) => {
    throw new Error(`Cannot connect to PostgreSQL (${error.message || error.code}). Check DATABASE_URL.`);
  });
  return Object.assign(kysely, { pool, queueStoreWrite: limitByKey(1) });
}
