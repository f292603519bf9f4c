import { t } from '@/src/i18n';
import type { Reminder } from '@/src/validators/records';

/** A retest has no title of its own, so that each device names it in its own language. */
export const reminderTitle = ({ title, retest }: Pick<Reminder, 'title' | 'retest'>): string =>
  retest ? t(`reminders.retest.title.${retest.reason}`) : title;
