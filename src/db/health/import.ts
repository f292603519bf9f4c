import { v5 as derivedUuid } from 'uuid';

import type { DayPages } from '@/src/db/engine/day-pages';
import type { Store } from '@/src/db/store';
import { asAutomatic } from '@/src/db/sync/stamps';
import type { Edits } from '@/src/db/transaction';
import { EMPTY_ENTRY } from '@/src/domain/entries/entry';
import { addToGroup } from '@/src/domain/groups';
import { type IncomingSample, periodOfTag, type SampleKind, validAmount } from '@/src/domain/health/samples';
import { readingId } from '@/src/domain/readings/reading-id';
import {
  dayOfMoment,
  isInFuture,
  MINUTE_MS,
  minuteOfDay,
  type Moment,
  wallTimeOf,
  type Zone,
} from '@/src/domain/time/wall-clock';
import type { Dated } from '@/src/validators/kind-rules';
import { EARLIEST_TAKEN_AT, type LogEntry, type Reading, type Unstamped } from '@/src/validators/records';

import { healthLink, healthLinkKey } from './link';

export const NO_COUNTS = { imported: 0, known: 0, invalid: 0, weights: 0 };
export type ImportCounts = typeof NO_COUNTS;

export interface SamplePage {
  profileId: string;
  kind: SampleKind;
  samples: readonly IncomingSample[];
  /** Stored with the readings, so that a failure can neither skip samples nor lose its place. */
  cursor?: string;
}

type ValidSample = IncomingSample & Moment;
interface Outcome extends Partial<ImportCounts> {
  added: Edits;
}

const ID_NAMESPACE = '6f1d3c52-8b0e-4a77-9c41-2d5e7b90a3f8';
const minuteAndValue = (takenAt: number, mgdl: number): string =>
  `${Math.floor(takenAt / MINUTE_MS)} ${Math.round(mgdl)}`;

async function liveOnDaysOf<Held extends Dated>(
  table: DayPages<Held>,
  profileId: string,
  samples: readonly ValidSample[],
): Promise<Held[]> {
  const pages = await table.load(profileId, [...new Set(samples.map(dayOfMoment))]);
  return pages.flatMap((page) => page.live);
}

/** An id names a day, and an earlier import in another zone may have put the same sample a day either way. */
function idsOf(sample: ValidSample, profileId: string): string[] {
  const uuid = derivedUuid(`${profileId}/${sample.id}`, ID_NAMESPACE);
  return [0, -1, 1].map((shift) => readingId(dayOfMoment(sample) + shift, uuid));
}

async function newReadings(store: Store, profileId: string, samples: readonly ValidSample[]): Promise<Outcome> {
  const possibleIds = samples.map((sample) => idsOf(sample, profileId));
  const held = await store.readings.find(profileId, possibleIds.flat());
  const logged = new Set(
    (await liveOnDaysOf(store.readings, profileId, samples)).map((each) =>
      minuteAndValue(each.takenAt, each.glucoseMgdl),
    ),
  );

  const readings: Unstamped<Reading>[] = [];
  samples.forEach((sample, index) => {
    const key = minuteAndValue(sample.takenAt, sample.amount);
    // A reading that the user deleted keeps its sample id and stays deleted; one that a restore removed has none.
    if (logged.has(key) || possibleIds[index].some((id) => held.get(id)?.healthSampleId)) return;
    logged.add(key);
    readings.push({
      id: possibleIds[index][0],
      profileId,
      takenAt: sample.takenAt,
      utcOffsetMinutes: sample.utcOffsetMinutes,
      period: periodOfTag(sample.tag, minuteOfDay(wallTimeOf(sample))),
      glucoseMgdl: sample.amount,
      offScale: null,
      weightKg: null,
      joinedWeightKg: null,
      pillIds: [],
      note: '',
      source: 'health',
      healthSampleId: sample.id,
      deleted: false,
    });
  });
  return { added: { readings }, imported: readings.length, known: samples.length - readings.length };
}

// Half the last digit shown in kg, so that a weight that came through another unit still matches.
const SAME_WEIGHT_KG = 0.05;

/** A weight that its day already has, typed from the scale or brought another way, is not a second one. */
async function newWeights(store: Store, profileId: string, samples: readonly ValidSample[]): Promise<Outcome> {
  const possibleIds = samples.map((sample) => idsOf(sample, profileId));
  const held = await store.entries.find(profileId, possibleIds.flat());
  const weights = new Map<number, number[]>();
  for (const each of [
    ...(await liveOnDaysOf(store.readings, profileId, samples)),
    ...(await liveOnDaysOf(store.entries, profileId, samples)),
  ]) {
    if (each.weightKg !== null) addToGroup(weights, dayOfMoment(each), each.weightKg);
  }

  const entries: Unstamped<LogEntry>[] = [];
  samples.forEach((sample, index) => {
    const { takenAt, utcOffsetMinutes, amount: weightKg } = sample;
    const isLogged = weights.get(dayOfMoment(sample))?.some((kg) => Math.abs(kg - weightKg) < SAME_WEIGHT_KG);
    if (isLogged || possibleIds[index].some((id) => held.get(id)?.healthSampleId)) return;
    addToGroup(weights, dayOfMoment(sample), weightKg);
    const origin = { id: possibleIds[index][0], source: 'health', healthSampleId: sample.id } as const;
    entries.push({ ...EMPTY_ENTRY, ...origin, profileId, takenAt, utcOffsetMinutes, weightKg });
  });
  const count = entries.length;
  return { added: { entries }, imported: count, weights: count, known: samples.length - count };
}

/** Stores what is new and valid in one page of other apps' samples. */
export function storeSamplePage(store: Store, page: SamplePage, zone: Zone): Promise<ImportCounts> {
  const { profileId, kind, samples, cursor } = page;
  return store.write(async (transaction) => {
    const link = healthLink(store);
    if (link?.profileId !== profileId) throw new Error('The health store was linked to another profile meanwhile');
    const now = store.now();
    const valid = samples.flatMap((sample): ValidSample[] => {
      const amount = validAmount(kind, sample.amount);
      if (amount === null || !(sample.takenAt >= EARLIEST_TAKEN_AT) || isInFuture(sample.takenAt, now)) return [];
      return [{ ...sample, amount, utcOffsetMinutes: sample.utcOffsetMinutes ?? zone(sample.takenAt) }];
    });
    const { added, ...counts } = await (kind === 'glucose' ? newReadings : newWeights)(store, profileId, valid);
    await transaction.save(added, asAutomatic(now));
    if (cursor) transaction.setDeviceValue(healthLinkKey, { ...link, cursors: { ...link.cursors, [kind]: cursor } });
    return { ...NO_COUNTS, ...counts, invalid: samples.length - valid.length };
  });
}
