import type { Generated, Kysely } from 'kysely';

import type { RecordKind } from '@/src/validators/records';

/** Instants are milliseconds since 1970, as everywhere in the app. */
export interface Tables {
  accounts: {
    id: string;
    email: string;
    passwordHash: string;
    /** The position and tag of the latest commit. Writers lock this row, so positions rise in commit order. */
    head: Generated<number>;
    headTag: Generated<string>;
    /** What its records count against the quota. */
    recordBytes: Generated<number>;
    /** Set from its deletion until its data has been erased. */
    closedAt: number | null;
  };
  sessions: { tokenHash: string; accountId: string; expiresAt: number };
  attempts: { subjectHash: string; count: number; expiresAt: number };
  /** `body` is JSON kept as text: jsonb refuses some characters that a note may hold. */
  records: { accountId: string; kind: RecordKind; id: string; position: number; body: string };
  /** A random tag for each commit. A database put back from a backup reuses positions, but never tags. */
  commits: { accountId: string; position: number; tag: string };
  /** Deleting a file deletes its chunks, and the backup or report that it is. */
  files: { id: string; accountId: string; size: number; expiresAt: number | null };
  chunks: { fileId: string; start: number; bytes: Uint8Array };
  /** The file is gzipped. `summary` is JSON, and null until it is first asked for if release 0.2.0 stored the file. */
  backups: { accountId: string; fileId: string; summary: string | null };
  reports: { fileId: string; tokenHash: string; profileId: string | null; name: string; mimeType: string };
  /** `key` is the name in lower case. */
  drugs: { key: string; name: string; labelRef: string | null };
}

/** A row's keys and index entries. */
export const ROW_OVERHEAD_BYTES = 200;

export type Db = Kysely<Tables>;

export interface Database {
  db: Db;
  /** Rewrites the embedded database's files without what has been deleted. PostgreSQL's files are its own business. */
  compact(): Promise<void>;
  /** For a small change that must succeed on a full disk too. It may be run twice. */
  withSpareRoom<Result>(work: () => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}
