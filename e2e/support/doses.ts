import type { Page } from '@playwright/test';

export const doses = (page: Page) => page.getByTestId('dose').filter({ visible: true });
export const due = (page: Page) => page.getByTestId('due').filter({ visible: true });
export const checkbox = (page: Page, name: string | RegExp) => page.getByRole('checkbox', { name });

/** Moves the clock to just before an instant, where the app's timers catch up, and lets it run through it. */
export async function reach(page: Page, instant: number) {
  await page.clock.setSystemTime(instant - 65_000);
  await page.clock.fastForward(60_000);
  await page.clock.runFor(6000);
}
