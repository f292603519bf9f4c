import type { Store } from '@/src/db/store';
import { sourceIdOf } from '@/src/domain/reminders/notification-ids';
import type { DueReminder, Occurrence } from '@/src/domain/reminders/occurrences';
import { minuteOfDay } from '@/src/domain/time/wall-clock';
import { t } from '@/src/i18n';
import type { Formatter } from '@/src/i18n/formatter';
import { pillText } from '@/src/i18n/phrases';
import type { DueItem } from '@/src/validators/records';

import type { PlannedNotification } from './system';

export function dueItemOf(store: Store, { reminder, wallTime }: DueReminder): DueItem {
  const { profileId, type, title: name, pillId } = reminder;
  const dose = (pillId !== null && store.pills.get(pillId)?.dose) || '';
  return { sourceId: sourceIdOf(reminder), profileId, type, name, dose, wallTime };
}

/** Names the person, when there are several. */
export function forPerson(store: Store, profileId: string, subject: string): string {
  const person = store.profiles.live.length > 1 ? store.profiles.get(profileId) : undefined;
  return person ? t('reminders.forPerson', { name: person.name, subject }) : subject;
}

/** Each medicine with its dose, or the kind of reminder. */
export function dueText(store: Store, due: readonly DueItem[]): string {
  const { type, profileId } = due[0];
  const subject = type === 'medicine' ? due.map(pillText).join(', ') : t(`reminders.subject.${type}`);
  return forPerson(store, profileId, subject);
}

export function notificationFor(
  { id, kind, at, due: reminders }: Occurrence,
  isLastCall: boolean,
  { store, format }: { store: Store; format: Formatter },
): PlannedNotification {
  const due = reminders.map((each) => dueItemOf(store, each)).sort((a, b) => a.name.localeCompare(b.name));
  const subject = due.length === 1 ? due[0].name : t('reminders.medicines', { count: due.length });
  const wasDue = kind !== 'onTime' && t('reminders.wasDue', { time: format.time(minuteOfDay(due[0].wallTime)) });
  return {
    id,
    at,
    due,
    title: kind === 'followUp' ? t('reminders.followUpTitle', { subject }) : subject,
    body: [dueText(store, due), wasDue, isLastCall && t('reminders.lastCall')].filter(Boolean).join('\n'),
  };
}
