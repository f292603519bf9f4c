import {
  AuthorizationStatus,
  authorizationStatusFor,
  BloodGlucoseMealTime,
  deleteObjects,
  isHealthDataAvailable,
  type QuantitySample,
  queryQuantitySamples,
  queryQuantitySamplesWithAnchor,
  requestAuthorization,
  saveQuantitySample,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import { type IncomingSample, SAMPLE_KINDS } from '@/src/domain/health/samples';
import { namedZone } from '@/src/domain/time/named-zone';
import type { Zone } from '@/src/domain/time/wall-clock';

import type { HealthStore, OpenHealthStore } from './types';

// Without a unit, HealthKit answers in whichever the user prefers.
const TYPES = {
  glucose: { type: 'HKQuantityTypeIdentifierBloodGlucose', unit: 'mg/dL' },
  weight: { type: 'HKQuantityTypeIdentifierBodyMass', unit: 'kg' },
} as const;
const ALL_TYPES = SAMPLE_KINDS.map((kind) => TYPES[kind].type);
const MEAL_TIMES = { before: BloodGlucoseMealTime.preprandial, after: BloodGlucoseMealTime.postprandial };
// These are the keys that HealthKit replaces by; the library's typed `HKSyncIdentifier` is not.
const SYNC_ID = 'HKMetadataKeySyncIdentifier';
const SYNC_VERSION = 'HKMetadataKeySyncVersion';
const PAGE_SIZE = 1000;

const zones = new Map<string, Zone>();

/** Undefined for a name that Hermes refuses. */
function offsetIn(zoneName: string, instant: number): number | undefined {
  try {
    const zone = zones.get(zoneName) ?? namedZone(zoneName);
    zones.set(zoneName, zone);
    return Number.isInteger(zone(instant)) ? zone(instant) : undefined;
  } catch {
    return undefined;
  }
}

function toIncoming({ uuid, startDate, quantity, metadata }: QuantitySample): IncomingSample {
  const side = (['before', 'after'] as const).find((each) => MEAL_TIMES[each] === metadata.HKBloodGlucoseMealTime);
  const { [SYNC_ID]: syncId, HKTimeZone: zoneName } = metadata;
  return {
    id: uuid,
    syncId: typeof syncId === 'string' ? syncId : undefined,
    takenAt: startDate.getTime(),
    utcOffsetMinutes: typeof zoneName === 'string' ? offsetIn(zoneName, startDate.getTime()) : undefined,
    amount: quantity,
    tag: side && { side },
  };
}

const healthKit: HealthStore = {
  hidesReadDenial: true,
  async ask() {
    // Asking for one direction alone takes back the other.
    await requestAuthorization({ toShare: ALL_TYPES, toRead: ALL_TYPES });
  },
  allowed: async (access) =>
    SAMPLE_KINDS.filter(
      (kind) => access === 'read' || authorizationStatusFor(TYPES[kind].type) === AuthorizationStatus.sharingAuthorized,
    ),
  async write(kind, { syncId, version, takenAt, amount, tag }) {
    const { type, unit } = TYPES[kind];
    const saved = await saveQuantitySample(type, unit, amount, new Date(takenAt), new Date(takenAt), {
      [SYNC_ID]: syncId,
      [SYNC_VERSION]: version,
      HKWasUserEntered: true,
      ...(tag && { HKBloodGlucoseMealTime: MEAL_TIMES[tag.side] }),
    });
    if (!saved) throw new Error('HealthKit did not save the sample');
  },
  async remove(kind, syncId) {
    const { type, unit } = TYPES[kind];
    // Looked up first, because a deletion that matches nothing can be reported as an error.
    const filter = { metadata: { withMetadataKey: SYNC_ID, value: syncId } };
    const found = await queryQuantitySamples(type, { unit, filter, limit: PAGE_SIZE });
    if (found.length > 0) await deleteObjects(type, { uuids: found.map(({ uuid }) => uuid) });
  },
  async read(kind, cursor, take) {
    const { type, unit } = TYPES[kind];
    for (let anchor = cursor; ;) {
      const page = await queryQuantitySamplesWithAnchor(type, { unit, anchor, limit: PAGE_SIZE });
      // Deletions count towards the limit, so a short page need not be the last.
      if (page.samples.length + page.deletedSamples.length === 0) return;
      anchor = page.newAnchor;
      await take(page.samples.map(toIncoming), anchor);
    }
  },
  openSettings: () => void Linking.openURL('x-apple-health://').catch(() => undefined),
};

export const openHealthKit: OpenHealthStore = async () => (isHealthDataAvailable() ? healthKit : null);
