import type { Socket } from 'node:net';

import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool, type PoolClient, TypeOverrides, types } from 'pg';

import { migrate } from './migrate';
import type { Database, Db, Tables } from './tables';

/** How long a connection in use may stay silent. A device gives up on its request after 45 seconds. */
const SILENCE_LIMIT_MS = 30_000;
const NO_LIMIT = 0;
const KEEP_ALIVE_SECONDS = 10;

/** Set by statement: a pooler such as PgBouncer refuses a connection that asks for them at its start. */
const sessionSettings = (silenceLimitMs: number): string =>
  Object.entries({
    // Whoever waited for an account's lock must go on to see what its holder wrote.
    default_transaction_isolation: "'read committed'",
    // A lost connection's locks are freed before those who wait for them give up.
    idle_in_transaction_session_timeout: Math.round(silenceLimitMs * 0.5),
    statement_timeout: Math.round(silenceLimitMs * 0.9),
    tcp_keepalives_idle: KEEP_ALIVE_SECONDS,
    tcp_keepalives_interval: KEEP_ALIVE_SECONDS,
  })
    .map(([name, value]) => `set ${name} = ${value}`)
    .join('; ');

const socketOf = (client: PoolClient): Socket => client.connection.stream as Socket;

function connect(url: string, silenceLimitMs: number): Db {
  // Every bigint here is an instant, a position or a size, and fits a number.
  const numbers = new TypeOverrides();
  numbers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_SECONDS * 1000,
    types: numbers,
    onConnect(client) {
      // A dropped connection fails its query and is replaced. Unheard, the event would end the process.
      client.on('error', () => undefined);
      // pg's own query_timeout would hand the dead connection back to the pool.
      const socket = socketOf(client as PoolClient);
      socket.setTimeout(silenceLimitMs).on('timeout', () => socket.destroy());
      return client.query(sessionSettings(silenceLimitMs));
    },
  });
  pool.on('error', () => undefined);
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}

export async function hasPostgresData(url: string): Promise<boolean> {
  const db = connect(url, SILENCE_LIMIT_MS);
  const tables = await db.introspection.getTables().finally(() => db.destroy());
  return ['accounts', 'records', 'commits'].every((name) => tables.some((table) => table.name === name));
}

export async function openPostgres(url: string, silenceLimitMs = SILENCE_LIMIT_MS): Promise<Database> {
  // One statement of a migration may take as long as the data is large.
  const migrating = connect(url, NO_LIMIT);
  await migrate(migrating, 'postgres').finally(() => migrating.destroy());
  const db = connect(url, silenceLimitMs);
  return { db, compact: async () => undefined, withSpareRoom: (work) => work(), close: () => db.destroy() };
}
