import cors from '@fastify/cors';
import Fastify, { type FastifyInstance, LogController } from 'fastify';

import { DEFAULT_QUOTA_BYTES } from './account/quota';
import { type Caller, identifyCaller } from './account/sessions';
import { type Database, type Db, openDatabase } from './database';
import { answerError } from './errors';
import { accountRoutes, signInRoutes } from './routes/accounts';
import { backupRoutes } from './routes/backups';
import { drugRoutes } from './routes/drugs';
import { sendEndedLinkPage } from './routes/ended-link-page';
import { reportDownloadRoutes, reportLinkRoutes } from './routes/reports';
import { syncRoutes } from './routes/sync';
import { serveWebApp } from './routes/web-app';
import { tidy } from './tidy';
import { SLOWEST_UPLOAD_MS } from './uploads/files';

declare module 'fastify' {
  interface FastifyInstance {
    /** Whether the server's owner has said which proxies to believe. */
    isProxyNamed: boolean;
  }
  interface FastifyRequest {
    db: Db;
    withSpareRoom: Database['withSpareRoom'];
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
  /** Addresses of proxies whose X-Forwarded-For is believed, separated by commas. By default, this machine. */
  trustProxy?: string;
  /** What each account may store. */
  quotaBytes?: number;
  log?: { write(line: string): void };
}

const SMALL_BODY_BYTES = 10_000;
const SAFETY_HEADERS = {
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'SAMEORIGIN',
  'referrer-policy': 'no-referrer',
};

async function signedInRoutes(
  api: FastifyInstance,
  { quotaBytes, tidyNow }: { quotaBytes: number; tidyNow(): Promise<void> },
): Promise<void> {
  // Runs before the body is read, so that a stranger cannot make the server hold a large one.
  api.addHook('onRequest', async (request) => {
    request.caller = { ...(await identifyCaller(request.db, request.headers.authorization)), quotaBytes };
  });
  accountRoutes(api, tidyNow);
  await api.register(syncRoutes);
  await api.register(backupRoutes);
  await api.register(reportLinkRoutes);
}

export async function buildServer(options: ServerOptions = {}): Promise<FastifyInstance> {
  const { webRoot, database, isSignUpOpen = true, trustProxy, quotaBytes = DEFAULT_QUOTA_BYTES, log } = options;
  const server = Fastify({
    forceCloseConnections: true,
    bodyLimit: SMALL_BODY_BYTES,
    requestTimeout: SLOWEST_UPLOAD_MS,
    trustProxy: trustProxy ?? 'loopback',
    // A request's address can hold a link's token, a name or a medicine, so requests are not logged.
    logController: new LogController({ disableRequestLogging: true }),
    logger: log && { level: 'warn', stream: log },
    // An address that cannot be decoded reaches no route and no hook.
    frameworkErrors(error, request, reply) {
      reply.headers(SAFETY_HEADERS);
      return request.url.startsWith('/media/') ? sendEndedLinkPage(reply) : answerError(error, request, reply);
    },
  });
  server.decorate('isProxyNamed', trustProxy !== undefined);
  server.setErrorHandler(answerError);
  server.addHook('onRequest', async (_request, reply) => void reply.headers(SAFETY_HEADERS));
  // There are no cookies, so a page on another origin gains nothing unless it has been given a token.
  await server.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'], maxAge: 7200 });

  if (webRoot) await serveWebApp(server, webRoot);

  let inMemory: Promise<Database> | undefined;
  const getDatabase = async (): Promise<Database> => database ?? (inMemory ??= openDatabase());
  const tidyNow = async (): Promise<void> => tidy(await getDatabase(), server.log);
  server.addHook('onClose', async () => (await inMemory)?.close());
  await server.register(async (api) => {
    api.addHook('onRequest', async (request, reply) => {
      reply.header('cache-control', 'no-store');
      const { db, withSpareRoom } = await getDatabase();
      Object.assign(request, { db, withSpareRoom });
    });
    signInRoutes(api, isSignUpOpen);
    reportDownloadRoutes(api);
    drugRoutes(api);
    await api.register(signedInRoutes, { quotaBytes, tidyNow });
  });
  return server;
}
