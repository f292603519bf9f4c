// npm runs this after an install in the checkout, before a pack, and for an install from git.
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';

// An install with --global hands that setting down to the npm commands below.
delete process.env.npm_config_global;
if (!existsSync('node_modules/tsx')) await import('./install-missing.mjs');
// `npm pack` prints the tarball's name on stdout, so the build talks on stderr.
execSync('npx tsx scripts/build-package.ts', { stdio: ['ignore', 2, 2] });
