import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { FROM_SOURCE, startServerProcess } from '@/scripts/server-process';

/** Gives each test a data folder, and stops the servers that it starts there. */
export function processesForTests() {
  const started = [];
  const command = () => [...FROM_SOURCE, '--data', processes.folder];
  const processes = {
    folder: '',
    /** `launcher` is a command that runs the rest of its arguments. */
    async start(url?: string, launcher: string[] = []) {
      const server = await startServerProcess([...launcher, ...command()], url);
      started.push(server);
      return server;
    },
    async run(operands: string[], url = '') {
      const [program, ...args] = [...command(), ...operands];
      return (await promisify(execFile)(program, args, { env: { ...process.env, DATABASE_URL: url } })).stdout;
    },
    /** The bytes of every file in the folder. */
    textOnDisk: () =>
      readdirSync(processes.folder, { recursive: true, encoding: 'utf8' })
        .map((name) => join(processes.folder, name))
        .map((path) => (statSync(path).isFile() ? readFileSync(path, 'latin1') : ''))
        .join(),
  };
  beforeEach(() => void (processes.folder = mkdtempSync(join(tmpdir(), 'glucose-log-'))));
  afterEach(async () => {
    await Promise.all(started.splice(0).map((server) => server.stop()));
    rmSync(processes.folder, { recursive: true });
  });
  return processes;
}
