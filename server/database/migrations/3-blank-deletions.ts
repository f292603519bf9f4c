import { setImmediate } from 'node:timers/promises';

import { parseRecord } from '@/src/validators/record-sets';
import type { RecordKind } from '@/src/validators/records';

import { countRecordBytes, type MigratingDb } from './support';

const POSITIONS_AT_A_TIME = 5000;

async function blankDeletionsOf(db: MigratingDb, accountId: string, head: number): Promise<void> {
  // Within a JSON string the quotes would be escaped, so this matches the field alone.
  const deletions = db
    .selectFrom('records')
    .select(['kind', 'id', 'position', 'body'])
    .where('account_id', '=', accountId)
    .where('body', 'like', '%"deleted":true%')
    // Pills and reminders lose theirs when medicines become records.
    .where('kind', 'in', ['profiles', 'readings'])
    .$castTo<{ kind: RecordKind; id: string; position: number; body: string }>();
  for (let start = 0; start < head; start += POSITIONS_AT_A_TIME) {
    const inWindow = deletions.where('position', '>', start).where('position', '<=', start + POSITIONS_AT_A_TIME);
    for (const { kind, id, body } of await inWindow.execute()) {
      // Parsing takes a deletion's content out.
      const { data: record } = parseRecord(kind, JSON.parse(body));
      if (!record) throw new Error(`Record ${id} of account ${accountId} is not valid.`);
      await db
        .updateTable('records')
        .set({ body: JSON.stringify(record) })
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
  await countRecordBytes(db);
}
