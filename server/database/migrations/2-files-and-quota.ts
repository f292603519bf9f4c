import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { COLUMN_TYPES, type Engine, type MigratingDb, runEach } from './support';

const CHUNK_BYTES = 1_000_000;

interface BytesColumn {
  table: string;
  keyColumn: string;
  column: string;
}

/** Makes a file of each row's bytes. The bytes never leave the database. */
async function moveToFiles(db: MigratingDb, { table, keyColumn, column }: BytesColumn, expiry: string): Promise<void> {
  const rows = await db
    .selectFrom(table)
    .select([`${keyColumn} as key`, 'account_id'])
    .select([sql<number>`length(${sql.ref(column)})`.as('size'), sql.raw(expiry).as('expires_at')])
    .execute();
  for (const { key, ...file } of rows) {
    const id = randomUUID();
    await db
      .insertInto('files')
      .values({ id, ...file })
      .execute();
    await db.updateTable(table).set({ file_id: id }).where(keyColumn, '=', key).execute();
    for (let start = 0; start < file.size; start += CHUNK_BYTES) {
      const bytes = db
        .selectFrom(table)
        .select(sql`substr(${sql.ref(column)}, ${sql.lit(start + 1)}, ${sql.lit(CHUNK_BYTES)})`.as('bytes'))
        .where(keyColumn, '=', key);
      await db.insertInto('chunks').values({ file_id: id, start, bytes }).execute();
    }
  }
}

export async function addFilesAndQuota(db: MigratingDb, engine: Engine): Promise<void> {
  const { uuid, bytes } = COLUMN_TYPES[engine];
  const owner = `account_id ${uuid} not null references accounts on delete cascade`;
  const file = `file_id ${uuid} not null references files on delete cascade`;
  await runEach(db, [
    `create table files (id ${uuid} not null primary key, ${owner}, size bigint not null, expires_at bigint)`,
    'create index files_account_id_index on files (account_id)',
    `create table chunks (${file}, start bigint not null, bytes ${bytes} not null, primary key (file_id, start))`,
    `alter table backups add column file_id ${uuid}`,
    `alter table reports add column file_id ${uuid}`,
  ]);
  await moveToFiles(db, { table: 'backups', keyColumn: 'account_id', column: 'gzipped' }, 'null');
  await moveToFiles(db, { table: 'reports', keyColumn: 'token_hash', column: 'content' }, 'expires_at');
  await runEach(db, [
    `create table new_backups (${owner} primary key, ${file} unique, summary text)`,
    'insert into new_backups (account_id, file_id) select account_id, file_id from backups',
    `create table new_reports (
      ${file} primary key, token_hash text not null unique, profile_id text, name text not null, mime_type text not null)`,
    'insert into new_reports (file_id, token_hash, name, mime_type) select file_id, token_hash, name, mime_type from reports',
    ...['backups', 'reports'].flatMap((name) => [`drop table ${name}`, `alter table new_${name} rename to ${name}`]),
    // As text, an id is compared with a list of sent ones in the same words on both databases.
    ...(engine === 'postgres' ? ['alter table records alter column id type text collate "C"'] : []),
    // A link did not name its profile. In an account with only one, it is that one's.
    `update reports set profile_id = (
      select min(records.id) from records join files using (account_id)
      where files.id = reports.file_id and kind = 'profiles' having count(*) = 1)`,
    'alter table accounts add column closed_at bigint',
    'alter table accounts add column record_bytes bigint not null default 0',
  ]);
}
