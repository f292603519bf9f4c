import { spawn } from 'node:child_process';
import { once } from 'node:events';

export interface ServerProcess {
  origin: string;
  pid: number;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** The server's command line, run from the sources in a single process. */
export const FROM_SOURCE = [process.execPath, '--import', 'tsx', 'server/cli.ts'];

/**
 * Starts a server on a free loopback port, for tests and benchmarks. Rejects with its message if it exits first.
 * `kill` ends it at any time, also while it starts.
 */
export function startServerProcess(
  [program, ...args]: string[],
  databaseUrl = '',
  kill?: AbortSignal,
): Promise<ServerProcess> {
  const child = spawn(program, [...args, '--port', '0'], { env: { ...process.env, DATABASE_URL: databaseUrl } });
  kill?.addEventListener('abort', () => child.kill('SIGKILL'));
  const closed = once(child, 'close');
  let complaints = '';
  child.stderr.on('data', (chunk: Buffer) => (complaints += chunk));
  const stop = async (signal: NodeJS.Signals = 'SIGTERM'): Promise<void> => {
    child.kill(signal);
    await closed;
  };
  return new Promise((resolve, reject) => {
    closed.then(() => reject(new Error(complaints)), reject);
    child.stdout.on('data', (chunk: Buffer) => {
      const origin = /http:\S+/.exec(String(chunk))?.[0];
      if (origin) resolve({ origin, pid: child.pid as number, stop });
    });
  });
}
