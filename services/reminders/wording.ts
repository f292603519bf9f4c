import { medicineById } from '@/src/db/medicines/medicines';
import { shownProfiles } from '@/src/db/profiles/shown-profiles';
import type { Store } from '@/src/db/store';
import { dueItemAt } from '@/src/domain/medicines/timetable';
import type { DueAlarm, Occurrence } from '@/src/domain/reminders/occurrences';
import { minuteOfDay } from '@/src/domain/time/wall-clock';
import { t } from '@/src/i18n';
import type { Formatter } from '@/src/i18n/formatter';
import { pillText } from '@/src/i18n/phrases';
import { reminderTitle } from '@/src/i18n/reminders/title-text';
import type { DueItem } from '@/src/validators/records';

import type { PlannedNotification } from './system';

function dueItemOf(store: Store, { alarm, wallTime }: DueAlarm): DueItem {
  const { id: sourceId, profileId, type } = alarm;
  const medicine = type === 'medicine' && medicineById(store)(sourceId);
  if (medicine) return dueItemAt(medicine, wallTime);
  return {
    sourceId,
    profileId,
    type,
    name: reminderTitle(alarm),
    dose: '',
    wallTime,
  };
}

/** Names the person, when the device shows several. */
export function forPerson(store: Store, profileId: string, subject: string): string {
  const shown = shownProfiles(store);
  const person = shown.length > 1 || shown[0]?.id !== profileId ? store.profiles.get(profileId) : undefined;
  return person ? t('reminders.forPerson', { name: person.name, subject }) : subject;
}

/** Each medicine with its dose, or the kind of reminder. */
export function dueText(store: Store, due: readonly DueItem[]): string {
  const { type, profileId } = due[0];
  const subject = type === 'medicine' ? due.map(pillText).join(', ') : t(`reminders.subject.${type}`);
  return forPerson(store, profileId, subject);
}

export function notificationFor(
  { id, kind, at, due: alarms }: Occurrence,
  isLastCall: boolean,
  { store, format }: { store: Store; format: Formatter },
): PlannedNotification {
  const due = alarms.map((each) => dueItemOf(store, each)).sort((a, b) => a.name.localeCompare(b.name));
  const subject = due.length === 1 ? due[0].name : t('reminders.medicines', { count: due.length });
  const wasDue = kind !== 'onTime' && t('reminders.wasDue', { time: format.time(minuteOfDay(due[0].wallTime)) });
  return {
    id,
    at,
    due,
    isUrgent: alarms.some(({ alarm }) => alarm.type === 'medicine' || alarm.retest?.reason === 'low'),
    title: kind === 'followUp' ? t('reminders.followUpTitle', { subject }) : subject,
    body: [dueText(store, due), wasDue, isLastCall && t('reminders.lastCall')].filter(Boolean).join('\n'),
  };
}
