import { randomBytes } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { upgradedMedicines } from '@/src/domain/medicines/upgrade/upgrade';
import type { Moment, Zone } from '@/src/domain/time/wall-clock';
import { type OldRecord, oldSchemas, withoutPillLabels } from '@/src/validators/medicines/version-2';

import { countRecordBytes, type MigratingDb } from './support';

const POSITIONS_AT_A_TIME = 5000;
const ROWS_AT_A_TIME = 500;

type Old = { [Kind in keyof typeof oldSchemas]: OldRecord<Kind>[] };
interface Row {
  kind: string;
  id: string;
  position: number;
  body: string;
}

/** The server knows no zone, but each reading says which one its person was in. */
const zoneOf =
  (moments: readonly Moment[]): Zone =>
  (instant) =>
    moments.reduce<Moment | undefined>(
      (best, each) => (best && Math.abs(best.takenAt - instant) <= Math.abs(each.takenAt - instant) ? best : each),
      undefined,
    )?.utcOffsetMinutes ?? 0;

async function upgradeAccount(db: MigratingDb, accountId: string, head: number): Promise<void> {
  const old: Old = { pills: [], reminders: [], doses: [], readings: [] };
  const deletedProfileIds = new Set<string>();
  const moments: Moment[] = [];
  const rows = new Map<string, Row>();
  const ofAccount = db
    .selectFrom('records')
    .select(['kind', 'id', 'position', 'body'])
    .where('account_id', '=', accountId);
  for (let start = 0; start < head; start += POSITIONS_AT_A_TIME) {
    const inWindow = ofAccount.where('position', '>', start).where('position', '<=', start + POSITIONS_AT_A_TIME);
    for (const row of await inWindow.$castTo<Row>().execute()) {
      const fields = JSON.parse(row.body);
      const kind = row.kind as keyof Old | 'profiles';
      if (kind === 'profiles') {
        if (fields.deleted) deletedProfileIds.add(row.id);
        continue;
      }
      if (kind === 'readings' && !fields.deleted)
        moments.push({ takenAt: fields.takenAt, utcOffsetMinutes: fields.utcOffsetMinutes });
      if (kind === 'readings' && fields.pillIds.length === 0 && !fields.pillLabels) continue;
      const { data: record } = oldSchemas[kind].safeParse(fields);
      if (!record) throw new Error(`Record ${row.id} of account ${accountId} is not valid.`);
      old[kind].push(record as never);
      if (kind !== 'readings') rows.set(kind + row.id, row);
      else if (fields.pillLabels) rows.set(kind + row.id, { ...row, body: JSON.stringify(withoutPillLabels(fields)) });
    }
    await setImmediate();
  }
  if (rows.size === 0) return;

  // A record that was there keeps its position, since every device converts its own copy.
  const upgraded = upgradedMedicines(
    { ...old, deletedProfileIds },
    { zone: zoneOf(moments), firstRun: Date.now(), isEstimate: true },
  );
  let latest = head;
  const written = [...rows.values()].filter(({ kind }) => kind === 'readings');
  for (const [kind, records] of Object.entries(upgraded)) {
    for (const record of records) {
      const position = rows.get(kind + record.id)?.position ?? (latest += 1);
      written.push({ kind, id: record.id, position, body: JSON.stringify(record) });
    }
  }
  await db.deleteFrom('records').where('account_id', '=', accountId).where('kind', '=', 'reminders').execute();
  for (let start = 0; start < written.length; start += ROWS_AT_A_TIME) {
    await db
      .insertInto('records')
      .values(written.slice(start, start + ROWS_AT_A_TIME).map((row) => ({ ...row, account_id: accountId })))
      .onConflict((conflict) =>
        conflict.columns(['account_id', 'id', 'kind']).doUpdateSet((row) => ({ body: row.ref('excluded.body') })),
      )
      .execute();
  }
  if (latest === head) return;
  const tag = randomBytes(9).toString('base64url');
  await db.insertInto('commits').values({ account_id: accountId, position: latest, tag }).execute();
  await db.updateTable('accounts').set({ head: latest, head_tag: tag }).where('id', '=', accountId).execute();
}

/** A pill's lists, medicine reminders and ticks become the records that devices make of them too. */
export async function addMedicineRecords(db: MigratingDb): Promise<void> {
  const accounts = db.selectFrom('accounts').select(['id', 'head']).$castTo<{ id: string; head: number }>();
  for (const { id, head } of await accounts.execute()) await upgradeAccount(db, id, head);
  await countRecordBytes(db);
}
