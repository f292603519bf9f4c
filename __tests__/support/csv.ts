import { zipSync } from 'fflate';

import {
  dosesAndEntriesToCsv,
  openPicked,
  previewImport,
  readingsToCsv,
  storeImport,
  undoImport,
} from '@/services/csv/importer';
import type { Choices } from '@/src/db/csv/import';
import { listImports } from '@/src/db/csv/imports';
import { readDoseRecords } from '@/src/db/medicines/doses';
import { medicineById } from '@/src/db/medicines/medicines';
import type { Store } from '@/src/db/store';
import { LEFT_OUT_REASONS, REMARKS, SKIP_REASONS } from '@/src/domain/csv/apply/found';
import { wallTimeOfHeld } from '@/src/domain/csv/compare/held';
import { withAnswers } from '@/src/domain/csv/recipe';
import { glucoseScales, type GlucoseUnit, shownText } from '@/src/domain/readings/units';
import type { Zone } from '@/src/domain/time/wall-clock';
import type { Reading } from '@/src/validators/records';

import { PROFILE, storeWithProfile } from './records';

export const NOW = Date.parse('2026-10-01T12:00Z');
export const JOB = { zone: (() => 0) as Zone, pace: () => undefined };
export const newStore = async () => (await storeWithProfile(() => NOW)).store;

export const zipOf = (files: Record<string, string>) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, Buffer.from(text)])));

type File = string | Uint8Array;
/** `roles` are by position, for the file's first header. `confirms` accepts whatever is proposed for the other columns. */
export type Given = Choices & { roles?; confirms?: boolean; profile?; language?: string };

export async function preview(store: Store, file: File, given: Given = {}, job = JOB) {
  const { roles, confirms, profile = PROFILE, language = 'en', ...choices } = given;
  const bytes = typeof file === 'string' ? Buffer.from(file) : file;
  const opened = await openPicked({ name: 'a.csv', size: bytes.length, bytes: async () => bytes }, language, job.pace);
  let shown = await previewImport(store, profile, opened, choices, job);
  const settle = async (header: number, columns) => {
    const answers = withAnswers(shown.choices, { columns: { [shown.recipe.headers[header].key]: columns } });
    shown = await previewImport(store, profile, opened, answers, job);
  };
  if (roles) await settle(0, { ...roles });
  for (const { header, column } of confirms ? shown.unsureColumns : [])
    await settle(header, { [column]: shown.recipe.headers[header].columns[column] });
  return shown;
}

export async function readyPreview(...given: Parameters<typeof preview>) {
  const shown = await preview(...given);
  if (shown.unsure.length > 0) throw new Error(`Asked about ${shown.unsure} ${JSON.stringify(shown.unsureColumns)}`);
  return shown;
}

export async function importInto(store: Store, file: File, given?: Given, job = JOB) {
  const { counts, ...summary } = await storeImport(store, await readyPreview(store, file, given, job), 'a.csv', job);
  return { ...summary, ...counts, imported: counts.readings + counts.doses + counts.entries };
}

export const undoLatest = (store: Store, profileId = PROFILE.id) =>
  undoImport(store, profileId, listImports(store, profileId)[0]?.id, JOB.pace);

export const exportOf = async (store: Store, profile = PROFILE) =>
  readingsToCsv(await store.readings.live(PROFILE.id), profile, medicineById(store));

export const otherExportOf = async (store: Store, profile = PROFILE) =>
  dosesAndEntriesToCsv(await readDoseRecords(store, PROFILE.id), await store.entries.live(PROFILE.id), profile);

const whenOf = (record) => new Date(wallTimeOfHeld(record)).toISOString().slice(0, 16).replace('T', ' ');

/** "2026-03-14 08:05 bedtime 112". */
export const lineOf = (reading: Reading, unit: GlucoseUnit = 'mgdl') =>
  `${whenOf(reading)} ${reading.period} ${reading.offScale ?? shownText(reading.glucoseMgdl, glucoseScales[unit])}`;

/** The logbook in words: doses as "2026-03-14 22:00 bedtime Insulin 18", entries as "2026-03-14 09:00 80 7.6 flu". */
export async function logbookIn(store: Store, unit: GlucoseUnit = 'mgdl') {
  const [readings, doses, entries] = await Promise.all(
    ['readings', 'doses', 'entries'].map((kind) => store[kind].live(PROFILE.id)),
  );
  return {
    readings,
    lines: readings.map((reading) => lineOf(reading, unit)),
    doses: doses.map((dose) => [whenOf(dose), dose.period, dose.name, dose.amount].filter(Boolean).join(' ')).sort(),
    entries: entries.map((entry) =>
      [whenOf(entry), entry.weightKg && +entry.weightKg.toFixed(1), entry.a1c?.value, entry.note]
        .filter(Boolean)
        .join(' '),
    ),
  };
}

/** Imports into an empty profile. `skipped`, `passedOver` and `remarks` give the lines of the reasons that occurred. */
export async function imported(file: File, given?: Given, job = JOB) {
  const store = await newStore();
  const ready = await readyPreview(store, file, given, job);
  await storeImport(store, ready, 'a.csv', job);
  const { recipe, plan, applied, hints } = ready;
  const lineAt = ({ table, row }) => ready.file.sheets[recipe.tables[table].sheet].lines[row];
  const occurring = (reasons) =>
    Object.fromEntries(
      reasons.flatMap((reason) =>
        plan.notes[reason].length > 0 ? [[reason, plan.notes[reason].map(lineAt).sort((a, b) => a - b)]] : [],
      ),
    );
  const unit = applied.found.find((each) => each.kind === 'readings' && !each.offScale)?.unit;
  return {
    store,
    ...(await logbookIn(store, unit === 'mmol' ? 'mmol' : 'mgdl')),
    leftOut: recipe.headers.flatMap(({ names, columns }, header) =>
      names.filter((_, at) => columns[at].role === 'unused' && hints[header][at].cells.length > 0),
    ),
    passedOver: occurring(LEFT_OUT_REASONS),
    skipped: occurring(SKIP_REASONS),
    remarks: occurring(REMARKS),
  };
}
