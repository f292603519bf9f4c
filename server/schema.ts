import { bigint, customType, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import type { RecordKind } from '@/src/validators/records';

const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });
// Instants are milliseconds since 1970, as everywhere in the app.
const wholeNumber = { mode: 'number' } as const;

export const accounts = pgTable('accounts', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  passwordHash: text('password_hash').notNull(),
  /** The position and tag of the latest commit. Writers lock this row, so positions rise in commit order. */
  head: bigint('head', wholeNumber).notNull().default(0),
  headTag: text('head_tag').notNull().default(''),
});

const owner = () =>
  uuid('account_id')
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });
const expiry = () => bigint('expires_at', wholeNumber).notNull();

export const sessions = pgTable(
  'sessions',
  { tokenHash: text('token_hash').primaryKey(), accountId: owner(), expiresAt: expiry() },
  (table) => [index().on(table.accountId)],
);

export const attempts = pgTable('attempts', {
  subjectHash: text('subject_hash').primaryKey(),
  count: integer('count').notNull(),
  expiresAt: expiry(),
});

export const records = pgTable(
  'records',
  {
    accountId: owner(),
    kind: text('kind').$type<RecordKind>().notNull(),
    id: uuid('id').notNull(),
    position: bigint('position', wholeNumber).notNull(),
    /** JSON kept as text: jsonb refuses some characters that a note may hold. */
    body: text('body').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id, table.kind] }),
    index().on(table.accountId, table.position),
  ],
);

/** A random tag for each commit. A database put back from a backup reuses positions, but never tags. */
export const commits = pgTable(
  'commits',
  { accountId: owner(), position: bigint('position', wholeNumber).notNull(), tag: text('tag').notNull() },
  (table) => [primaryKey({ columns: [table.accountId, table.position] })],
);

export const backups = pgTable('backups', { accountId: owner().primaryKey(), gzipped: bytes('gzipped').notNull() });

export const reports = pgTable(
  'reports',
  {
    tokenHash: text('token_hash').primaryKey(),
    accountId: owner(),
    name: text('name').notNull(),
    mimeType: text('mime_type').notNull(),
    content: bytes('content').notNull(),
    expiresAt: expiry(),
  },
  (table) => [index().on(table.accountId)],
);

export const drugs = pgTable('drugs', {
  /** The name in lower case. */
  key: text('key').primaryKey(),
  name: text('name').notNull(),
  labelRef: text('label_ref'),
});
