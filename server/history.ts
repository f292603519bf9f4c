import { and, eq, gt, lte, sql } from 'drizzle-orm';

import { compareVersions } from '@/src/domain/merge';
import { RECORDS_PER_PAGE, type SyncRequest } from '@/src/validators/api';
import { countRecords, RECORD_KINDS } from '@/src/validators/record-sets';
import type { AnyRecord, RecordKind, Records } from '@/src/validators/records';

import { newToken } from './auth/secrets';
import { type Caller, signedOut } from './auth/sessions';
import type { Db } from './database';
import { Refusal } from './refusal';
import { accounts, commits, records } from './schema';

type Head = Pick<Caller, 'head' | 'headTag'>;

/** How far a device has read, and the latest commit that it has been told of, which its own uploads are part of. */
interface Mark extends Head {
  cursor: number;
}

export interface StoredRecord {
  kind: RecordKind;
  body: string;
}

export interface Page {
  lastSyncAt: string;
  hasMore: boolean;
  stored: StoredRecord[];
}

const START: Mark = { cursor: 0, head: 0, headTag: '' };
const markText = ({ cursor, head, headTag }: Mark): string => `${cursor}.${head}.${headTag}`;

/** Refuses a mark from a history that this database does not hold, which is how a device learns of lost data. */
async function readMark(db: Db, caller: Caller, text: string | null): Promise<Mark> {
  if (text === null || text === markText(START)) return START;
  const parts = /^(\d{1,15})\.(\d{1,15})\.([\w-]+)$/.exec(text);
  if (parts) {
    const mark = { cursor: Number(parts[1]), head: Number(parts[2]), headTag: parts[3] };
    if (mark.head === caller.head && mark.headTag === caller.headTag) return mark;
    const isThatCommit = and(
      eq(commits.accountId, caller.accountId),
      eq(commits.position, mark.head),
      eq(commits.tag, mark.headTag),
    );
    if ((await db.$count(commits, isThatCommit)) > 0) return mark;
  }
  throw new Refusal('unknownMark', 'Start again with lastSyncAt null, and send every record');
}

/** Reads up to `end`. What lies between `end` and `latest` came from this device, and is not sent back to it. */
async function readPage(db: Db, accountId: string, cursor: number, end: number, latest: Head): Promise<Page> {
  // Positions are unique, so a window of them bounds the work whatever plan the database picks.
  const stored: StoredRecord[] = [];
  let reached = cursor;
  while (reached < end && stored.length < RECORDS_PER_PAGE / 2) {
    const next = Math.min(end, reached + RECORDS_PER_PAGE - stored.length);
    const inWindow = and(eq(records.accountId, accountId), gt(records.position, reached), lte(records.position, next));
    stored.push(...(await db.select({ kind: records.kind, body: records.body }).from(records).where(inWindow)));
    reached = next;
  }
  const hasMore = reached < end;
  return { stored, hasMore, lastSyncAt: markText({ ...latest, cursor: hasMore ? reached : latest.head }) };
}

interface Offer {
  kind: RecordKind;
  record: AnyRecord;
}

/** Splits what a device sent into what beats the stored version, and the stored versions that beat it. */
async function judge(db: Db, accountId: string, changes: Records): Promise<{ won: Offer[]; kept: StoredRecord[] }> {
  const offers = new Map<string, Offer>();
  for (const kind of RECORD_KINDS) {
    for (const record of changes[kind]) {
      const rival = offers.get(kind + record.id);
      if (!rival || compareVersions(record, rival.record) > 0) offers.set(kind + record.id, { kind, record });
    }
  }
  const ids = JSON.stringify([...new Set([...offers.values()].map(({ record }) => record.id))]);
  // "offset 0" keeps this a lookup per id. Left to guess, the planner may scan the whole account for each page.
  const held = await db.select({ kind: sql<RecordKind>`held.kind`, body: sql<string>`held.body` }).from(
    sql`json_array_elements_text(${ids}::text::json) as sent(id), lateral (
        select kind, body from ${records} where account_id = ${accountId} and id = sent.id::uuid offset 0
      ) as held`,
  );
  const kept: StoredRecord[] = [];
  for (const stored of held) {
    const record = JSON.parse(stored.body) as AnyRecord;
    const offer = offers.get(stored.kind + record.id);
    if (!offer) continue;
    const order = compareVersions(offer.record, record);
    if (order <= 0) offers.delete(stored.kind + record.id);
    if (order < 0) kept.push(stored);
  }
  return { won: [...offers.values()], kept };
}

async function commit(db: Db, accountId: string, before: Head, won: Offer[]): Promise<Head> {
  const after = { head: before.head + won.length, headTag: newToken(9) };
  // JSON holds no raw line break, so one text per column carries the page far faster than a parameter per value.
  const column = (valueOf: (offer: Offer) => string) => sql`string_to_array(${won.map(valueOf).join('\n')}, chr(10))`;
  await db.execute(sql`
    insert into ${records} (account_id, kind, id, position, body)
    select ${accountId}::uuid, kind, id::uuid, ${before.head}::bigint + place, body
    from unnest(
      ${column(({ kind }) => kind)}, ${column(({ record }) => record.id)}, ${column(({ record }) => JSON.stringify(record))}
    ) with ordinality as won(kind, id, body, place)
    on conflict (account_id, id, kind) do update set position = excluded.position, body = excluded.body`);
  await db.insert(commits).values({ accountId, position: after.head, tag: after.headTag });
  await db.update(accounts).set(after).where(eq(accounts.id, accountId));
  return after;
}

/** Takes in one page of a device's changes, and gives one page of what that device lacks. */
export async function exchange(db: Db, caller: Caller, { lastSyncAt, changes }: SyncRequest): Promise<Page> {
  const { accountId } = caller;
  const { cursor } = await readMark(db, caller, lastSyncAt);
  if (countRecords(changes) === 0) return readPage(db, accountId, cursor, caller.head, caller);

  return db.transaction(async (tx) => {
    const [before] = await tx
      .select({ head: accounts.head, headTag: accounts.headTag })
      .from(accounts)
      .where(eq(accounts.id, accountId))
      .for('no key update');
    if (!before) throw signedOut();
    const { won, kept } = await judge(tx, accountId, changes);
    const after = won.length > 0 ? await commit(tx, accountId, before, won) : before;
    const page = await readPage(tx, accountId, cursor, before.head, after);
    return { ...page, stored: [...page.stored, ...kept] };
  });
}
