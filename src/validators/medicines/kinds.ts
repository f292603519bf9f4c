import { rowKeyOf } from '@/src/domain/csv/compare/ids';
import { DOSE_DEFAULTS, doseWallTime } from '@/src/domain/medicines/doses';
import { PILL_DEFAULTS } from '@/src/domain/medicines/pill-history';
import { DAY_MS, dayOf } from '@/src/domain/time/wall-clock';
import { AS_IS, type KindRules } from '@/src/validators/kind-rules';
import { NO_NAME } from '@/src/validators/record-fields';

import {
  type Dose,
  DOSE_ANSWERS,
  DOSE_SOURCES,
  doseSchema,
  type Pill,
  type PillChange,
  pillChangeSchema,
  pillSchema,
} from './records';

const DOSAGE = ['dose', 'doseByTime', 'varies'] as const;
const DAYS = ['repeatDays', 'interval', 'firstDate', 'lastDate'] as const;

export const pillKind: KindRules<Pill> = {
  schema: pillSchema,
  sinceVersion: 1,
  blank: ({ profileId }) => ({ ...PILL_DEFAULTS, profileId, name: NO_NAME, active: false }),
  // Reports go on saying what was due.
  keptWhenDeleted: ['name', ...DOSAGE, 'times', ...DAYS, 'active', 'isInsulin', 'mergedInto'],
  merging: { together: [DOSAGE, DAYS], quiet: ['labelRef', 'isSecondEntry', 'mergedInto'] },
};

export const pillChangeKind: KindRules<PillChange> = {
  schema: pillChangeSchema,
  sinceVersion: 3,
  blank: ({ profileId }) => ({ profileId, pillId: profileId, from: 0, change: { of: 'start' } }),
  merging: { together: [['change', 'from']], quiet: ['pillId', 'from'], hasDerivedIds: true },
};

export const doseKind: KindRules<Dose> = {
  schema: doseSchema,
  sinceVersion: 2,
  blank: (dose) => ({
    ...DOSE_DEFAULTS,
    profileId: dose.profileId,
    pillId: dose.profileId,
    name: NO_NAME,
    dueWallTime: dayOf(doseWallTime(dose)) * DAY_MS,
    answer: 'skipped',
    answeredAt: 0,
  }),
  merging: {
    together: [['answer', 'name', 'dose']],
    quiet: [
      'pillId',
      'dueWallTime',
      'isOffSchedule',
      'answeredAt',
      'takenWallTime',
      'readingId',
      'period',
      'source',
      'imported',
    ],
    // Taken outranks a skip, what is known outranks what is not, and an answer of its own outlasts a reading's tick.
    rank: ({ answer, takenWallTime, amount, readingId, source }) =>
      Number(answer === 'taken' || source === 'manual' || (takenWallTime ?? amount ?? readingId ?? null) !== null),
    hasDerivedIds: true,
  },
  // Only a file can have put one dose into two profiles.
  twins: { keyOf: (dose) => (dose.imported ? rowKeyOf(dose) : null), compared: [] },
  paging: {
    wallTimeOf: doseWallTime,
    columns: {
      pillId: AS_IS,
      name: AS_IS,
      dose: AS_IS,
      dueWallTime: AS_IS,
      answer: DOSE_ANSWERS,
      answeredAt: AS_IS,
      deletedVersion: AS_IS,
      takenWallTime: AS_IS,
      edits: AS_IS,
      amount: AS_IS,
      readingId: AS_IS,
      source: DOSE_SOURCES,
      automatic: AS_IS,
      period: AS_IS,
      imported: AS_IS,
      isOffSchedule: AS_IS,
    },
  },
};
