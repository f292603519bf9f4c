import type { Page } from '@playwright/test';

import { newMedicine } from '@/src/domain/medicines/pill-edit';

/** A Saturday. */
export const START = Date.parse('2026-03-14T08:00:00Z');

/** Records for pills that have been due since `wallTime`, whatever the real date is when the test stores them. */
export const dueSince = (wallTime: number, pills) => ({
  pills,
  pillChanges: pills.flatMap((pill) => newMedicine(pill, wallTime).changes),
});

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
