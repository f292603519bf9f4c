import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { type DatabaseLocation, openDatabase } from './database';
import { readDrugLabels, storeDrugs } from './drug-labels';
import { serve } from './serve';

const USAGE = `Usage: glucose-log [options]
       glucose-log load-drugs [--data DIR] FILE...

Serves the Glucose Log web app and its API, or loads medicine names from
openFDA's drug-label downloads (.json.zip or .json).

  --port N            Port to listen on (default 8081)
  --host ADDRESS      Address to listen on (default 127.0.0.1)
  --data DIR          Folder for the embedded database (default ./data)
  --trust-proxy LIST  Addresses of your reverse proxies, separated by commas
  --no-sign-up        Refuse new accounts

With DATABASE_URL set, it uses that PostgreSQL database in place of --data.`;

const OPTIONS = {
  port: { type: 'string', default: '8081' },
  host: { type: 'string', default: '127.0.0.1' },
  data: { type: 'string', default: 'data' },
  'trust-proxy': { type: 'string' },
  'no-sign-up': { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
} as const;

async function loadDrugs(location: DatabaseLocation, files: string[]): Promise<void> {
  if (files.length === 0) throw new Error('Name at least one openFDA drug-label file.');
  const database = await openDatabase(location);
  try {
    const found = await readDrugLabels(files);
    await storeDrugs(database.db, found);
    console.log(`Loaded ${found.length} names.`);
  } finally {
    await database.close();
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (values.help) return console.log(USAGE);
  const location = { url: process.env.DATABASE_URL, folder: resolve(values.data) };
  const [command, ...files] = positionals;
  if (command === 'load-drugs') return loadDrugs(location, files);
  if (command) throw new Error(`Unknown command "${command}". See glucose-log --help.`);
  const port = Number(values.port);
  if (!/^\d+$/.test(values.port) || port > 65_535) throw new Error('--port takes a number from 0 to 65535.');

  const address = await serve({
    location,
    port,
    host: values.host,
    // The same place from server/ in a checkout and from dist/server/ in the package.
    webRoot: join(__dirname, '..', __filename.endsWith('.ts') ? 'dist' : '', 'web'),
    trustProxy: values['trust-proxy'],
    isSignUpOpen: !values['no-sign-up'],
  });
  console.log(`Glucose Log is at ${address} (Ctrl+C stops it)`);
}

main().catch((error: NodeJS.ErrnoException) => {
  console.error(error.message || error.code);
  process.exit(1);
});
