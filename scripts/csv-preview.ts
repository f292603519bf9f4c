// Runs the app's importer on an empty profile in memory, and prints what its preview would show as JSON.
import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import * as z from 'zod';

import { previewImport, storeImport, textOfFile } from '@/services/csv/importer';
import { refusalText } from '@/services/csv/refusal-text';
import type { ReadyPreview } from '@/src/db/csv-import';
import { MemoryStorage } from '@/src/db/engine/memory-storage';
import { Store } from '@/src/db/store';
import { DATE_ORDERS } from '@/src/domain/csv/dates';
import { SKIP_REASONS } from '@/src/domain/csv/findings';
import { plannedReadings } from '@/src/domain/csv/plan';
import { Refusal } from '@/src/domain/csv/refusal';
import { GLUCOSE_UNITS } from '@/src/domain/units';
import { runtimeZone } from '@/src/domain/wall-clock';
import { dateAndTimeOf } from '@/src/validators/reading-form';

import { madeUpProfile } from './made-up-readings';

const USAGE = 'Usage: npm run -s csv:preview -- FILE [--after EARLIER] [--date-order dmy|mdy|ymd] [--unit mgdl|mmol]';
const argumentsSchema = z.object({
  positionals: z.tuple([z.string()]),
  values: z.object({
    after: z.string().optional(),
    'date-order': z.enum(DATE_ORDERS).optional(),
    unit: z.enum(GLUCOSE_UNITS).optional(),
  }),
});

const job = { zone: runtimeZone, pace: (): void => undefined };
const profile = madeUpProfile();

async function textAt(given: string): Promise<string> {
  // npm runs scripts in the project's root, wherever the command was typed.
  const path = resolve(process.env.INIT_CWD ?? '.', given);
  return textOfFile({ name: given, size: (await stat(path)).size, bytes: () => readFile(path) }, job.pace);
}

function readyOutput(store: Store, { plan, file }: ReadyPreview): object {
  const pillNames = new Map([...store.pills.live, ...plan.pills.added].map(({ id, name }) => [id, name]));
  return {
    status: 'ready',
    readings: plannedReadings(plan, plan.days, job.zone).map((reading) => ({
      ...dateAndTimeOf(reading),
      period: reading.period,
      glucoseMgdl: reading.glucoseMgdl,
      weightKg: reading.weightKg,
      pills: reading.pillIds.map((id) => pillNames.get(id)),
      note: reading.note,
    })),
    skipped: Object.fromEntries(SKIP_REASONS.map((reason) => [reason, plan.skipped[reason].length])),
    ignored: file.ignored,
  };
}

async function run(): Promise<object> {
  const text = { type: 'string' } as const;
  const given = parseArgs({ allowPositionals: true, options: { after: text, 'date-order': text, unit: text } });
  const checked = argumentsSchema.safeParse(given);
  if (!checked.success) throw new Error(USAGE);
  const { positionals, values } = checked.data;
  const choices = { dateOrder: values['date-order'], unit: values.unit };

  const store = await Store.open(new MemoryStorage());
  await store.save({ profiles: [profile] });
  if (values.after !== undefined) {
    const earlier = await previewImport(store, profile, await textAt(values.after), choices, job);
    if (earlier.status === 'question') return { status: 'question', about: earlier.about };
    await storeImport(store, earlier, values.after, job);
  }
  const preview = await previewImport(store, profile, await textAt(positionals[0]), choices, job);
  return preview.status === 'ready' ? readyOutput(store, preview) : { status: 'question', about: preview.about };
}

run()
  .catch((error: unknown) => {
    if (error instanceof Refusal) return { status: 'refused', message: refusalText(error) };
    throw error;
  })
  .then(
    (output) => console.log(JSON.stringify(output)),
    (error: Error) => {
      console.error(error.message);
      process.exitCode = 1;
    },
  );
