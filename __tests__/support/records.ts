import { madeUpId, madeUpProfile, seededRandom } from '@/scripts/made-up-readings';
import { MemoryStorage } from '@/src/db/engine/memory-storage';
import { loadStore } from '@/src/db/storage/open';
import { EMPTY_ENTRY } from '@/src/domain/entries/entry';
import { PILL_DEFAULTS } from '@/src/domain/medicines/pill-history';
import { readingId } from '@/src/domain/readings/reading-id';
import { DAILY } from '@/src/domain/reminders/recurrence';
import { dayOf, MINUTE_MS } from '@/src/domain/time/wall-clock';
import type { LogEntry, Pill, Reading, Reminder } from '@/src/validators/records';

const random = seededRandom(99);
export const anId = () => madeUpId(random);
export const PROFILE = madeUpProfile();
const common = () => ({ id: anId(), profileId: PROFILE.id, updatedAt: 1, deleted: false });

/** `wallClock` is "YYYY-MM-DD HH:mm". */
export function aReading(wallClock: string, fields: Partial<Reading> = {}): Reading {
  const wallTime = Date.parse(`${wallClock.replace(' ', 'T')}Z`);
  const utcOffsetMinutes = fields.utcOffsetMinutes ?? 0;
  return {
    ...common(),
    id: readingId(dayOf(wallTime), anId()),
    takenAt: wallTime - utcOffsetMinutes * MINUTE_MS,
    utcOffsetMinutes,
    period: 'before_breakfast',
    glucoseMgdl: 100,
    weightKg: null,
    pillIds: [],
    note: '',
    source: 'manual',
    healthSampleId: null,
    offScale: null,
    joinedWeightKg: null,
    ...fields,
  };
}

export const aPill = (fields: Partial<Pill> = {}): Pill => ({
  ...common(),
  ...PILL_DEFAULTS,
  name: 'Metformin',
  dose: '500 mg',
  ...fields,
});

export const aReminder = (fields: Partial<Reminder> = {}): Reminder => ({
  ...common(),
  type: 'measure',
  title: 'Test glucose',
  time: '08:00',
  ...DAILY,
  date: null,
  enabled: true,
  ...fields,
});

export async function storeWithProfile(now?: () => number, storage = new MemoryStorage()) {
  const store = await loadStore(storage, now);
  await store.save({ profiles: [PROFILE] });
  return { store, storage };
}

export function anEntry(wallClock: string, fields: Partial<LogEntry>): LogEntry {
  const { id, profileId, updatedAt, takenAt, utcOffsetMinutes } = aReading(wallClock);
  return { ...EMPTY_ENTRY, id, profileId, updatedAt, takenAt, utcOffsetMinutes, ...fields };
}
