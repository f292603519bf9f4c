// What a new field or kind must bring with it.
import * as fc from 'fast-check';
import * as z from 'zod';

import { MemoryStorage } from '@/src/db/engine/memory-storage';
import { loadStore } from '@/src/db/storage/open';
import { partsOf } from '@/src/domain/sync/parts';
import { createFormatter } from '@/src/i18n/formatter';
import { conflictText } from '@/src/i18n/sync/field-text';
import { parseBackup } from '@/src/validators/backup/backup';
import { NO_RECORDS, parseRecord, RECORD_KINDS } from '@/src/validators/record-sets';
import { recordSchemas, SCHEMA_VERSION } from '@/src/validators/records';

import { recordsOf } from '../support/from-schema';
import { aReading, PROFILE, storeWithProfile } from '../support/records';

function looseObjectsIn(json, path = ''): string[] {
  if (json === null || typeof json !== 'object') return [];
  const own = json.type === 'object' && json.properties && json.additionalProperties !== false ? [path] : [];
  return [...own, ...Object.entries(json).flatMap(([key, value]) => looseObjectsIn(value, `${path}/${key}`))];
}

describe.each(RECORD_KINDS)('%s', (kind) => {
  test('an unknown field is refused at any depth, never dropped', () => {
    expect(looseObjectsIn(z.toJSONSchema(recordSchemas[kind].strict(), { io: 'input' }))).toEqual([]);
  });

  test('two values of a field that a person can judge read differently in a conflict', () => {
    const samples = fc.sample(recordsOf(kind), { seed: 3, numRuns: 40 });
    const context = { profile: PROFILE, format: createFormatter('en-US'), pillName: (id) => id };
    for (const part of partsOf(kind).filter(({ isQuiet }) => !isQuiet)) {
      const texts = samples.map((sample) => {
        const other = part.setIn(samples[0], part.valueIn(sample));
        return conflictText({ kind, part: part.name }, { kept: samples[0], other }, context).other;
      });
      expect([part.name, new Set(texts).size > 1, /undefined|NaN/.test(texts.join())]).toEqual([
        part.name,
        true,
        false,
      ]);
    }
  });
});

test('a value that lost a conflict is checked like the one that won', () => {
  const withOutvoted = (glucoseMgdl) => ({
    ...aReading('2026-03-01 08:00'),
    edits: [{ id: 'a', at: 1, parts: [], outvoted: { glucoseMgdl: { glucoseMgdl, offScale: null } } }],
  });
  expect([120, 9000].map((value) => parseRecord('readings', withOutvoted(value)).success)).toEqual([true, false]);
});

test('a store whose records have a later schema is refused, and left as it is', async () => {
  const { storage } = await storeWithProfile();
  storage.values.set('schema', String(SCHEMA_VERSION + 1));
  const later = new MemoryStorage(storage.values);
  await expect(loadStore(later)).rejects.toMatchObject({ failure: 'newerVersion' });
  expect(later.values).toEqual(storage.values);
});

test.each([
  ['range', { targetLowMgdl: 200 }],
  ['range for a meal', { mealTargets: { bedtime: { targetLowMgdl: 150, targetHighMgdl: 90 } } }],
])('a backup with an upside-down %s is refused', (_name, fields) => {
  const backup = { ...NO_RECORDS, version: SCHEMA_VERSION, exportedAt: 1, profiles: [{ ...PROFILE, ...fields }] };
  expect(() => parseBackup(JSON.stringify(backup))).toThrow('damaged');
});
