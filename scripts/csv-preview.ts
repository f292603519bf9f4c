// Runs the app's importer on an empty profile in memory, and prints what its preview would show as JSON.
import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import * as z from 'zod';

import { openPicked, previewImport, storeImport } from '@/services/csv/importer';
import { problemText } from '@/services/csv/problem-text';
import type { Choices, Preview } from '@/src/db/csv/import';
import { MemoryStorage } from '@/src/db/engine/memory-storage';
import { loadStore } from '@/src/db/storage/open';
import type { Store } from '@/src/db/store';
import { countOf, LEFT_OUT_REASONS, SKIP_REASONS } from '@/src/domain/csv/apply/found';
import { type Held, wallTimeOfHeld } from '@/src/domain/csv/compare/held';
import { UnusableFileError } from '@/src/domain/csv/file/limits';
import { CLOCKS, DATE_ORDERS, EVERYONE, FILE_UNITS } from '@/src/domain/csv/recipe';
import { a1cIn } from '@/src/domain/entries/a1c';
import { dayOf, dayToText, minuteOfDay, minuteToText, runtimeZone } from '@/src/domain/time/wall-clock';
import { t } from '@/src/i18n';
import type { Dose, LogEntry, Reading } from '@/src/validators/records';

import { madeUpProfile } from './made-up-readings';

const USAGE = `Usage: npm run -s csv:preview -- FILE [--after EARLIER] [--date-order dmy|mdy|ymd] [--unit mgdl|mmol|gl]
  [--year N] [--clock 12|24|evening|pm] [--person NAME | --one-person] [--encoding LABEL]`;
const argumentsSchema = z.object({
  positionals: z.tuple([z.string()]),
  values: z.object({
    after: z.string().optional(),
    'date-order': z.enum(DATE_ORDERS).optional(),
    unit: z.enum(FILE_UNITS).optional(),
    year: z.coerce.number().int().min(1971).max(9999).optional(),
    clock: z.enum(CLOCKS).optional(),
    person: z.string().trim().optional(),
    'one-person': z.boolean().optional(),
    encoding: z.string().optional(),
  }),
});

const job = { zone: runtimeZone, pace: (): void => undefined };
const [language] = Intl.DateTimeFormat().resolvedOptions().locale.split('-');
const profile = madeUpProfile();

async function previewAt(store: Store, given: string, choices: Choices): Promise<Preview> {
  // npm runs scripts in the project's root, wherever the command was typed.
  const path = resolve(process.env.INIT_CWD ?? '.', given);
  const file = await openPicked(
    { name: given, size: (await stat(path)).size, bytes: () => readFile(path) },
    language,
    job.pace,
  );
  const preview = await previewImport(store, profile, file, choices, job);
  const earliest = preview.plan.range && Number(dayToText(preview.plan.range.firstDay).slice(0, 4));
  // A recipe has the year of the first row, and the command takes that of the earliest.
  if (!choices.year || !earliest || preview.yearless === null) return preview;
  return previewImport(store, profile, file, { ...choices, year: 2 * choices.year - earliest }, job);
}

function when(record: Held): object {
  const wallTime = wallTimeOfHeld(record);
  return { date: dayToText(dayOf(wallTime)), time: minuteToText(minuteOfDay(wallTime)) };
}

function readyOutput(store: Store, { plan, recipe, hints }: Preview): object {
  const pillNames = new Map([...store.pills.live, ...plan.pills.added].map(({ id, name }) => [id, name]));
  const readingsOutput = (readings: Held[]): object[] =>
    (readings as Reading[]).map((reading) => {
      const { period, glucoseMgdl, offScale, weightKg, pillIds, note } = reading;
      return {
        ...when(reading),
        period,
        glucoseMgdl,
        offScale,
        weightKg,
        pills: pillIds.map((id) => pillNames.get(id)),
        note,
      };
    });
  const dosesOutput = (doses: Held[]): object[] =>
    (doses as Dose[]).flatMap((dose) =>
      dose.amount === null
        ? []
        : { ...when(dose), period: dose.period ?? 'other', name: dose.name, amount: dose.amount },
    );
  const entriesOutput = (entries: Held[]): object[] =>
    (entries as LogEntry[]).flatMap((entry) =>
      Object.entries({
        weight: entry.weightKg,
        a1c: entry.a1c && a1cIn(entry.a1c, 'percent').value,
        note: entry.note,
      }).flatMap(([type, value]) => (value ? { ...when(entry), type, value } : [])),
    );
  const changed = (kind: string): Held[] =>
    plan.changes.flatMap((change) => (change.kind === kind ? change.after : []));
  const leftOut = recipe.headers.flatMap(({ names, columns }, header) =>
    columns.flatMap(({ role }, at) =>
      role === 'unused' && hints[header][at].cells.length > 0
        ? names[at] || t('csv.column.unnamed', { number: at + 1 })
        : [],
    ),
  );
  return {
    status: 'ready',
    readings: readingsOutput(plan.added.readings.map(plan.recordOf)),
    changed: readingsOutput(changed('readings')),
    doses: dosesOutput(plan.added.doses.map(plan.recordOf)),
    changedDoses: dosesOutput(changed('doses')),
    entries: entriesOutput(plan.added.entries.map(plan.recordOf)),
    changedEntries: entriesOutput(changed('entries')),
    skipped: Object.fromEntries(SKIP_REASONS.map((reason) => [reason, plan.notes[reason].length])),
    ignored: countOf(plan.notes, LEFT_OUT_REASONS),
    leftOut: [...new Set(leftOut)],
  };
}

function questionOutput({ unsure: [about], people, unsureColumns, recipe }: Preview): object {
  const columns = unsureColumns.map(({ header, column }) => recipe.headers[header].names[column]);
  return { status: 'question', about, ...(about === 'person' && { people }), ...(about === 'columns' && { columns }) };
}

async function run(): Promise<object> {
  const text = { type: 'string' } as const;
  const options = {
    after: text,
    'date-order': text,
    unit: text,
    year: text,
    clock: text,
    person: text,
    encoding: text,
  };
  const given = parseArgs({ allowPositionals: true, options: { ...options, 'one-person': { type: 'boolean' } } });
  const checked = argumentsSchema.safeParse(given);
  if (!checked.success) throw new Error(USAGE);
  const { positionals, values } = checked.data;
  const { unit, year, clock, encoding } = values;
  const choices = {
    dateOrder: values['date-order'],
    unit,
    year,
    clock,
    encoding,
    person: values['one-person'] ? EVERYONE : values.person,
  };

  const store = await loadStore(new MemoryStorage());
  await store.save({ profiles: [profile] });
  if (values.after !== undefined) {
    const earlier = await previewAt(store, values.after, choices);
    if (earlier.unsure.length > 0) return questionOutput(earlier);
    await storeImport(store, earlier, values.after, job);
  }
  const preview = await previewAt(store, positionals[0], choices);
  return preview.unsure.length > 0 ? questionOutput(preview) : readyOutput(store, preview);
}

run()
  .catch((error: unknown) => {
    if (error instanceof UnusableFileError) return { status: 'refused', message: problemText(error) };
    throw error;
  })
  .then(
    (output) => console.log(JSON.stringify(output)),
    (error: Error) => {
      console.error(error.message);
      process.exitCode = 1;
    },
  );
