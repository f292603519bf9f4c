import { setImmediate } from 'node:timers/promises';

import { sql } from 'kysely';

import { blanked } from '@/src/validators/record-kinds';
import { ownerOf, parseRecord } from '@/src/validators/record-sets';
import type { RecordKind } from '@/src/validators/records';

import type { MigratingDb } from './support';
import { ROW_OVERHEAD_BYTES } from '../tables';

const POSITIONS_AT_A_TIME = 5000;

async function blankDeletionsOf(db: MigratingDb, accountId: string, head: number): Promise<void> {
  // Within a JSON string the quotes would be escaped, so this matches the field alone.
  const deletions = db
    .selectFrom('records')
    .select(['kind', 'id', 'position', 'body'])
    .where('account_id', '=', accountId)
    .where('body', 'like', '%"deleted":true%')
    .$castTo<{ kind: RecordKind; id: string; position: number; body: string }>();
  const deletedProfileIds = new Set((await deletions.where('kind', '=', 'profiles').execute()).map(({ id }) => id));
  for (let start = 0; start < head; start += POSITIONS_AT_A_TIME) {
    const inWindow = deletions.where('position', '>', start).where('position', '<=', start + POSITIONS_AT_A_TIME);
    for (const { kind, id, body } of await inWindow.execute()) {
      // Parsing takes a deletion's content out, except what is kept for as long as its profile lives.
      const { data: record } = parseRecord(kind, JSON.parse(body));
      if (!record) throw new Error(`Record ${id} of account ${accountId} is not valid.`);
      await db
        .updateTable('records')
        .set({ body: JSON.stringify(deletedProfileIds.has(ownerOf(record)) ? blanked(kind, record) : record) })
        .where((where) => where.and({ account_id: accountId, id, kind }))
        .execute();
    }
    await setImmediate();
  }
}

/** Release 0.2.0 stored a deleted record with its content. What is left is then counted for the quota. */
export async function blankDeletions(db: MigratingDb): Promise<void> {
  const accounts = db.selectFrom('accounts').select(['id', 'head']).$castTo<{ id: string; head: number }>();
  for (const { id, head } of await accounts.execute()) await blankDeletionsOf(db, id, head);
  await sql`
    update accounts set record_bytes = (
      select coalesce(sum(octet_length(body) + ${sql.lit(ROW_OVERHEAD_BYTES)}), 0) from records where account_id = accounts.id
    )`.execute(db);
}
