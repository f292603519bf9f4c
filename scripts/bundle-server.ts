import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

/** Bundles the server under `root` into `outfile`, and gives that path. Only its `dependencies` stay outside. */
export function bundleServer(root: string, outfile: string): string {
  const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8')) as { dependencies: object };
  buildSync({
    entryPoints: [join(root, 'server/cli.ts')],
    outfile,
    bundle: true,
    external: Object.keys(dependencies),
    platform: 'node',
    target: 'node20',
    banner: { js: '#!/usr/bin/env node' },
  });
  return outfile;
}
