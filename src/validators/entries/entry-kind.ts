import type * as z from 'zod';

import { rowKeyOf } from '@/src/domain/csv/compare/ids';
import { DAY_MS, dayOfMoment, MINUTE_MS, wallTimeOf } from '@/src/domain/time/wall-clock';
import { AS_IS, type KindRules } from '@/src/validators/kind-rules';
import { EARLIEST_TAKEN_AT, READING_SOURCES } from '@/src/validators/record-fields';

import { entrySchema } from './entry';

export const entryKind: KindRules<z.infer<typeof entrySchema>> = {
  schema: entrySchema,
  sinceVersion: 3,
  blank: (entry) => ({
    profileId: entry.profileId,
    takenAt: Math.max(dayOfMoment(entry) * DAY_MS, EARLIEST_TAKEN_AT),
    utcOffsetMinutes: 0,
    weightKg: null,
    a1c: null,
    note: '',
    // These two keep a deleted health sample from being imported again, and take a typed one out of the health store.
    source: entry.source,
    healthSampleId: entry.healthSampleId,
  }),
  merging: { together: [['takenAt', 'utcOffsetMinutes']], quiet: ['source', 'healthSampleId', 'imported'] },
  twins: {
    keyOf: (entry) => String(Math.floor(wallTimeOf(entry) / MINUTE_MS)),
    compared: ['takenAt'],
    rowOf: rowKeyOf,
  },
  paging: {
    wallTimeOf,
    columns: {
      takenAt: AS_IS,
      utcOffsetMinutes: AS_IS,
      source: READING_SOURCES,
      healthSampleId: AS_IS,
      weightKg: AS_IS,
      note: AS_IS,
      a1c: AS_IS,
      deletedVersion: AS_IS,
      automatic: AS_IS,
      imported: AS_IS,
      edits: AS_IS,
    },
  },
};
