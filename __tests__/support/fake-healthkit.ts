// @kingstinct/react-native-healthkit, for an owner who prefers mmol/L and pounds.
import { fakeHealth, type HeldSample, type Kind } from './fake-health';

const KINDS: Record<string, Kind> = {
  HKQuantityTypeIdentifierBloodGlucose: 'glucose',
  HKQuantityTypeIdentifierBodyMass: 'weight',
};
const UNITS: Record<Kind, Record<string, number>> = {
  glucose: { 'mg/dL': 1, preferred: 18.015588 },
  weight: { kg: 1, preferred: 0.45359237 },
};

export const AuthorizationStatus = { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 };
export const BloodGlucoseMealTime = { preprandial: 1, postprandial: 2 };

function factor(kind: Kind, unit = 'preferred') {
  if (!(unit in UNITS[kind])) throw new Error(`Unit ${unit} is incompatible`);
  return UNITS[kind][unit];
}

const shown = (sample: HeldSample, unit?: string) => ({
  uuid: sample.id,
  startDate: new Date(sample.time),
  quantity: sample.amount / factor(sample.kind, unit),
  metadata: {
    ...(sample.side && { HKBloodGlucoseMealTime: sample.side === 'after' ? 2 : 1 }),
    ...(sample.zoneName && { HKTimeZone: sample.zoneName }),
    ...(sample.syncId && { HKMetadataKeySyncIdentifier: sample.syncId }),
  },
});

/** A refused read is not an error: only the app's own samples come back. */
function visibility(kind: Kind) {
  if (!['read', 'write'].some((access) => fakeHealth.asked.has(`${access} ${kind}`))) {
    throw new Error('Authorization not determined');
  }
  return (sample: HeldSample) => sample.isOurs || fakeHealth.may('read', kind);
}

export const isHealthDataAvailable = () => true;

export async function requestAuthorization({ toShare = [], toRead = [] }: Record<string, string[]>) {
  // A type that is named for one direction only loses the other.
  for (const type of [...toShare, ...toRead])
    for (const access of ['read', 'write']) fakeHealth.asked.delete(`${access} ${KINDS[type]}`);
  for (const type of toShare) fakeHealth.asked.add(`write ${KINDS[type]}`);
  for (const type of toRead) fakeHealth.asked.add(`read ${KINDS[type]}`);
  // Says that the question was put, not what the answer was.
  return true;
}

export function authorizationStatusFor(type: string) {
  if (!fakeHealth.asked.has(`write ${KINDS[type]}`)) return AuthorizationStatus.notDetermined;
  return AuthorizationStatus[fakeHealth.may('write', KINDS[type]) ? 'sharingAuthorized' : 'sharingDenied'];
}

export async function saveQuantitySample(type: string, unit: string, value: number, start: Date, _end: Date, metadata) {
  const kind = KINDS[type];
  fakeHealth.call('write');
  if (!fakeHealth.may('write', kind)) throw new Error('Not authorized');
  const sample = fakeHealth.add({
    kind,
    isOurs: true,
    amount: value * factor(kind, unit),
    time: start.getTime(),
    side: ([undefined, 'before', 'after'] as const)[metadata.HKBloodGlucoseMealTime ?? 0],
    syncId: metadata.HKMetadataKeySyncIdentifier,
    version: metadata.HKMetadataKeySyncVersion,
  });
  return shown(sample, unit);
}

export async function queryQuantitySamples(type: string, { unit, filter }) {
  const isVisible = visibility(KINDS[type]);
  return [...fakeHealth.held.values()]
    .filter((sample) => sample.kind === KINDS[type] && isVisible(sample))
    .map((sample) => shown(sample, unit))
    .filter(({ metadata }) => metadata[filter.metadata.withMetadataKey] === filter.metadata.value);
}

export async function deleteObjects(type: string, { uuids }: { uuids: string[] }) {
  fakeHealth.call('delete');
  const found = fakeHealth.ours(KINDS[type]).filter(({ id }) => uuids.includes(id));
  if (found.length === 0) throw new Error('No data available for the specified predicate');
  for (const sample of found) fakeHealth.delete(sample);
  return found.length;
}

export async function queryQuantitySamplesWithAnchor(type: string, { unit, anchor = '0', limit }) {
  fakeHealth.call('read');
  const { added, deleted, next } = fakeHealth.changes(KINDS[type], Number(anchor), limit, visibility(KINDS[type]));
  return {
    samples: added.map((sample) => shown(sample, unit)),
    deletedSamples: deleted.map(({ id }) => ({ uuid: id })),
    newAnchor: String(next),
  };
}
