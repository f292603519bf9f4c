import type { Page } from '@playwright/test';

import { aPill } from '@/__tests__/support/records';
import { DAILY } from '@/src/domain/reminders/recurrence';

/** A Saturday. */
export const START = Date.parse('2026-03-14T08:00:00Z');

/** A pill that has been due since `until`, whatever the real date is when the test stores it. */
export const aPillSince = (until: number, fields) =>
  aPill({ formerSchedules: [{ ...DAILY, times: [], until }], ...fields });

/** Sets the clock to START, and keeps each real Notification that the page makes. */
export async function watchNotifications(page: Page) {
  await page.context().grantPermissions(['notifications']);
  await page.clock.install({ time: START });
  await page.addInitScript(() => {
    const shown = (window.shown = []);
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        shown.push(Object.assign(this, { shownAt: new Date().toISOString() }));
      }
    };
  });
  return () =>
    page.evaluate(() =>
      window.shown.map(({ shownAt, title, body }) => ({
        date: shownAt.slice(5, 10),
        time: shownAt.slice(11, 16),
        title,
        body,
      })),
    );
}
