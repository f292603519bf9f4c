import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { buildSync } from 'esbuild';

import { buildWebIfStale, WEB_ROOT } from './web-build';

buildWebIfStale();
for (const name of readdirSync(WEB_ROOT, { recursive: true, encoding: 'utf8' })) {
  const file = join(WEB_ROOT, name);
  if (/\.(js|css)$/.test(name)) writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
}

rmSync('dist/server', { recursive: true, force: true });
buildSync({
  entryPoints: ['server/cli.ts'],
  outfile: 'dist/server/cli.js',
  bundle: true,
  packages: 'external',
  platform: 'node',
  target: 'node20',
  banner: { js: '#!/usr/bin/env node' },
});
