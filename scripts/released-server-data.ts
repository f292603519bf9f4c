// Made-up data, as the server of each release stored it. Its sessions and links were given a hundred years.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';

import type { Credentials, Session } from '@/src/validators/api';

const EMBEDDED_DATABASES = { '0.2.0': 'pglite', '0.3.0': 'sqlite', '0.4.0': 'sqlite' };
type Release = keyof typeof EMBEDDED_DATABASES;
export const SERVER_RELEASES = Object.keys(EMBEDDED_DATABASES) as Release[];

/** What was sent to that server, and what it answered. */
export interface ReleasedAccount extends Credentials, Session {
  pages: Record<string, { id: string }[]>[];
  /** The `lastSyncAt` after each page. */
  cursors: string[];
  backup?: string;
  report?: { name: string; content: string; path: string; profileId?: string };
}

const fixture = (release: Release, name: string): Buffer =>
  readFileSync(`__tests__/fixtures/released/${release}/server/${name}`);

export const releasedAccounts = (release: Release, database = EMBEDDED_DATABASES[release]): ReleasedAccount[] =>
  JSON.parse(fixture(release, `${database}-accounts.json`).toString()) as ReleasedAccount[];

export const releasedPostgresDump = (release: Release): string => fixture(release, 'postgres.sql').toString();

export function unpackReleasedFolder(release: Release, folder: string): void {
  const input = brotliDecompressSync(fixture(release, `${EMBEDDED_DATABASES[release]}.tar.br`));
  execFileSync('tar', ['-xf', '-'], { cwd: folder, input });
}
