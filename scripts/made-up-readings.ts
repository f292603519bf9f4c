import { DEFAULT_TARGETS } from '@/src/domain/readings/bands';
import { likelyPeriod, type Period } from '@/src/domain/readings/periods';
import { readingId } from '@/src/domain/readings/reading-id';
import {
  dayOf,
  runtimeZone,
  momentAtWallTime,
  wallTimeAt,
  wallTimeFrom,
  type Zone,
} from '@/src/domain/time/wall-clock';
import type { Profile, Reading } from '@/src/validators/records';

/** Numbers in [0, 1) that repeat for a seed (the Park-Miller generator). */
export function seededRandom(seed: number): () => number {
  let state = (seed * 7919 + 104_729) % 2_147_483_647;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

export function madeUpId(random: () => number): string {
  const hex = (digits: number): string =>
    Math.floor(random() * 16 ** digits)
      .toString(16)
      .padStart(digits, '0');
  return `${hex(4)}${hex(4)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(6)}${hex(6)}`;
}

export function madeUpProfile(fields: Partial<Profile> = {}, seed = 1): Profile {
  return {
    id: madeUpId(seededRandom(seed)),
    name: 'Sample',
    glucoseUnit: 'mgdl',
    weightSystem: 'si',
    ...DEFAULT_TARGETS,
    createdAt: seed,
    updatedAt: seed,
    deleted: false,
    ...fields,
  };
}

export interface History {
  profileId: string;
  count: number;
  /** Defaults to four a day, or as many as fit the count into ten years. */
  perDay?: number;
  now?: number;
  zone?: Zone;
  seed?: number;
  pillIds?: string[];
}

const NOTES = ['Long walk', 'Pasta for dinner', 'Slept badly', 'Birthday cake', 'Felt shaky', 'Late meal'];
const usualMgdl = (period: Period): number => (period.startsWith('after') ? 162 : period === 'bedtime' ? 134 : 106);

/** Invented readings for the demo, tests and benchmarks, oldest first, ending just before `now`. */
export function madeUpReadings(history: History): Reading[] {
  const { profileId, count, now = Date.now(), zone = runtimeZone, seed = 1, pillIds = [] } = history;
  const perDay = history.perDay ?? Math.max(4, Math.round(count / 3650));
  const random = seededRandom(seed + 1000);
  const readings: Reading[] = [];
  for (let day = dayOf(wallTimeAt(now, zone)); readings.length < count; day -= 1) {
    const drift = 10 * Math.sin(day / 45);
    for (let slot = perDay - 1; slot >= 0 && readings.length < count; slot -= 1) {
      const minute = Math.floor(390 + ((slot + random() * (slot === 0 ? 0.4 : 1)) * 1020) / perDay);
      const moment = momentAtWallTime(wallTimeFrom(day, minute), zone);
      if (moment.takenAt > now) continue;
      const period = likelyPeriod(minute);
      readings.push({
        id: readingId(day, madeUpId(random)),
        profileId,
        ...moment,
        period,
        glucoseMgdl: Math.round(usualMgdl(period) + drift + (random() + random() - 1) * 52),
        weightKg: slot === 0 && day % 3 === 0 ? Math.round(815 + drift * 1.5 + random() * 6) / 10 : null,
        pillIds: slot === 0 ? pillIds : [],
        note: random() < 0.06 ? NOTES[Math.floor(random() * NOTES.length)] : '',
        source: 'manual',
        healthSampleId: null,
        offScale: null,
        joinedWeightKg: null,
        updatedAt: moment.takenAt,
        deleted: false,
      });
    }
  }
  return readings.reverse();
}
