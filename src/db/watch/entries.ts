import type { Store } from '@/src/db/store';
import { readingId } from '@/src/domain/readings/reading-id';
import { glucoseScales, parseTyped } from '@/src/domain/readings/units';
import { dayOfMoment, isInFuture } from '@/src/domain/time/wall-clock';
import { watchEntrySchema } from '@/src/validators/watch/watch';

export type EntryOutcome = 'stored' | 'invalid' | 'future' | 'noProfile';

/** Stores a watch's reading once: a repeat changes nothing, even after the reading was edited or deleted. */
export async function storeWatchEntry(store: Store, message: unknown): Promise<EntryOutcome> {
  const entry = watchEntrySchema.safeParse(message).data;
  const typed = entry && parseTyped(entry.value, glucoseScales[entry.unit]);
  if (!entry || typed?.status !== 'valid') return 'invalid';
  const { takenAt, utcOffsetMinutes, period } = entry;
  const id = readingId(dayOfMoment(entry), entry.id);

  return store.write(async (transaction) => {
    const profileId = store.ownerAfterMerges(entry.profileId);
    if (store.profiles.get(profileId)?.deleted !== false) return 'noProfile';
    if ((await store.readings.find(profileId, [id])).has(id)) return 'stored';
    if (isInFuture(takenAt, store.now())) return 'future';
    const measured = { id, profileId, takenAt, utcOffsetMinutes, period, glucoseMgdl: typed.stored };
    await transaction.save({
      readings: [
        {
          ...measured,
          offScale: null,
          weightKg: null,
          joinedWeightKg: null,
          pillIds: [],
          note: '',
          source: 'watch',
          healthSampleId: null,
          deleted: false,
        },
      ],
    });
    return 'stored';
  });
}
