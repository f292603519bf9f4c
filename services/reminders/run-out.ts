// A closed app cannot add to its 60 notifications. These repeat by themselves once the last has been shown.

import { DAY_MS, MINUTE_MS } from '@/src/domain/time/wall-clock';
import { t } from '@/src/i18n';

import type { RepeatingNotice } from './system';

const ID = 'ran-out-';
/** With the 60, they stay under the 64 that iOS holds. */
const DELAYS_MS = [10 * MINUTE_MS, DAY_MS];

export const isRunOutId = (id: string): boolean => id.startsWith(ID);

/** A repeating trigger has no start date, but it first fires after one whole period. */
export const runOutNotices = (lastAt: number, now: number): RepeatingNotice[] =>
  DELAYS_MS.map((delay, index) => ({
    id: ID + index,
    everyMs: Math.max(0, lastAt - now) + delay,
    title: t('reminders.ranOut.title'),
    body: t('reminders.ranOut.body'),
  }));
