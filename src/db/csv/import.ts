import { StoreError } from '@/src/db/engine/errors';
import type { Store } from '@/src/db/store';
import { asAutomatic } from '@/src/db/sync/stamps';
import type { CsvText } from '@/src/domain/csv/decode';
import type { HeldReading } from '@/src/domain/csv/duplicates';
import { countOf } from '@/src/domain/csv/findings';
import { ImportedIds } from '@/src/domain/csv/imported-id';
import { type Pace, stageOf } from '@/src/domain/csv/pace';
import { inSteps, type Logbook, type Plan, planImport, plannedReadings } from '@/src/domain/csv/plan';
import { type Choices, type Question, readFile, type ReadFile } from '@/src/domain/csv/read-file';
import { withJoinedWeight } from '@/src/domain/readings/join-weights';
import { homeDayOf } from '@/src/domain/readings/reading-id';
import { dayOf, minuteOfDay, wallTimeAt, wallTimeOf, type Zone } from '@/src/domain/time/wall-clock';
import type { Profile, Reading } from '@/src/validators/records';

import { addedBy, addsAnything, type ImportSummary, rememberImport } from './undo';

export interface ReadyPreview {
  status: 'ready';
  file: ReadFile;
  plan: Plan;
  /** The state of the store that the plan was made for. */
  basis: { readingsVersion: number; pills: unknown };
}

export interface ImportJob {
  zone: Zone;
  pace: Pace;
}

const heldReading = (reading: Reading): HeldReading => ({
  id: reading.id,
  minute: minuteOfDay(wallTimeOf(reading)),
  utcOffsetMinutes: reading.utcOffsetMinutes,
  period: reading.period,
  glucoseMgdl: reading.glucoseMgdl,
  weightKg: reading.weightKg,
  joinedWeightKg: reading.joinedWeightKg,
});

async function logbookOf(store: Store, profileId: string): Promise<Logbook> {
  const ids = new ImportedIds(profileId);
  const movedIds = (await store.readings.moved.ids()).filter((id) => ids.read(id));
  const movedFrom = new Map<number, Reading[]>();
  for (const [id, reading] of await store.readings.find(profileId, movedIds)) {
    if (!reading.deleted) movedFrom.set(homeDayOf(id), [...(movedFrom.get(homeDayOf(id)) ?? []), reading]);
  }
  return {
    profileId,
    livePills: store.pills.live.filter((pill) => pill.profileId === profileId),
    heldOn: async (days) =>
      (await store.readings.load(profileId, days)).map(({ live }, at) => ({
        present: live.map(heldReading),
        movedAway: movedFrom.get(days[at]),
      })),
  };
}

async function previewOf(store: Store, profileId: string, file: ReadFile, pace: Pace): Promise<ReadyPreview> {
  const basis = { readingsVersion: store.readings.version, pills: store.pills.live };
  return { status: 'ready', file, basis, plan: await planImport(file, await logbookOf(store, profileId), pace) };
}

/** What importing a file would do, or what must be asked first. Stores nothing. Throws an `UnusableFileError`. */
export async function previewImport(
  store: Store,
  profile: Profile,
  texts: readonly CsvText[],
  choices: Choices,
  { zone, pace }: ImportJob,
): Promise<Question | ReadyPreview> {
  const options = { weightSystem: profile.weightSystem, now: store.now(), zone, pace: stageOf(pace, 0, 0.7) };
  const file = await readFile(texts, choices, options);
  return file.status === 'question' ? file : previewOf(store, profile.id, file, stageOf(pace, 0.7, 1));
}

async function withWeights(store: Store, { profileId, addedWeights }: Plan): Promise<Reading[]> {
  const held = await store.readings.find(
    profileId,
    addedWeights.map(({ id }) => id),
  );
  return addedWeights.flatMap(({ id, weightKg }) => {
    const reading = held.get(id);
    return reading ? withJoinedWeight(reading, weightKg) : [];
  });
}

/** Stores all of a preview or, when the write fails or the pace throws, none of it. */
export function storeImport(
  store: Store,
  preview: ReadyPreview,
  fileName: string,
  { zone, pace }: ImportJob,
): Promise<ImportSummary> {
  const { profileId } = preview.plan;
  return store.write(async (transaction) => {
    if (store.profiles.get(profileId)?.deleted !== false) throw new StoreError('profileGone', profileId);
    // Sync may have brought some of these readings while the preview was showing.
    const isCurrent =
      preview.basis.readingsVersion === store.readings.version && preview.basis.pills === store.pills.live;
    const { plan } = isCurrent ? preview : await previewOf(store, profileId, preview.file, stageOf(pace, 0, 0));

    const day = dayOf(wallTimeAt(store.now(), zone));
    const summary = { fileName, day, ...addedBy(plan), skipped: countOf(plan.skipped) };
    if (!addsAnything(summary)) return summary;

    const stamp = asAutomatic(store.now());
    await transaction.save({ pills: plan.pills.added, readings: await withWeights(store, plan) }, stamp);
    const steps = inSteps(plan.days, ({ fresh }) => fresh.length);
    for (const [step, days] of steps.entries()) {
      await transaction.save({ readings: plannedReadings(plan, days, zone) }, stamp);
      transaction.prepare();
      await pace((step + 1) / (steps.length + 1));
    }
    rememberImport(transaction, profileId, summary, plan.addedWeights);
    return summary;
  });
}
