import { sql } from 'kysely';

import { isSame } from '@/src/domain/sync/content';
import { mergedVersions } from '@/src/domain/sync/merge';
import { parseRecord, RECORD_KINDS } from '@/src/validators/record-sets';
import type { AnyRecord, RecordKind, Records } from '@/src/validators/records';

import type { Head } from './cursor';
import type { LockedAccount } from '../account/accounts';
import { recordBytes, requireRoom } from '../account/quota';
import { newToken } from '../account/secrets';
import type { Db } from '../database';
import { endLinksOfProfiles } from '../reports/links';

/** A device that is further behind than this many changes starts again. It bounds the table of commits. */
const REMEMBERED_POSITIONS = 1_000_000;
/** The deletion of a record that never reached the server takes a row, and must not be refused for that. */
const QUOTA_FACTOR_FOR_DELETIONS = 1.2;

/** The JSON of one or more records, with commas between. */
export interface StoredRecords {
  kind: RecordKind;
  json: string;
}

interface SentRecord {
  kind: RecordKind;
  record: AnyRecord;
}

interface Change extends SentRecord {
  /** The stored version, if there is one. */
  storedBody: string | null;
}

/**
 * Rows as one parameter, which is far quicker than a parameter per value. Both databases read an object this way:
 * `key` is the row's index as text, and `value ->> 0` its first column.
 */
const tableOf = (rows: string[][]) => sql`json_each(${JSON.stringify({ ...rows })})`;

function oneOfEach(changes: Records): SentRecord[] {
  const byId = new Map<string, SentRecord>();
  for (const kind of RECORD_KINDS) {
    for (const record of changes[kind]) {
      const other = byId.get(kind + record.id);
      byId.set(kind + record.id, { kind, record: other ? mergedVersions(kind, other.record, record) : record });
    }
  }
  return [...byId.values()];
}

async function withStoredVersions(tx: Db, accountId: string, sent: SentRecord[]): Promise<Change[]> {
  // A subquery keeps this a lookup per record. Given a join, PostgreSQL may scan the whole account for each page.
  const { rows } = await sql<{ place: string; body: string }>`
    with found as materialized (
      select key as place, (
        select body from records where account_id = ${accountId} and kind = value ->> 0 and id = value ->> 1
      ) as body
      from ${tableOf(sent.map(({ kind, record }) => [kind, record.id]))})
    select place, body from found where body is not null`.execute(tx);
  const bodies = new Map(rows.map(({ place, body }) => [Number(place), body]));
  return sent.map(({ kind, record }, index) => ({ kind, record, storedBody: bodies.get(index) ?? null }));
}

/** A row from an earlier release lacks the fields that its schema has since given defaults. */
function storedVersion({ kind, record, storedBody }: Change): AnyRecord | undefined {
  if (storedBody === null) return undefined;
  const stored = parseRecord(kind, JSON.parse(storedBody)).data;
  if (!stored) throw new Error(`Stored record ${record.id} is not valid`);
  return stored;
}

/** A second device may send a deletion that the server has had for years. */
const isNewProfileDeletion = ({ kind, storedBody }: Change): boolean =>
  kind === 'profiles' && (storedBody === null || !(JSON.parse(storedBody) as AnyRecord).deleted);

async function commit(tx: Db, account: LockedAccount, quotaBytes: number, changes: Change[]): Promise<Head> {
  const accountId = account.id;
  let addedBytes = 0;
  const rows = changes.map(({ kind, record, storedBody }) => {
    const body = JSON.stringify(record);
    addedBytes += recordBytes(body) - (storedBody === null ? 0 : recordBytes(storedBody));
    return [kind, record.id, body];
  });
  const deletions = changes.filter(({ record }) => record.deleted);
  const deletedProfileIds = deletions.filter(isNewProfileDeletion).map(({ record }) => record.id);
  await endLinksOfProfiles(tx, accountId, deletedProfileIds);
  const isOnlyDeletions = deletions.length === changes.length;
  await requireRoom(tx, account, addedBytes, quotaBytes * (isOnlyDeletions ? QUOTA_FACTOR_FOR_DELETIONS : 1));

  const latest = { head: account.head + rows.length, headTag: newToken(9) };
  // Without the "where", SQLite takes "on conflict" for the start of a join's condition.
  await sql`
    insert into records (account_id, position, kind, id, body)
    select ${accountId}, cast(${account.head} as bigint) + cast(key as bigint) + 1, value ->> 0, value ->> 1, value ->> 2
    from ${tableOf(rows)} where true
    on conflict (account_id, id, kind) do update set position = excluded.position, body = excluded.body`.execute(tx);
  await tx.insertInto('commits').values({ accountId, position: latest.head, tag: latest.headTag }).execute();
  await tx
    .deleteFrom('commits')
    .where('accountId', '=', accountId)
    .where('position', '<', latest.head - REMEMBERED_POSITIONS)
    .execute();
  await tx
    .updateTable('accounts')
    .set({ ...latest, recordBytes: account.recordBytes + addedBytes })
    .where('id', '=', accountId)
    .execute();
  return latest;
}

/** Merges the sent records with the stored ones, and gives the results that differ from what was sent. */
export async function storeChanges(
  tx: Db,
  account: LockedAccount,
  quotaBytes: number,
  sent: Records,
): Promise<{ latest: Head; differing: StoredRecords[] }> {
  const changes: Change[] = [];
  const differing: StoredRecords[] = [];
  for (const change of await withStoredVersions(tx, account.id, oneOfEach(sent))) {
    const { kind } = change;
    const stored = storedVersion(change);
    const record = stored ? mergedVersions(kind, stored, change.record) : change.record;
    if (record !== stored) changes.push({ ...change, record });
    if (!isSame(record, change.record)) differing.push({ kind, json: JSON.stringify(record) });
  }
  return { latest: changes.length > 0 ? await commit(tx, account, quotaBytes, changes) : account, differing };
}
