import {
  deleteRecordsByUuids,
  getChanges,
  getGrantedPermissions,
  getSdkStatus,
  type HealthConnectRecord,
  initialize,
  insertRecords,
  MealType,
  openHealthConnectSettings,
  readRecords,
  RecordingMethod,
  type RecordResult,
  RelationToMeal,
  requestPermission,
  SdkAvailabilityStatus,
  SpecimenSource,
} from 'react-native-health-connect';

import {
  type IncomingSample,
  type MealTag,
  MEALS,
  type OutgoingSample,
  SAMPLE_KINDS,
  type SampleKind,
} from '@/src/domain/health/samples';

import type { HealthStore, OpenHealthStore, TakePage } from './types';

const TYPES = { glucose: 'BloodGlucose', weight: 'Weight' } as const;
const SIDES = { before: RelationToMeal.BEFORE_MEAL, after: RelationToMeal.AFTER_MEAL };
const MEAL_TYPES = {
  breakfast: MealType.BREAKFAST,
  lunch: MealType.LUNCH,
  dinner: MealType.DINNER,
  snack: MealType.SNACK,
};
// Without it, reading starts 30 days before the first grant.
const HISTORY = { accessType: 'read', recordType: 'ReadHealthDataHistory' } as const;
const ALL_TIME = { operator: 'after', startTime: new Date(0).toISOString() } as const;
// Before Android 14, deleting an id that does not exist fails as a remote error.
const NO_SUCH_RECORD = 'UNDERLYING_ERROR';

type StoredRecord = RecordResult<'BloodGlucose'> | RecordResult<'Weight'>;

function tagOf({ relationToMeal, mealType }: RecordResult<'BloodGlucose'>): MealTag | undefined {
  if (relationToMeal === RelationToMeal.FASTING) return { side: 'before', meal: 'breakfast' };
  const side = (['before', 'after'] as const).find((each) => SIDES[each] === relationToMeal);
  return side && { side, meal: [...MEALS, 'snack' as const].find((meal) => MEAL_TYPES[meal] === mealType) };
}

const toIncoming = (record: StoredRecord): IncomingSample => ({
  id: record.metadata?.id ?? record.time,
  syncId: record.metadata?.clientRecordId,
  takenAt: Date.parse(record.time),
  utcOffsetMinutes: record.zoneOffset ? Math.round(record.zoneOffset.totalSeconds / 60) : undefined,
  ...('level' in record
    ? { amount: record.level.inMilligramsPerDeciliter, tag: tagOf(record) }
    : { amount: record.weight.inKilograms }),
});

function toRecord(kind: SampleKind, { syncId, version, takenAt, amount, tag }: OutgoingSample): HealthConnectRecord {
  const common = {
    time: new Date(takenAt).toISOString(),
    metadata: {
      clientRecordId: syncId,
      clientRecordVersion: version,
      recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
    },
  };
  if (kind === 'weight') return { ...common, recordType: 'Weight', weight: { value: amount, unit: 'kilograms' } };
  return {
    ...common,
    recordType: 'BloodGlucose',
    level: { value: amount, unit: 'milligramsPerDeciliter' },
    specimenSource: SpecimenSource.UNKNOWN,
    relationToMeal: tag ? SIDES[tag.side] : RelationToMeal.UNKNOWN,
    mealType: tag?.meal ? MEAL_TYPES[tag.meal] : MealType.UNKNOWN,
  };
}

async function readEverything(kind: SampleKind, take: TakePage): Promise<void> {
  // Taken first, so that what arrives during the read is found next time.
  const { nextChangesToken } = await getChanges({ recordTypes: [TYPES[kind]] });
  let pageToken: string | undefined;
  do {
    const page = await readRecords(TYPES[kind], { timeRangeFilter: ALL_TIME, ...(pageToken && { pageToken }) });
    pageToken = page.pageToken;
    await take((page.records as StoredRecord[]).map(toIncoming), pageToken ? undefined : nextChangesToken);
  } while (pageToken);
}

const healthConnect: HealthStore = {
  hidesReadDenial: false,
  async ask(accessType) {
    const permissions = SAMPLE_KINDS.map((kind) => ({ accessType, recordType: TYPES[kind] }));
    await requestPermission(accessType === 'read' ? [...permissions, HISTORY] : permissions);
  },
  async allowed(access) {
    const granted = (await getGrantedPermissions()).filter(({ accessType }) => accessType === access);
    return SAMPLE_KINDS.filter((kind) => granted.some(({ recordType }) => recordType === TYPES[kind]));
  },
  async write(kind, sample) {
    await insertRecords([toRecord(kind, sample)]);
  },
  remove: (kind, syncId) =>
    deleteRecordsByUuids(TYPES[kind], [], [syncId]).catch((error: { code?: string }) => {
      if (error.code !== NO_SUCH_RECORD) throw error;
    }),
  async read(kind, cursor, take) {
    for (let changesToken = cursor; changesToken;) {
      const page = await getChanges({ changesToken });
      // A token lasts 30 days.
      if (page.changesTokenExpired) break;
      changesToken = page.nextChangesToken;
      await take(
        page.upsertionChanges.map(({ record }) => toIncoming(record as StoredRecord)),
        changesToken,
      );
      if (!page.hasMore) return;
    }
    await readEverything(kind, take);
  },
  openSettings: openHealthConnectSettings,
};

export const openHealthConnect: OpenHealthStore = async () =>
  (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && (await initialize()) ? healthConnect : null;
