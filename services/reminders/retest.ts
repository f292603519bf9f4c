import { addSnoozes, retestChoicesKey } from '@/src/db/reminders/reminders';
import type { Store } from '@/src/db/store';
import { firingInstant } from '@/src/domain/reminders/firing-time';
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
import { t } from '@/src/i18n';

export interface Retest {
  profileId: string;
  takenAt: number;
  reason: RetestReason;
  minutes: RetestMinutes;
}

/** Sets the reminder, and gives the wall time at which it will ring. */
export async function setRetest(store: Store, retest: Retest, zone: Zone): Promise<number> {
  const { profileId, takenAt, reason, minutes } = retest;
  // The offer stays up for a while, so its time may have come by the time it is taken.
  const wholeMinutes = Math.max(Math.floor(takenAt / MINUTE_MS) + minutes, Math.floor(store.now() / MINUTE_MS) + 1);
  const at = wholeMinutes * MINUTE_MS;
  const wallTime = wallTimeAt(at, zone);
  const id = retestId(profileId, reason);
  await store.write(async (transaction) => {
    const when = {
      ...DAILY,
      repeatDays: [],
      date: dayToText(dayOf(wallTime)),
      time: minuteToText(minuteOfDay(wallTime)),
    };
    const what = { id, profileId, type: 'measure' as const, title: t(`reminders.retest.title.${reason}`) };
    await transaction.save({
      reminders: [{ ...what, ...when, enabled: true, followUp: false, pillId: null, deleted: false }],
    });
    if (reason === 'meal')
      transaction.setDeviceValue(retestChoicesKey, { ...store.device.get(retestChoicesKey), [profileId]: minutes });
  });
  // In the hour that daylight saving repeats, the wall time has already been; a snooze is set for an instant.
  if (firingInstant(wallTime, zone) <= store.now()) await addSnoozes(store, [{ sourceId: id, wallTime, at }]);
  return wallTime;
}
