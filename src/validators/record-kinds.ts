import { rowKeyOf } from '@/src/domain/csv/compare/ids';
import { folded } from '@/src/domain/profiles/namesakes';
import { DEFAULT_TARGETS } from '@/src/domain/readings/bands';
import { PERIODS, SERIES } from '@/src/domain/readings/periods';
import { glucoseScales, shownValue } from '@/src/domain/readings/units';
import { DAILY } from '@/src/domain/reminders/recurrence';
import { DAY_MS, dayOfMoment, MINUTE_MS, wallTimeOf } from '@/src/domain/time/wall-clock';

import { importKind } from './csv/import-kind';
import { entryKind } from './entries/entry-kind';
import { AS_IS, type KindRules } from './kind-rules';
import { doseKind, pillChangeKind, pillKind } from './medicines/kinds';
import { NO_NAME } from './record-fields';
import {
  EARLIEST_TAKEN_AT,
  type Reading,
  READING_SOURCES,
  type RecordKind,
  type RecordOf,
  recordSchemas,
} from './records';

const LOWEST_MGDL = 20;

/** Release 0.2.0 kept a joined weight in the sample id, as "weight:72.5". */
function withJoinedWeightField(reading: Reading): Reading {
  if (!reading.healthSampleId?.startsWith('weight:')) return reading;
  const { joinedWeightKg } = recordSchemas.readings.shape;
  const weightKg = joinedWeightKg.safeParse(Number(reading.healthSampleId.slice('weight:'.length))).data ?? null;
  return { ...reading, healthSampleId: null, joinedWeightKg: weightKg };
}

/** The registry of record kinds. */
export const recordKinds: { [Kind in RecordKind]: KindRules<RecordOf<Kind>> } = {
  profiles: {
    schema: recordSchemas.profiles,
    sinceVersion: 1,
    // The units stay, so that readings which turn up for a deleted profile are shown as they were typed.
    blank: ({ glucoseUnit, weightSystem }) => ({
      name: NO_NAME,
      glucoseUnit,
      weightSystem,
      ...DEFAULT_TARGETS,
      createdAt: 0,
    }),
    merging: {
      together: [['targetLowMgdl', 'targetHighMgdl']],
      byKey: { mealTargets: SERIES },
      quiet: ['createdAt', 'revivedAt', 'mergedInto'],
    },
  },
  pills: pillKind,
  pillChanges: pillChangeKind,
  reminders: {
    schema: recordSchemas.reminders,
    sinceVersion: 1,
    blank: ({ profileId }) => ({
      profileId,
      type: 'other',
      title: NO_NAME,
      time: '00:00',
      ...DAILY,
      repeatDays: [],
      date: null,
      enabled: false,
    }),
    merging: { together: [['repeatDays', 'interval', 'firstDate', 'lastDate', 'date']], quiet: ['retest'] },
    twins: {
      keyOf: ({ type, title, time }) => `${type} ${time} ${folded(title)}`,
      compared: ['title'],
    },
  },
  readings: {
    schema: recordSchemas.readings,
    sinceVersion: 1,
    blank: (reading) => ({
      profileId: reading.profileId,
      takenAt: Math.max(dayOfMoment(reading) * DAY_MS, EARLIEST_TAKEN_AT),
      utcOffsetMinutes: 0,
      period: 'other',
      glucoseMgdl: LOWEST_MGDL,
      offScale: null,
      weightKg: null,
      joinedWeightKg: null,
      pillIds: [],
      note: '',
      // These two keep a deleted health sample from being imported again, and take a typed one out of the health store.
      source: reading.source,
      healthSampleId: reading.healthSampleId,
    }),
    upgrade: withJoinedWeightField,
    merging: {
      together: [
        ['takenAt', 'utcOffsetMinutes'],
        ['glucoseMgdl', 'offScale'],
        ['weightKg', 'joinedWeightKg'],
      ],
      quiet: ['source', 'healthSampleId', 'imported'],
    },
    twins: {
      keyOf: (reading, { glucoseUnit }) =>
        `${Math.floor(wallTimeOf(reading) / MINUTE_MS)} ${reading.period} ${reading.offScale ?? shownValue(reading.glucoseMgdl, glucoseScales[glucoseUnit])}`,
      compared: ['takenAt', 'glucoseMgdl'],
      rowOf: rowKeyOf,
    },
    paging: {
      wallTimeOf,
      columns: {
        takenAt: AS_IS,
        utcOffsetMinutes: AS_IS,
        period: PERIODS,
        glucoseMgdl: AS_IS,
        source: READING_SOURCES,
        weightKg: AS_IS,
        pillIds: AS_IS,
        note: AS_IS,
        healthSampleId: AS_IS,
        deletedVersion: AS_IS,
        offScale: AS_IS,
        joinedWeightKg: AS_IS,
        automatic: AS_IS,
        imported: AS_IS,
        edits: AS_IS,
      },
    },
  },
  doses: doseKind,
  entries: entryKind,
  imports: importKind,
};

/** The record as deleted, with none of its content. */
export function blanked<Kind extends RecordKind>(kind: Kind, record: RecordOf<Kind>): RecordOf<Kind> {
  const { id, updatedAt, edits, deletedVersion } = record;
  const stamps = {
    id,
    updatedAt,
    deleted: true,
    ...(edits && { edits }),
    ...(deletedVersion !== undefined && { deletedVersion }),
  };
  return { ...stamps, ...recordKinds[kind].blank(record) } as unknown as RecordOf<Kind>;
}

/** A deleted record as it is stored and sent. A live one is given back as it is. */
export function withoutContent<Kind extends RecordKind>(kind: Kind, record: RecordOf<Kind>): RecordOf<Kind> {
  if (!record.deleted) return record;
  const blank = blanked(kind, record);
  for (const field of recordKinds[kind].keptWhenDeleted ?? []) if (field in record) blank[field] = record[field];
  return blank;
}

/** A valid record of any release, as this one holds it. */
export function inCurrentForm<Kind extends RecordKind>(kind: Kind, record: RecordOf<Kind>): RecordOf<Kind> {
  return withoutContent(kind, recordKinds[kind].upgrade?.(record) ?? record);
}
