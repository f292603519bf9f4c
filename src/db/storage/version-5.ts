// Turns a pill's lists, medicine reminders and ticks into records. What cannot be read is left for the store to set aside.
import * as z from 'zod';

import type { Disk } from '@/src/db/engine/disk';
import { entrySchemaOf } from '@/src/db/engine/small-table';
import { type Batch, ERASED, erasing } from '@/src/db/engine/storage';
import type { Entry } from '@/src/db/engine/table';
import { Tables } from '@/src/db/tables';
import { upgradedMedicines } from '@/src/domain/medicines/upgrade/upgrade';
import { parsedJson } from '@/src/domain/parsed-json';
import { runtimeZone } from '@/src/domain/time/wall-clock';
import { type OldRecord, oldSchemas } from '@/src/validators/medicines/version-2';
import { type Dose, idSchema, instantSchema } from '@/src/validators/records';

const FIRST_RUN = 'device/doseLogFirstRun';
const SNOOZES = 'device/snoozes';
/** Places in a stored row of a reading. */
const [PILL_IDS, PILL_LABELS] = [9, 15];
const [DELETED, QUEUED] = [1, 2];

async function entriesUnder<Held>(disk: Disk, kind: string, schema: z.ZodType<Held>): Promise<Entry<Held>[]> {
  const entrySchema = entrySchemaOf(schema);
  const texts = await disk.read(disk.keys.keysUnder(`${kind}/`));
  return [...texts.values()].flatMap((text) => entrySchema.safeParse(parsedJson(text)).data ?? []);
}

/** Also takes the labels out of their rows. */
async function tickedReadings(disk: Disk, batch: Batch): Promise<Entry<OldRecord<'readings'>>[]> {
  const ticked: Entry<OldRecord<'readings'>>[] = [];
  for (const [key, text] of await disk.read(disk.keys.keysUnder('readings/'))) {
    const rows = parsedJson(text);
    if (!Array.isArray(rows)) continue;
    for (const row of rows.filter(Array.isArray)) {
      const cell = row[PILL_LABELS];
      const hasLabels = Array.isArray(cell) && cell.every((label) => label?.pillId);
      const [pillLabels] = hasLabels ? row.splice(PILL_LABELS) : [];
      if (hasLabels) batch[key] = JSON.stringify(rows);
      if (!row[PILL_IDS]?.length) continue;
      const [id, updatedAt, flags, takenAt, utcOffsetMinutes] = row;
      const fields = { id, updatedAt, takenAt, utcOffsetMinutes, pillIds: row[PILL_IDS], pillLabels };
      const record = oldSchemas.readings.safeParse({
        ...fields,
        profileId: key.split('/')[1],
        deleted: Boolean(flags & DELETED),
      }).data;
      if (record) ticked.push({ record, queued: Boolean(flags & QUEUED) });
    }
  }
  return ticked;
}

/** A snooze of release 0.2.0 did not say which time it was for. */
function withWallTimes(text: string | undefined): Batch {
  const snoozes = z.array(z.looseObject({ at: instantSchema })).safeParse(parsedJson(text ?? '')).data;
  const converted = snoozes?.map(({ at, reminderId, sourceId = reminderId, wallTime }) => ({
    sourceId,
    at,
    wallTime: wallTime ?? Math.floor(at / 60_000 + runtimeZone(at)) * 60_000,
  }));
  return converted ? { [SNOOZES]: JSON.stringify(converted) } : {};
}

const recordsOf = <Held>(entries: readonly Entry<Held>[]): Held[] => entries.map(({ record }) => record);

const asOld = ({ pillId, dueWallTime, ...dose }: Dose): OldRecord<'doses'> => ({
  ...dose,
  sourceId: pillId,
  dueWallTime: dueWallTime!,
});

export async function toVersion5(disk: Disk, now: number): Promise<Batch> {
  const device = await disk.read([FIRST_RUN, SNOOZES]);
  const batch = { ...erasing([FIRST_RUN].filter((key) => device.get(key))), ...withWallTimes(device.get(SNOOZES)) };
  const pills = await entriesUnder(disk, 'pills', oldSchemas.pills);
  const reminders = await entriesUnder(disk, 'reminders', oldSchemas.reminders);
  const readings = await tickedReadings(disk, batch);
  if (pills.length + reminders.length === 0) return batch;

  // A dose's row has only gained columns, so today's table reads it.
  const { doses } = new Tables(disk, () => now);
  const profiles = recordsOf(await entriesUnder(disk, 'profiles', z.object({ id: idSchema, deleted: z.boolean() })));
  const upgraded = upgradedMedicines(
    {
      pills: recordsOf(pills),
      reminders: recordsOf(reminders),
      readings: recordsOf(readings),
      doses: recordsOf(await doses.entries()).map(asOld),
      deletedProfileIds: new Set(profiles.filter(({ deleted }) => deleted).map(({ id }) => id)),
    },
    { zone: runtimeZone, firstRun: instantSchema.safeParse(parsedJson(device.get(FIRST_RUN) ?? '')).data ?? now },
  );

  // The server makes the same records of whatever it has been sent.
  const unsent = new Set(
    [...pills, ...reminders, ...readings].filter(({ queued }) => queued).map(({ record }) => record.id),
  );
  const switched = new Set(
    recordsOf(reminders)
      .filter(({ id }) => unsent.has(id))
      .map(({ pillId }) => pillId),
  );
  const put = (kind: string, record: { id: string }, queued: boolean): void => {
    batch[`${kind}/${record.id}`] = JSON.stringify({ record, queued });
  };
  for (const { record } of reminders) batch[`reminders/${record.id}`] = ERASED;
  for (const reminder of upgraded.reminders) put('reminders', reminder, unsent.has(reminder.id));
  for (const change of upgraded.pillChanges) put('pillChanges', change, true);
  for (const pill of upgraded.pills) {
    const hasUnsentSwitch = switched.has(pill.id) && !unsent.has(pill.id);
    put(
      'pills',
      { ...pill, ...(hasUnsentSwitch && { updatedAt: pill.updatedAt + 1 }) },
      hasUnsentSwitch || unsent.has(pill.id),
    );
  }
  const writes = doses.stage();
  await writes.put(upgraded.doses, (record, held) => ({
    record,
    queued: held?.queued ?? unsent.has(record.readingId ?? ''),
  }));
  writes.writeTo(batch);
  return batch;
}
