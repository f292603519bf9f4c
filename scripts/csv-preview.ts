// Runs the app's importer on an empty profile in memory, and prints what its preview would show as JSON.
import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import * as z from 'zod';

import { previewImport, storeImport, textsOfFile } from '@/services/csv/importer';
import { problemText } from '@/services/csv/problem-text';
import type { ReadyPreview } from '@/src/db/csv/import';
import { MemoryStorage } from '@/src/db/engine/memory-storage';
import { loadStore } from '@/src/db/storage/open';
import type { Store } from '@/src/db/store';
import { CLOCK_KINDS, EVERYONE } from '@/src/domain/csv/answers';
import { DATE_ORDERS } from '@/src/domain/csv/dates';
import type { CsvText } from '@/src/domain/csv/decode';
import { UnusableFileError } from '@/src/domain/csv/file-limits';
import { FILE_UNITS } from '@/src/domain/csv/file-units';
import { countOf, SKIP_REASONS } from '@/src/domain/csv/findings';
import { plannedReadings } from '@/src/domain/csv/plan';
import type { Question } from '@/src/domain/csv/read-file';
import { isLeftOut } from '@/src/domain/csv/roles';
import { runtimeZone } from '@/src/domain/time/wall-clock';
import { t } from '@/src/i18n';
import { dateAndTimeOf } from '@/src/validators/readings/moment-form';

import { madeUpProfile } from './made-up-readings';

const USAGE = `Usage: npm run -s csv:preview -- FILE [--after EARLIER] [--date-order dmy|mdy|ymd] [--unit mgdl|mmol|gl]
  [--year N] [--clock 12|24|evening|pm] [--person NAME | --one-person]`;
const argumentsSchema = z.object({
  positionals: z.tuple([z.string()]),
  values: z.object({
    after: z.string().optional(),
    'date-order': z.enum(DATE_ORDERS).optional(),
    unit: z.enum(FILE_UNITS).optional(),
    year: z.coerce.number().int().min(1971).max(9999).optional(),
    clock: z.enum(CLOCK_KINDS).optional(),
    person: z.string().trim().optional(),
    'one-person': z.boolean().optional(),
  }),
});

const job = { zone: runtimeZone, pace: (): void => undefined };
const [language] = Intl.DateTimeFormat().resolvedOptions().locale.split('-');
const profile = madeUpProfile();

async function textsAt(given: string): Promise<CsvText[]> {
  // npm runs scripts in the project's root, wherever the command was typed.
  const path = resolve(process.env.INIT_CWD ?? '.', given);
  return textsOfFile({ name: given, size: (await stat(path)).size, bytes: () => readFile(path) }, language, job.pace);
}

function readyOutput(store: Store, { plan, file }: ReadyPreview): object {
  const pillNames = new Map([...store.pills.live, ...plan.pills.added].map(({ id, name }) => [id, name]));
  const leftOut = file.tables.flatMap(({ columns }) =>
    columns.flatMap((column, at) =>
      isLeftOut(column) ? column.name || t('csv.columns.unnamed', { number: at + 1 }) : [],
    ),
  );
  return {
    status: 'ready',
    readings: plannedReadings(plan, plan.days, job.zone).map((reading) => ({
      ...dateAndTimeOf(reading),
      period: reading.period,
      glucoseMgdl: reading.glucoseMgdl,
      offScale: reading.offScale,
      weightKg: reading.weightKg,
      pills: reading.pillIds.map((id) => pillNames.get(id)),
      note: reading.note,
    })),
    skipped: Object.fromEntries(SKIP_REASONS.map((reason) => [reason, plan.skipped[reason].length])),
    ignored: countOf({ ...file.passedOver, heading: [] }),
    leftOut: [...new Set(leftOut)],
  };
}

const questionOutput = ({ status, about, person }: Question): object => ({
  status,
  about,
  people: about === 'person' ? person?.names : undefined,
});

async function run(): Promise<object> {
  const text = { type: 'string' } as const;
  const options = { after: text, 'date-order': text, unit: text, year: text, clock: text, person: text };
  const given = parseArgs({ allowPositionals: true, options: { ...options, 'one-person': { type: 'boolean' } } });
  const checked = argumentsSchema.safeParse(given);
  if (!checked.success) throw new Error(USAGE);
  const { positionals, values } = checked.data;
  const { unit, year, clock } = values;
  const choices = {
    dateOrder: values['date-order'],
    unit,
    year,
    clock,
    person: values['one-person'] ? EVERYONE : values.person,
  };

  const store = await loadStore(new MemoryStorage());
  await store.save({ profiles: [profile] });
  if (values.after !== undefined) {
    const earlier = await previewImport(store, profile, await textsAt(values.after), choices, job);
    if (earlier.status === 'question') return questionOutput(earlier);
    await storeImport(store, earlier, values.after, job);
  }
  const preview = await previewImport(store, profile, await textsAt(positionals[0]), choices, job);
  return preview.status === 'ready' ? readyOutput(store, preview) : questionOutput(preview);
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
