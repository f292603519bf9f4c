import { zipSync } from 'fflate';

import { previewImport, storeImport, textsOfFile } from '@/services/csv/importer';
import type { Store } from '@/src/db/store';
import { readingsToCsv } from '@/src/domain/csv/export';
import type { Choices } from '@/src/domain/csv/read-file';
import { isLeftOut } from '@/src/domain/csv/roles';
import { glucoseScales, type GlucoseUnit, shownText } from '@/src/domain/readings/units';
import type { Zone } from '@/src/domain/time/wall-clock';
import { dateAndTimeOf } from '@/src/validators/readings/moment-form';
import type { Reading } from '@/src/validators/records';

import { PROFILE, storeWithProfile } from './records';

export const NOW = Date.parse('2026-10-01T12:00Z');
export const JOB = { zone: (() => 0) as Zone, pace: () => undefined };
export const newStore = async () => (await storeWithProfile(() => NOW)).store;

export const zipOf = (files: Record<string, string>) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, Buffer.from(text)])));

export async function preview(store: Store, file: string | Uint8Array, choices: Choices = {}, job = JOB) {
  const bytes = typeof file === 'string' ? Buffer.from(file) : file;
  const texts = await textsOfFile({ name: 'a.csv', size: bytes.length, bytes: async () => bytes }, 'en', job.pace);
  return previewImport(store, PROFILE, texts, choices, job);
}

export async function readyPreview(...given: Parameters<typeof preview>) {
  const result = await preview(...given);
  if (result.status !== 'ready') throw new Error(`Asked about ${result.about}`);
  return result;
}

export const importInto = async (store: Store, file: string | Uint8Array, choices?: Choices, job = JOB) =>
  storeImport(store, await readyPreview(store, file, choices, job), 'a.csv', job);

export const exportOf = async (store: Store, profile = PROFILE) =>
  readingsToCsv(await store.readings.live(PROFILE.id), profile, (id) => store.pills.get(id));

/** "2026-03-14 08:05 bedtime 112". */
export function lineOf(reading: Reading, unit: GlucoseUnit = 'mgdl') {
  const { date, time } = dateAndTimeOf(reading);
  return `${date} ${time} ${reading.period} ${reading.offScale ?? shownText(reading.glucoseMgdl, glucoseScales[unit])}`;
}

/** Imports into an empty profile. `skipped` and `remarks` hold only the reasons that occurred. */
export async function imported(file: string | Uint8Array, choices?: Choices, job = JOB) {
  const store = await newStore();
  const ready = await readyPreview(store, file, choices, job);
  await storeImport(store, ready, 'a.csv', job);
  const readings = await store.readings.live(PROFILE.id);
  const occurring = (lines: Record<string, number[]>) =>
    Object.fromEntries(
      Object.entries(lines).flatMap(([key, each]) => (each.length > 0 ? [[key, [...each].sort((a, b) => a - b)]] : [])),
    );
  return {
    store,
    readings,
    lines: readings.map((reading) => lineOf(reading, ready.file.unit.units[0] === 'mmol' ? 'mmol' : 'mgdl')),
    leftOut: ready.file.tables.flatMap(({ columns }) => columns.filter(isLeftOut).map(({ name }) => name)),
    passedOver: occurring(ready.file.passedOver),
    skipped: occurring(ready.plan.skipped),
    remarks: occurring(ready.plan.remarks),
  };
}
