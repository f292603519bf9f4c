import { HOUR_MS } from '@/src/domain/time/wall-clock';

import { buildServer, type ServerOptions } from './app';
import { type DatabaseLocation, openDatabase } from './database';
import { tidy } from './tidy';

interface ServeOptions extends Omit<ServerOptions, 'database' | 'log'> {
  location: DatabaseLocation;
  host: string;
  port: number;
}

/** Serves until the process is told to stop, and gives the address. */
export async function serve({ location, host, port, ...options }: ServeOptions): Promise<string> {
  const database = await openDatabase(location);
  const server = await buildServer({ ...options, database, log: process.stderr });
  await tidy(database, server.log);
  const tidying = setInterval(() => tidy(database, server.log), HOUR_MS);
  const stop = async (): Promise<void> => {
    clearInterval(tidying);
    await server.close();
    await database.close();
  };
  const address = await server.listen({ host, port }).catch(async (error: unknown) => {
    await stop();
    throw error;
  });
  // Under npm, Ctrl+C arrives twice.
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop()));
  return address;
}
