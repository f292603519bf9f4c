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
  isOwnSample,
  type MealTag,
  MEALS,
  type OutgoingSample,
  SAMPLE_KINDS,
  type SampleKind,
} from '@/src/domain/health/samples';
import { DAY_MS } from '@/src/domain/time/wall-clock';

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
// Before Android 14, deleting an id that does not exist fails. Only its words tell that from a rate limit.
const NO_SUCH_RECORD = /invalid uid/i;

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
    // A reading may be a few minutes ahead of the clock, which Health Connect refuses.
    time: new Date(Math.min(takenAt, Date.now())).toISOString(),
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

/** How far an import has come: in the feed of changes, and back in time. */
interface Place {
  changesToken: string;
  oldestSeen: number;
}

const cursorOf = ({ changesToken, oldestSeen }: Place): string => `${oldestSeen} ${changesToken}`;

function placeOf(cursor = ''): Place | null {
  const [, oldestSeen, changesToken] = /^(-?\d+) (.+)$/s.exec(cursor) ?? [];
  return changesToken ? { changesToken, oldestSeen: Number(oldestSeen) } : null;
}

/** The place after the changes since `from`, or null when its token has expired, as it does in 30 days. */
async function readChanges(from: Place, take: TakePage): Promise<Place | null> {
  for (let place = from; ;) {
    const page = await getChanges({ changesToken: place.changesToken });
    if (page.changesTokenExpired) return null;
    place = { ...place, changesToken: page.nextChangesToken };
    await take(
      page.upsertionChanges.map(({ record }) => toIncoming(record as StoredRecord)),
      cursorOf(place),
    );
    if (!page.hasMore) return place;
  }
}

async function readHistory(kind: SampleKind, { changesToken, oldestSeen }: Place, take: TakePage): Promise<void> {
  const timeRangeFilter = { operator: 'before', endTime: new Date(oldestSeen).toISOString() } as const;
  let pageToken: string | undefined;
  do {
    const page = await readRecords(TYPES[kind], { timeRangeFilter, ...(pageToken && { pageToken }) });
    const samples = (page.records as StoredRecord[]).map(toIncoming);
    // An app always sees its own samples, so they say nothing of how far back it may read.
    oldestSeen = Math.min(oldestSeen, ...samples.flatMap((sample) => (isOwnSample(sample) ? [] : sample.takenAt)));
    pageToken = page.pageToken;
    await take(samples, pageToken ? undefined : cursorOf({ changesToken, oldestSeen }));
  } while (pageToken);
}

/** The token is taken before the history is read, so that what arrives meanwhile is found next time. */
const startingPlace = async (kind: SampleKind): Promise<Place> => ({
  changesToken: (await getChanges({ recordTypes: [TYPES[kind]] })).nextChangesToken,
  oldestSeen: Date.now() + DAY_MS,
});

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
    deleteRecordsByUuids(TYPES[kind], [], [syncId]).catch((error: Error) => {
      if (!NO_SUCH_RECORD.test(error.message)) throw error;
    }),
  async read(kind, cursor, take) {
    const taken = new Set<string>();
    // A backdated sample is both a change and history.
    const takeOnce: TakePage = (samples, next) =>
      take(
        samples.filter(({ id }) => !taken.has(id) && taken.add(id)),
        next,
      );
    const earlier = placeOf(cursor);
    const place = (earlier && (await readChanges(earlier, takeOnce))) ?? (await startingPlace(kind));
    // Access to the history can be granted at any time and is never reported, so each import looks further back.
    await readHistory(kind, place, takeOnce);
  },
  openSettings: openHealthConnectSettings,
};

export const openHealthConnect: OpenHealthStore = async () =>
  (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && (await initialize()) ? healthConnect : null;
