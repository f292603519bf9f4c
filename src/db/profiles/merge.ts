import { v5 as uuidFromName } from 'uuid';

import { allRecords, isLive } from '@/src/db/all-records';
import { StoreError } from '@/src/db/engine/errors';
import { healthLinkKey } from '@/src/db/health/link';
import { doseLogStartOf } from '@/src/db/medicines/dose-log-start';
import type { Store } from '@/src/db/store';
import { wasTyped } from '@/src/db/sync/stamps';
import { ImportedIds } from '@/src/domain/csv/imported-id';
import { doseId } from '@/src/domain/medicines/doses';
import { withKnownStart } from '@/src/domain/medicines/pill-history';
import { hasOwnDoses } from '@/src/domain/medicines/reminder-history';
import { combined, type Namesakes, pillKey, readingKey, reminderKey } from '@/src/domain/profiles/namesakes';
import { homeDayOf, readingId } from '@/src/domain/readings/reading-id';
import { glucoseScales } from '@/src/domain/readings/units';
import { contentOf } from '@/src/domain/sync/merge';
import { dayOfMoment } from '@/src/domain/time/wall-clock';
import { blanked } from '@/src/validators/record-kinds';
import type { Dose, Profile, Reading, Records } from '@/src/validators/records';

import { activeProfileKey, deleteProfileIn } from './profiles';

const ID_SPACE = 'c1f0a4de-3b6a-4f0c-9d57-8e2b7a61d4f3';

/** For each record of `moving` that `staying` has too, the id that it has there. */
function twinIds<Held extends { id: string }>(
  moving: readonly Held[],
  staying: readonly Held[],
  keyOf: (record: Held) => string,
): [string, string][] {
  const byKey = new Map(staying.map((record) => [keyOf(record), record.id]));
  return moving.flatMap((record) => {
    const twinId = byKey.get(keyOf(record));
    return twinId ? [[record.id, twinId]] : [];
  });
}

/** The readings to add, under ids that every device derives alike, and the held ones that gain from a twin. */
function mergedReadings(
  moving: Reading[],
  staying: readonly Reading[],
  from: Profile,
  into: Profile,
): Record<'added' | 'changed', Reading[]> {
  const scale = glucoseScales[into.glucoseUnit];
  const [idsFrom, idsInto] = [new ImportedIds(from.id), new ImportedIds(into.id)];
  const rowOf = ({ id }: Reading, ids: ImportedIds): string | null => {
    const row = ids.read(id);
    return row && `${homeDayOf(id)} ${row.minute} ${row.period} ${row.glucoseMgdl}`;
  };
  const byRow = new Map(staying.map((reading) => [rowOf(reading, idsInto), reading]));
  const byKey = new Map(staying.map((reading) => [readingKey(reading, scale), reading]));
  const added: Reading[] = [];
  const changed = new Map<string, Reading>();

  for (const reading of moving) {
    const row = rowOf(reading, idsFrom);
    const sameRow = row ? byRow.get(row) : undefined;
    const twin = byKey.get(readingKey(reading, scale));
    // Of one file's row in both profiles, the version that a person corrected counts.
    if (sameRow && wasTyped(sameRow) && !wasTyped(reading)) continue;
    const isCorrection = sameRow && !wasTyped(sameRow) && wasTyped(reading);
    const both = isCorrection
      ? { ...reading, id: sameRow.id }
      : twin && combined(changed.get(twin.id) ?? twin, reading);
    if (!both)
      added.push({ ...reading, id: readingId(dayOfMoment(reading), uuidFromName(into.id + reading.id, ID_SPACE)) });
    else if (contentOf(both) !== contentOf(twin)) changed.set(both.id, both);
  }
  return { added, changed: [...changed.values()] };
}

/** Moves all that the newer profile owns to the older, keeping once what both have, and deletes the newer. */
export function mergeProfiles(store: Store, { older, newer }: Namesakes): Promise<void> {
  return store.write(async (transaction) => {
    const gone = [older, newer].find(({ id }) => store.profiles.get(id)?.deleted !== false);
    if (gone) throw new StoreError('profileGone', gone.id);
    const [moving, staying] = [await allRecords(store, isLive, newer.id), await allRecords(store, isLive, older.id)];
    const profileId = older.id;
    const ownReminders = ({ reminders }: Records): Records['reminders'] => reminders.filter(({ pillId }) => !pillId);
    const twins = new Map([
      ...twinIds(moving.pills, staying.pills, pillKey),
      ...twinIds(ownReminders(moving), ownReminders(staying), reminderKey),
    ]);
    const idAfter = (id: string): string => twins.get(id) ?? id;

    const movedReading = (reading: Reading): Reading => ({
      ...reading,
      profileId,
      pillIds: reading.pillIds.map(idAfter),
      ...(reading.pillLabels && {
        pillLabels: reading.pillLabels.map((each) => ({ ...each, pillId: idAfter(each.pillId) })),
      }),
    });
    function movedDose(dose: Dose): Dose {
      const moved = { ...dose, profileId, sourceId: idAfter(dose.sourceId) };
      return { ...moved, id: doseId(moved) };
    }
    const readings = mergedReadings(moving.readings.map(movedReading), staying.readings, newer, older);
    const start = await doseLogStartOf(store, newer.id);
    // A twin moves as a deletion with no past, which leads an answer on its old notification to the one that stays.
    const edited = {
      // Removed ones too, whose names old readings show.
      pills: store.pills.all
        .filter((pill) => pill.profileId === newer.id)
        .map((pill) =>
          twins.has(pill.id) ? { ...pill, deleted: true, formerSchedules: [] } : withKnownStart(pill, start),
        )
        .map((pill) => ({ ...pill, profileId })),
      reminders: store.reminders.all
        .filter((reminder) => reminder.profileId === newer.id && !twins.has(reminder.pillId ?? ''))
        .filter((reminder) => !reminder.deleted || hasOwnDoses(reminder))
        .map((reminder) => (twins.has(reminder.id) ? blanked('reminders', reminder) : reminder))
        .map((reminder) => ({ ...reminder, profileId })),
    };
    // The type names any kind that a merge would leave behind.
    const copied: Omit<Records, 'profiles' | keyof typeof edited> = {
      readings: readings.added,
      doses: moving.doses.map(movedDose),
      entries: moving.entries.map((entry) => ({
        ...entry,
        profileId,
        id: readingId(dayOfMoment(entry), uuidFromName(profileId + entry.id, ID_SPACE)),
      })),
    };

    await deleteProfileIn(store, transaction, newer.id);
    await transaction.save({ ...edited, readings: readings.changed });
    // Copies keep their stamps, so that a second device merging later undoes no edit made meanwhile.
    await transaction.put(copied, (record, held) =>
      held && !held.record.deleted && held.record.updatedAt >= record.updatedAt
        ? null
        : {
            record: { ...record, updatedAt: Math.max(record.updatedAt, (held?.record.updatedAt ?? 0) + 1) },
            queued: true,
          },
    );

    if (store.device.get(activeProfileKey) === newer.id) transaction.setDeviceValue(activeProfileKey, profileId);
    const link = store.device.get(healthLinkKey);
    // What the health store has of these readings stays, and must not be written again under their new ids.
    if (link?.profileId === newer.id) {
      transaction.setDeviceValue(healthLinkKey, { ...link, profileId, writesSince: link.writesSince && store.now() });
    }
  });
}
