import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { DEFAULT_QUOTA_BYTES } from './account/quota';
import { loadDrugs, resetPassword } from './commands';
import { hasDatabase, locationName } from './database';
import { serve } from './serve';

const USAGE = `Usage: glucose-log [options]
       glucose-log load-drugs [--data DIR] FILE...
       glucose-log reset-password [--data DIR] EMAIL

Serves the Glucose Log web app and its API. load-drugs loads medicine names
from openFDA's drug-label downloads (.json.zip or .json). reset-password gives
an account a new random password, prints it, and signs out all its devices.

  --port N            Port to listen on (default 8081)
  --host ADDRESS      Address to listen on (default 127.0.0.1)
  --data DIR          Folder for the embedded database (default ./data)
  --trust-proxy LIST  Addresses of your reverse proxies, separated by commas
                      (default: this machine)
  --quota MB          What each account may store (default ${DEFAULT_QUOTA_BYTES / 1e6})
  --no-sign-up        Refuse new accounts

With DATABASE_URL set, it uses that PostgreSQL database in place of --data.`;

const OPTIONS = {
  port: { type: 'string', default: '8081' },
  host: { type: 'string', default: '127.0.0.1' },
  data: { type: 'string', default: 'data' },
  'trust-proxy': { type: 'string' },
  quota: { type: 'string', default: String(DEFAULT_QUOTA_BYTES / 1e6) },
  'no-sign-up': { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
} as const;

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (values.help) return console.log(USAGE);
  const location = { url: process.env.DATABASE_URL, folder: resolve(values.data) };
  const [command, ...operands] = positionals;
  if (command === 'load-drugs') return loadDrugs(location, operands);
  if (command === 'reset-password') return resetPassword(location, operands);
  if (command) throw new Error(`Unknown command "${command}". See glucose-log --help.`);
  const port = Number(values.port);
  if (!/^\d+$/.test(values.port) || port > 65_535) throw new Error('--port takes a number from 0 to 65535.');
  if (!/^[1-9]\d{0,8}$/.test(values.quota)) throw new Error('--quota takes a whole number of megabytes.');

  if (!(await hasDatabase(location))) console.log(`Starting a new database in ${locationName(location)}`);
  const address = await serve({
    location,
    port,
    host: values.host,
    // The same place from server/ in a checkout and from dist/server/ in the package.
    webRoot: join(__dirname, '..', __filename.endsWith('.ts') ? 'dist' : '', 'web'),
    trustProxy: values['trust-proxy'],
    quotaBytes: Number(values.quota) * 1e6,
    isSignUpOpen: !values['no-sign-up'],
  });
  console.log(`Glucose Log is at ${address} (Ctrl+C stops it)`);
}

main().catch((error: NodeJS.ErrnoException) => {
  console.error(error.message || error.code);
  process.exit(1);
});
