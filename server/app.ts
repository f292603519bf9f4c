import cors from '@fastify/cors';
import Fastify, { type FastifyInstance, LogController } from 'fastify';

import { type Caller, identifyCaller } from './auth/sessions';
import { type Database, type Db, openDatabase } from './database';
import { answerError } from './refusal';
import { accountRoutes, signInRoutes } from './routes/accounts';
import { backupRoutes } from './routes/backups';
import { drugRoutes } from './routes/drugs';
import { reportDownloadRoutes, reportUploadRoutes } from './routes/reports';
import { syncRoutes } from './routes/sync';
import { serveWebApp } from './routes/web-app';

declare module 'fastify' {
  interface FastifyRequest {
    db: Db;
    /** Set only on routes that need a token. */
    caller: Caller;
  }
}

export interface ServerOptions {
  /** Without it, only the API is served. */
  webRoot?: string;
  /** Stays the caller's to close. Without it, the server starts one in memory when first needed. */
  database?: Database;
  isSignUpOpen?: boolean;
  /** Addresses of proxies whose X-Forwarded-For is believed, separated by commas. */
  trustProxy?: string;
  log?: { write(line: string): void };
}

const SMALL_BODY_BYTES = 10_000;
const SLOWEST_UPLOAD_MS = 600_000;
const SAFETY_HEADERS = {
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'SAMEORIGIN',
  'referrer-policy': 'no-referrer',
};

async function signedInRoutes(api: FastifyInstance): Promise<void> {
  // Runs before the body is read, so that a stranger cannot make the server hold a large one.
  api.addHook('onRequest', async (request) => {
    request.caller = await identifyCaller(request.db, request.headers.authorization);
  });
  accountRoutes(api);
  syncRoutes(api);
  await api.register(backupRoutes);
  await api.register(reportUploadRoutes);
}

export async function buildServer(options: ServerOptions = {}): Promise<FastifyInstance> {
  const { webRoot, database, isSignUpOpen = true, trustProxy, log } = options;
  const server = Fastify({
    forceCloseConnections: true,
    bodyLimit: SMALL_BODY_BYTES,
    requestTimeout: SLOWEST_UPLOAD_MS,
    trustProxy,
    // A request's address can hold a link's token, a name or a medicine, so requests are not logged.
    logController: new LogController({ disableRequestLogging: true }),
    logger: log && { level: 'warn', stream: log },
  });
  server.setErrorHandler(answerError);
  server.addHook('onRequest', async (_request, reply) => void reply.headers(SAFETY_HEADERS));
  // There are no cookies, so a page on another origin gains nothing unless it has been given a token.
  await server.register(cors, { methods: ['GET', 'POST', 'PUT'], maxAge: 7200 });

  let inMemory: Promise<Database> | undefined;
  server.addHook('onClose', async () => (await inMemory)?.close());
  await server.register(async (api) => {
    api.addHook('onRequest', async (request, reply) => {
      reply.header('cache-control', 'no-store');
      request.db = (database ?? (await (inMemory ??= openDatabase()))).db;
    });
    signInRoutes(api, isSignUpOpen);
    reportDownloadRoutes(api);
    drugRoutes(api);
    await api.register(signedInRoutes);
  });

  if (webRoot) await serveWebApp(server, webRoot);
  return server;
}
