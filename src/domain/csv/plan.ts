import {
  DAY_MS,
  type DayRange,
  MINUTE_MS,
  momentAtWallTime,
  wallTimeFrom,
  type Zone,
} from '@/src/domain/time/wall-clock';
import type { Pill, Reading } from '@/src/validators/records';

import { freshRows, type HeldDay, Overlap, secondPassRows } from './duplicates';
import type { FileReading } from './file-days';
import type { Lines, Remark, SkipReason } from './findings';
import { ImportedIds } from './imported-id';
import { type AddedWeight, placeWeights } from './lone-weights';
import { type Pace, ROWS_PER_STEP } from './pace';
import { PillMatcher } from './pill-matcher';
import type { ReadFile } from './read-file';

/** The profile that a file goes into. */
export interface Logbook {
  profileId: string;
  livePills: readonly Pill[];
  heldOn(days: readonly number[]): Promise<HeldDay[]>;
}

export interface PlannedDay {
  day: number;
  /** Oldest first. */
  fresh: FileReading[];
  joinedWeights?: Map<FileReading, number>;
  secondPass?: Set<FileReading>;
}

/** What importing a file would add. Records are made from it only as they are shown or stored. */
export interface Plan {
  profileId: string;
  /** Only days with something new, oldest first. */
  days: PlannedDay[];
  count: number;
  addedWeights: AddedWeight[];
  /** Of the file's valid readings, new or not. */
  range: DayRange | null;
  skipped: Lines<SkipReason>;
  remarks: Lines<Remark>;
  pills: PillMatcher;
  ids: ImportedIds;
}

/** Cuts a list of days into runs that hold about one step's worth of rows. */
export function inSteps<Day>(days: readonly Day[], rowsOn: (day: Day) => number): Day[][] {
  const steps: Day[][] = [];
  let rows = Infinity;
  for (const day of days) {
    if (rows >= ROWS_PER_STEP) {
      steps.push([]);
      rows = 0;
    }
    steps[steps.length - 1].push(day);
    rows += rowsOn(day);
  }
  return steps;
}

async function planWith(overlap: Overlap, file: ReadFile, logbook: Logbook, pace: Pace): Promise<Plan> {
  const { profileId } = logbook;
  const ids = new ImportedIds(profileId);
  const pills = new PillMatcher(profileId, logbook.livePills, ids);
  const skipped: Plan['skipped'] = { ...file.skipped, duplicate: [] };
  const remarks: Plan['remarks'] = { ...file.remarks, weightAdded: [], weightLeftOut: [], pillsLeftOut: [] };
  const plan: Plan = { profileId, days: [], count: 0, addedWeights: [], range: null, skipped, remarks, pills, ids };
  const { readingsByDay, weightsByDay } = file;

  function planDay(day: number, heldDay: HeldDay): void {
    const rows = readingsByDay.get(day);
    const fresh = rows ? freshRows(day, rows, heldDay, ids, skipped.duplicate, overlap) : [];
    for (let at = 0; at < fresh.length; at += 1) {
      const row = fresh[at];
      if (row.pills.length > 0 && !pills.match(row.pills).isComplete) remarks.pillsLeftOut.push(row.line);
    }
    const weights = weightsByDay.get(day);
    const placed = weights && placeWeights(day, weights, fresh, heldDay.present);
    placed?.leftOutLines.forEach((line) => remarks.weightLeftOut.push(line));
    placed?.onStored.forEach((added) => {
      plan.addedWeights.push(added);
      remarks.weightAdded.push(added.line);
    });
    if (fresh.length > 0)
      plan.days.push({
        day,
        fresh,
        joinedWeights: placed?.onFresh,
        secondPass: secondPassRows(day, fresh, heldDay, ids),
      });
    if (rows) (plan.range ??= { firstDay: day, lastDay: day }).lastDay = day;
    plan.count += fresh.length;
  }

  const weightOnlyDays = [...weightsByDay.keys()].filter((day) => !readingsByDay.has(day));
  const allDays = Array.from(new Int32Array([...readingsByDay.keys()].concat(weightOnlyDays)).sort());
  const steps = inSteps(allDays, (day) => readingsByDay.get(day)?.length ?? 1);
  let reading = logbook.heldOn(steps[0] ?? []);
  for (const [step, days] of steps.entries()) {
    const current = reading;
    // Storage reads the next step's days while these are compared. A failure surfaces when its turn comes.
    reading = logbook.heldOn(steps[step + 1] ?? []);
    reading.catch(() => undefined);
    (await current).forEach((heldDay, at) => planDay(days[at], heldDay));
    await pace((step + 1) / steps.length);
  }
  return plan;
}

export async function planImport(file: ReadFile, logbook: Logbook, pace: Pace): Promise<Plan> {
  const overlap = new Overlap();
  const plan = await planWith(overlap, file, logbook, pace);
  // It takes all of its days to show that a file is a log imported before.
  return overlap.rulesOutChance ? planWith(new Overlap(true), file, logbook, () => pace(1)) : plan;
}

/** The records for some of a plan's days. */
export function plannedReadings(plan: Plan, days: readonly PlannedDay[], zone: Zone): Reading[] {
  const readings: Reading[] = [];
  for (const { day, fresh, joinedWeights, secondPass } of days) {
    const idOf = plan.ids.on(day);
    // Asking for the zone is slow on phones, and only a day near a clock change needs it for each reading.
    const dayOffset = zone((day - 1) * DAY_MS);
    const isSteady = dayOffset === zone((day + 2) * DAY_MS);
    fresh.forEach((row) => {
      const wallTime = wallTimeFrom(day, row.minute);
      const offset = row.utcOffsetMinutes ?? (isSteady ? dayOffset : momentAtWallTime(wallTime, zone).utcOffsetMinutes);
      const joinedKg = joinedWeights?.get(row);
      const takenAt = wallTime - offset * MINUTE_MS;
      const pills = row.pills.length > 0 ? plan.pills.match(row.pills) : undefined;
      readings.push({
        id: idOf(row, secondPass?.has(row)),
        // The store sets it. Replacing a field there is far cheaper than adding one.
        updatedAt: 0,
        deleted: false,
        profileId: plan.profileId,
        takenAt,
        utcOffsetMinutes: offset,
        period: row.period,
        glucoseMgdl: row.glucoseMgdl,
        source: 'csv',
        weightKg: row.weightKg ?? joinedKg ?? null,
        pillIds: pills?.ids ?? [],
        note: row.note,
        healthSampleId: null,
        offScale: row.offScale,
        joinedWeightKg: joinedKg ?? null,
      });
    });
  }
  return readings;
}
