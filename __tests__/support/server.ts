import { randomUUID } from 'node:crypto';

import { Client } from 'pg';

import { createAccount } from '@/server/account/accounts';
import { startSession } from '@/server/account/sessions';
import { buildServer, type ServerOptions } from '@/server/app';
import { type Database, openDatabase } from '@/server/database';
import { Api } from '@/services/api/client';

export const PASSWORD = 'correct horse';
export const anEmail = () => `${randomUUID()}@example.org`;

/** A PostgreSQL server in which tests may create databases. `.ci/run` starts one. */
const POSTGRES_URL = process.env.TEST_POSTGRES_URL;
export const ENGINES = POSTGRES_URL ? ['SQLite', 'PostgreSQL'] : ['SQLite'];

/** A new PostgreSQL database, or nothing for the embedded one. */
export async function newDatabaseUrl(engine: string) {
  if (engine === 'SQLite') return undefined;
  const url = new URL(POSTGRES_URL!);
  url.pathname = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new Client(POSTGRES_URL);
  await admin.connect();
  await admin.query(`create database ${url.pathname.slice(1)}`).finally(() => admin.end());
  return url.href;
}

export async function signUp(origin: string) {
  const email = anEmail();
  const session = await new Api(origin).signUp({ email, password: PASSWORD });
  return { ...session, email, api: new Api(origin, session.token) };
}

/** Made in the database, because sign-up is slow and rate limited on purpose. It has no password. */
export async function anAccount({ origin, database: { db } }: { origin: string; database: Database }) {
  const session = await startSession(db, (await createAccount(db, anEmail(), ''))!);
  return { ...session, api: new Api(origin, session.token) };
}

/** The real server on loopback, for the length of a `describe` or a file. */
export function serverForTests(engine = 'SQLite', options: ServerOptions = {}) {
  const running = {} as { origin: string; database: Database; logged: string[]; close(): Promise<void> };
  beforeAll(async () => {
    const database = await openDatabase({ url: await newDatabaseUrl(engine) });
    const logged: string[] = [];
    const server = await buildServer({ database, log: { write: (line) => logged.push(line) }, ...options });
    const origin = await server.listen({ port: 0, host: '127.0.0.1' });
    Object.assign(running, { origin, database, logged, close: () => server.close().then(database.close) });
  });
  beforeEach(async () => void (await running.database.db.deleteFrom('attempts').execute()));
  afterAll(() => running.close());
  return running;
}
