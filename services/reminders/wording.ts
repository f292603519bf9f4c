import type { Store } from '@/src/db/store';
import { t } from '@/src/i18n';
import { pillText } from '@/src/i18n/phrases';
import type { Reminder } from '@/src/validators/records';

/** What a reminder is about, beyond its title: the person when there are several, and the pill and dose. */
export function reminderDetail(store: Store, reminder: Reminder): string {
  const pill = reminder.pillId === null ? undefined : store.pills.get(reminder.pillId);
  const subject = pill ? pillText(pill) : t(`reminders.subject.${reminder.type}`);
  const person = store.profiles.live.length > 1 ? store.profiles.get(reminder.profileId) : undefined;
  return person ? t('reminders.forPerson', { name: person.name, subject }) : subject;
}
