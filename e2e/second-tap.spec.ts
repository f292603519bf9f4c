import type { Locator, Page } from '@playwright/test';

import { madeUpProfile, madeUpReadings } from '@/scripts/made-up-readings';
import { readingsToCsv } from '@/src/domain/csv/write/readings';

import {
  addReading,
  backToTab,
  button,
  expect,
  openMore,
  openWith,
  radio,
  readingRows,
  test,
  textbox,
} from './support/app';

const profile = madeUpProfile();
const readings = madeUpReadings({ profileId: profile.id, count: 12 });

/** Two plain taps, the second once `between` has happened. Gives the names of the controls that the taps reached. */
async function doubleTap(page: Page, target: Locator, between: () => Promise<unknown>) {
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  const reached = await page.evaluateHandle(() => {
    const names: string[] = [];
    const note = ({ target }) => names.push(target.dataset.testid === 'tap-shield' ? 'nothing' : 'a control');
    document.addEventListener('pointerdown', note, true);
    return names;
  });
  // On a busy machine, the test itself could take longer than a double tap does.
  await page.evaluate(() => {
    const real = window.setTimeout;
    window.setTimeout = (run, delay, ...rest) => real(run, delay === 400 ? 2000 : delay, ...rest);
  });
  await page.mouse.click(x + width / 2, y + height / 2);
  await between();
  await page.mouse.click(x + width / 2 + 6, y + height / 2 + 6);
  return reached.jsonValue();
}

test.beforeEach(({ page }) => openWith(page, { profiles: [profile], readings }));

test('a second tap on a row does not reach the editor', async ({ page }) => {
  const opened = () => textbox(page, /^Glucose/).waitFor();
  expect(await doubleTap(page, readingRows(page).nth(1), opened)).toEqual(['a control', 'nothing']);
  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a second tap on Add leaves the field ready, and one on Save stays on Logs', async ({ page }) => {
  await doubleTap(page, button(page, 'Add reading'), () => textbox(page, /^Glucose/).waitFor());
  await page.keyboard.type('123');
  await expect(textbox(page, /^Glucose/)).toHaveValue('123');
  await expect(page.getByTestId('tap-shield')).toHaveCount(0);

  const closed = () => page.getByRole('dialog').waitFor({ state: 'detached' });
  expect(await doubleTap(page, button(page, 'Save'), closed)).toEqual(['a control', 'nothing']);
  await expect(page.getByRole('tab', { name: 'Logs' })).toHaveAttribute('aria-selected', 'true');
});

test('a second tap on Delete leaves Undo in reach', async ({ page }) => {
  await readingRows(page).first().click();
  const deleted = () => button(page, 'Undo').waitFor();
  expect(await doubleTap(page, button(page, 'Delete'), deleted)).toEqual(['a control', 'nothing']);
  await button(page, 'Undo').click();
});

test('a second tap on Import does not cancel it, and ten years are then charted', async ({ page }) => {
  await addReading(page, '123');
  const years = madeUpReadings({ profileId: profile.id, count: 14_600, now: Date.now() - 10 * 86_400_000 });
  const buffer = Buffer.from(readingsToCsv(years, profile, () => undefined));
  await openMore(page, 'Settings', 'Import CSV');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose file').click();
  await (await chooser).setFiles({ name: 'log.csv', mimeType: 'text/csv', buffer });
  const start = button(page, 'Import 14,600 readings');
  expect(await doubleTap(page, start, () => start.waitFor({ state: 'detached' }))).toEqual(['a control', 'nothing']);
  await expect(page.getByText('14,600 imported, 0 skipped')).toBeVisible();
  await backToTab(page, 'Charts');
  await radio(page, 'Year').click();
  await expect(page.getByRole('img').locator('svg').first()).toBeVisible();
  await expect(page.getByText(/\b1,\d{3}\b/).first()).toBeVisible();
});

test('quick taps on a control that stays in place all count', async ({ page }) => {
  await button(page, 'Add reading').click();
  const chip = page.getByRole('radio', { name: 'Before lunch' });
  expect(await doubleTap(page, chip, async () => undefined)).toEqual(['a control', 'a control']);
});
