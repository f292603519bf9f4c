import { deleteReminders, retestChoicesKey } from '@/src/db/reminders/reminders';
import type { Store } from '@/src/db/store';
import { DAILY } from '@/src/domain/reminders/recurrence';
import { retestId, type RetestMinutes, type RetestReason } from '@/src/domain/reminders/retest';
import {
  dayOf,
  dayToText,
  MINUTE_MS,
  minuteOfDay,
  minuteToText,
  wallTimeAt,
  type Zone,
} from '@/src/domain/time/wall-clock';
import { NO_NAME } from '@/src/validators/record-fields';

export interface Retest {
  profileId: string;
  readingId: string;
  takenAt: number;
  reason: RetestReason;
  minutes: RetestMinutes;
}

/** Sets the reminder, and gives the wall time at which it will ring. */
export async function setRetest(store: Store, retest: Retest, zone: Zone): Promise<number> {
  const { profileId, readingId, takenAt, reason, minutes } = retest;
  // The offer stays up for a while, so its time may have come by the time it is taken.
  const wholeMinutes = Math.max(Math.floor(takenAt / MINUTE_MS) + minutes, Math.floor(store.now() / MINUTE_MS) + 1);
  const at = wholeMinutes * MINUTE_MS;
  const wallTime = wallTimeAt(at, zone);
  await store.write(async (transaction) => {
    const when = {
      ...DAILY,
      repeatDays: [],
      date: dayToText(dayOf(wallTime)),
      time: minuteToText(minuteOfDay(wallTime)),
    };
    const what = {
      type: 'measure' as const,
      title: NO_NAME,
      retest: { reason, readingId, at },
    };
    await transaction.save({
      reminders: [{ id: retestId(profileId, reason), profileId, ...what, ...when, enabled: true, deleted: false }],
    });
    if (reason === 'meal')
      transaction.setDeviceValue(retestChoicesKey, { ...store.device.get(retestChoicesKey), [profileId]: minutes });
  });
  return wallTime;
}

/** For a reading whose correction has taken away the reason for its retest. */
export function dropRetestOf(store: Store, readingId: string): Promise<void> {
  const stale = store.reminders.live.filter(({ retest }) => retest?.readingId === readingId);
  return deleteReminders(
    store,
    stale.map(({ id }) => id),
  );
}
