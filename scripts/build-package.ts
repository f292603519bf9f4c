import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { bundleServer } from './bundle-server';
import { buildWebIfStale, WEB_ROOT } from './web-build';

buildWebIfStale();
for (const name of readdirSync(WEB_ROOT, { recursive: true, encoding: 'utf8' })) {
  const file = join(WEB_ROOT, name);
  if (/\.(js|css)$/.test(name)) writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
}

rmSync('dist/server', { recursive: true, force: true });
bundleServer('.', 'dist/server/cli.js');
