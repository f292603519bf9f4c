import { join } from 'node:path';

import { buildSync } from 'esbuild';

/** Bundles the server's own code under `root` into `outfile`, and gives that path. Packages stay outside it. */
export function bundleServer(root: string, outfile: string): string {
  buildSync({
    entryPoints: [join(root, 'server/cli.ts')],
    outfile,
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    banner: { js: '#!/usr/bin/env node' },
  });
  return outfile;
}
