import { execFile, spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { FROM_SOURCE, startServerProcess } from '@/scripts/server-process';

const SLOW_MACHINE_TIMEOUT_MS = 400_000;

/** A launcher that puts `folder` on a small disk in memory, which only the launched process sees. */
export function onSmallDisk(folder: string, megabytes: number) {
  // The shell stays in the folder that the mount covers, and copies from there.
  const script = `(cd "$0" && mount -t tmpfs -o size=${megabytes}m tmpfs "$0" && cp -r . "$0") && exec "$@"`;
  return ['unshare', '-rm', 'sh', '-c', script, folder];
}

/** A launcher that first runs a script of this folder in the server's process. */
export const preloading = (script: string) => [
  'env',
  `NODE_OPTIONS=--require ${JSON.stringify(join(__dirname, script))}`,
];

export const testIfRuns = ([program, ...args]: string[]) => (spawnSync(program, args).status === 0 ? test : test.skip);

/** Containers often allow a namespace and then refuse the mount, so the whole of it is tried. */
export function testIfSmallDisk() {
  const folder = mkdtempSync(join(tmpdir(), 'glucose-log-'));
  const testOrSkip = testIfRuns([...onSmallDisk(folder, 1), 'true']);
  rmSync(folder, { recursive: true });
  return testOrSkip;
}

/** Gives each test a data folder, and ends the servers that it starts there, even one that hangs. */
export function processesForTests() {
  jest.setTimeout(SLOW_MACHINE_TIMEOUT_MS);
  const started = [];
  const command = () => [...FROM_SOURCE, '--data', processes.folder];
  const processes = {
    folder: '',
    /** `launcher` is a command that runs the rest of its arguments. */
    start(url?: string, launcher: string[] = []) {
      const killer = new AbortController();
      const server = startServerProcess([...launcher, ...command()], url, killer.signal);
      started.push(() => {
        killer.abort();
        return server.then(({ stop }) => stop()).catch(() => undefined);
      });
      return server;
    },
    async killAll() {
      await Promise.all(started.splice(0).map((kill) => kill()));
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
    await processes.killAll();
    rmSync(processes.folder, { recursive: true });
  });
  return processes;
}
