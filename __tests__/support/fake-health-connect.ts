// react-native-health-connect, as its Kotlin source converts and refuses.
import { fakeHealth, type HeldSample, type Kind } from './fake-health';

export {
  MealType,
  RelationToMeal,
  SdkAvailabilityStatus,
  SpecimenSource,
} from 'react-native-health-connect/src/constants';
export { RecordingMethod } from 'react-native-health-connect/src/types/metadata.types';

const KINDS: Record<string, Kind> = { BloodGlucose: 'glucose', Weight: 'weight' };
const RELATIONS = [undefined, undefined, 'fasting', 'before', 'after'] as const;
const MEALS = [undefined, 'breakfast', 'lunch', 'dinner', 'snack'] as const;
const PAGE_SIZE = 1000;
const HISTORY_MS = 30 * 86_400_000;
let isInitialized = false;

const refusal = (code: string, message = code) => Object.assign(new Error(message), { code });

function need(access: string, kind: Kind) {
  if (!isInitialized) throw refusal('CLIENT_NOT_INITIALIZED');
  if (!fakeHealth.may(access, kind)) throw refusal('PERMISSION_ERROR');
  if (fakeHealth.isRateLimited) throw refusal('UNDERLYING_ERROR', 'Rate limited request quota has been exceeded.');
}

const shown = (sample: HeldSample) => ({
  time: new Date(sample.time).toISOString(),
  zoneOffset: sample.offsetMinutes === undefined ? null : { totalSeconds: sample.offsetMinutes * 60 },
  metadata: { id: sample.id, clientRecordId: sample.syncId ?? null },
  ...(sample.kind === 'weight'
    ? { weight: { inKilograms: sample.amount, inGrams: sample.amount * 1000 } }
    : {
        level: { inMilligramsPerDeciliter: sample.amount, inMillimolesPerLiter: sample.amount / 18 },
        relationToMeal: RELATIONS.indexOf(sample.side),
        mealType: MEALS.indexOf(sample.meal),
      }),
});

export const getSdkStatus = async () => 3;
export const initialize = async () => (isInitialized = true);
export const openHealthConnectSettings = jest.fn();

/** History access is never reported, even when held. */
export const getGrantedPermissions = async () =>
  ['read', 'write'].flatMap((accessType) =>
    Object.keys(KINDS)
      .filter((recordType) => fakeHealth.may(accessType, KINDS[recordType]))
      .map((recordType) => ({ accessType, recordType })),
  );

export async function requestPermission(permissions: { accessType: string; recordType: string }[]) {
  for (const { accessType, recordType } of permissions) {
    fakeHealth.asked.add(`${accessType} ${KINDS[recordType] ?? { ReadHealthDataHistory: 'history' }[recordType]}`);
  }
  return getGrantedPermissions();
}

export async function insertRecords(records) {
  if (new Set(records.map(({ recordType }) => recordType)).size !== 1) throw new Error('One type at a time');
  fakeHealth.call('write');
  return records.map(({ recordType, time, level, weight, relationToMeal, mealType, metadata }) => {
    need('write', KINDS[recordType]);
    if (Date.parse(time) > Date.now())
      throw refusal('ARGUMENT_VALIDATION_ERROR', 'Record time must not be in the future');
    // A unit that the library does not know is taken as grams.
    const amount = weight
      ? weight.value / (weight.unit === 'kilograms' ? 1 : 1000)
      : level.value * (level.unit === 'millimolesPerLiter' ? 18 : 1);
    return fakeHealth.add({
      kind: KINDS[recordType],
      isOurs: true,
      amount,
      time: Date.parse(time),
      side: RELATIONS[relationToMeal],
      meal: MEALS[mealType],
      syncId: metadata.clientRecordId,
      version: metadata.clientRecordVersion,
    }).id;
  });
}

export async function deleteRecordsByUuids(recordType: string, _ids: string[], clientIds: string[]) {
  need('write', KINDS[recordType]);
  fakeHealth.call('delete');
  const found = fakeHealth.ours(KINDS[recordType]).filter(({ syncId }) => clientIds.includes(syncId!));
  if (found.length < clientIds.length) throw refusal('UNDERLYING_ERROR', 'Request contains invalid UID.');
  for (const sample of found) fakeHealth.delete(sample);
}

export async function readRecords(recordType: string, { timeRangeFilter, pageToken = '0' }) {
  need('read', KINDS[recordType]);
  fakeHealth.call('read');
  const earliest = fakeHealth.may('read', 'history') ? 0 : Date.now() - HISTORY_MS;
  if (timeRangeFilter.operator !== 'before') throw new Error('The fake knows no other filter');
  const until = Date.parse(timeRangeFilter.endTime);
  const all = [...fakeHealth.held.values()]
    .filter(({ kind, time, isOurs }) => kind === KINDS[recordType] && (isOurs || time >= earliest) && time < until)
    .sort((a, b) => a.time - b.time);
  const end = Number(pageToken) + PAGE_SIZE;
  return { records: all.slice(Number(pageToken), end).map(shown), pageToken: end < all.length ? String(end) : null };
}

export async function getChanges({ changesToken, recordTypes }: { changesToken?: string; recordTypes?: string[] }) {
  const [recordType, from] = changesToken?.split(':') ?? [recordTypes![0], fakeHealth.log.length];
  need('read', KINDS[recordType]);
  const isExpired = changesToken !== undefined && fakeHealth.tokensExpired;
  const { added, deleted, next } = fakeHealth.changes(KINDS[recordType], Number(from), isExpired ? 0 : PAGE_SIZE);
  return {
    upsertionChanges: added.map((sample) => ({ record: { ...shown(sample), recordType } })),
    deletionChanges: deleted.map(({ id }) => ({ recordId: id })),
    nextChangesToken: `${recordType}:${next}`,
    hasMore: !isExpired && next < fakeHealth.log.length,
    changesTokenExpired: isExpired,
  };
}
