import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { run } from './run';

export const WEB_ROOT = resolve('dist/web');
const STAMP = resolve('dist/web.hash');
const INPUTS = [
  ...['app', 'assets', 'components', 'constants', 'hooks', 'public', 'services', 'src'],
  ...[
    'app.json',
    'babel.config.js',
    'global.css',
    'index.ts',
    'metro.config.js',
    'package-lock.json',
    'scripts/offline-app.ts',
    'tailwind.config.ts',
  ],
];

function filesIn(path: string): string[] {
  return statSync(path).isDirectory() ? readdirSync(path).flatMap((name) => filesIn(join(path, name))) : [path];
}

export function buildWebIfStale(): void {
  const hash = createHash('sha256');
  for (const file of INPUTS.flatMap(filesIn)) hash.update(file).update(readFileSync(file));
  const sources = hash.digest('hex');
  if (existsSync(join(WEB_ROOT, 'index.html')) && existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources) return;
  run('npx', ['expo', 'export', '--platform', 'web', '--output-dir', WEB_ROOT]);
  run('npx', ['tsx', 'scripts/offline-app.ts', WEB_ROOT]);
  writeFileSync(STAMP, sources);
}
