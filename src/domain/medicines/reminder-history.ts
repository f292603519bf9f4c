// A medicine reminder that has no pill is read as one, so that its past is kept by the same rules.

import { DAILY, isOneOff, recurrenceOf } from '@/src/domain/reminders/recurrence';
import type { Zone } from '@/src/domain/time/wall-clock';
import type { Pill, Reminder, Unstamped } from '@/src/validators/records';

import { PILL_DEFAULTS, type PillChange, withHistory, withNewHistory } from './pill-history';

/** Whether it is a medicine with no pill, or was one. */
export const hasOwnDoses = ({ type, pillId, history }: Unstamped<Reminder>): boolean =>
  pillId === null && (type === 'medicine' || history !== undefined);

export function asPill(reminder: Reminder): Pill {
  const { id, profileId, title, time, date, type, enabled, updatedAt, deleted, history } = reminder;
  const days = isOneOff(reminder) ? { ...DAILY, firstDate: date, lastDate: date } : recurrenceOf(reminder);
  const active = enabled && type === 'medicine';
  return {
    ...PILL_DEFAULTS,
    ...days,
    ...history,
    id,
    profileId,
    name: title,
    times: [time],
    active,
    updatedAt,
    deleted,
  };
}

/** The edited reminder, remembering what the stored one was called and when it was due. */
export function withReminderHistory(
  reminder: Unstamped<Reminder>,
  stored: Reminder | undefined,
  change: PillChange,
  zone: Zone,
): Unstamped<Reminder> {
  if (!hasOwnDoses(reminder) && !(stored && hasOwnDoses(stored))) return reminder;
  // A deletion loses its title, so that becomes a former label.
  const edited = asPill({ ...reminder, updatedAt: change.now, ...(reminder.deleted && { title: '' }) });
  const held = stored && asPill(stored.deleted ? { ...stored, title: reminder.title } : stored);
  const { formerLabels, formerSchedules } = held
    ? withHistory(edited, held, change)
    : withNewHistory(edited, change.now, zone);
  return { ...reminder, history: { formerLabels, formerSchedules } };
}
