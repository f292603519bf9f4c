// Made-up data, as the server of release 0.2.0 stored it. Its sessions and link were given a hundred years.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';

import type { Credentials, Session } from '@/src/validators/api';

const FIXTURES = '__tests__/fixtures/released/0.2.0/server';

/** What was sent to that server, and what it answered. */
export interface ReleasedAccount extends Credentials, Session {
  pages: Record<string, { id: string }[]>[];
  /** The `lastSyncAt` after each page. */
  cursors: string[];
  backup?: string;
  report?: { name: string; content: string; path: string };
}

export const releasedAccounts = (database: 'pglite' | 'postgres'): ReleasedAccount[] =>
  JSON.parse(readFileSync(`${FIXTURES}/${database}-accounts.json`, 'utf8')) as ReleasedAccount[];

export const releasedPostgresDump = (): string => readFileSync(`${FIXTURES}/postgres.sql`, 'utf8');

export function unpackReleasedFolder(folder: string): void {
  execFileSync('tar', ['-xf', '-'], {
    cwd: folder,
    input: brotliDecompressSync(readFileSync(`${FIXTURES}/pglite.tar.br`)),
  });
}
