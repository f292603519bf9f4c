import type { Page } from '@playwright/test';

import { aReading, PROFILE } from '@/__tests__/support/records';

import {
  backToTab,
  button,
  expect,
  expectAccessible,
  openWith,
  radio,
  readingRows,
  test,
  textbox,
} from './support/app';

const glucose = (page: Page) => textbox(page, /^Glucose/);
const cells = (page: Page) => page.getByTestId('sheet-cell');
const openSheet = (page: Page) => button(page, 'Sheet of days and meals').click();

test('acceptance 26: a four-a-day week is typed with digits and "next" alone, and each value is in its cell', async ({
  page,
}) => {
  await page.clock.setFixedTime('2026-03-14T21:00Z');
  await openWith(page, { profiles: [PROFILE] });
  await openSheet(page);
  await button(page, 'Columns').click();
  for (const name of ['Before lunch', 'Before dinner', 'Bedtime', 'After breakfast', 'After lunch', 'After dinner']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await button(page, 'Save').click();
  await expect(button(page, /^Add reading: After dinner/)).toHaveCount(7);

  const paper = [0, 1, 2, 3, 4, 5, 6].map((day) => [90 + day, 130 + day, 150 + day, 177 + day]);
  await button(page, 'Add reading: Before breakfast, Sun, Mar 8, 2026').click();
  await expect(glucose(page)).toBeFocused();
  for (const value of paper.flat().slice(0, -1)) {
    await page.keyboard.type(String(value));
    await button(page, 'Save and add next').click();
    await expect(page.getByRole('dialog').getByRole('status')).toContainText(`Saved ${value} mg/dL`);
    await expect(glucose(page)).toBeFocused();
  }
  await expect(button(page, 'Save and add next')).toHaveCount(0);
  await expectAccessible(page);
  await page.keyboard.type('183');
  await button(page, 'Done').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  const written = (gap: string) => paper.flat().map((value) => (value > 180 ? `${value}${gap}▲` : String(value)));
  await expect(cells(page)).toHaveText(written(''));
  await expect(page.getByTestId('sheet-average')).toHaveText(['93', '133', '153', '180']);
  // Typed at nine in the evening.
  await expect(button(page, /^96 mg\/dL, before breakfast, Sat, Mar 14, 2026, 7:00.AM/)).toBeVisible();
  await expectAccessible(page);

  await backToTab(page, 'Reports');
  await radio(page, '7').click();
  await radio(page, 'Sheet').click();
  await page.reload();
  await expect(radio(page, '7')).toBeChecked();
  await expect(page.getByLabel('From', { exact: true })).toHaveValue('2026-03-08');
  await button(page, 'Preview').click();
  const sheet = page.getByTitle('Glucose report').contentFrame().locator('.sheet');
  await expect(sheet.locator('th.cell')).toHaveText([
    'Before breakfast',
    'After breakfast',
    'After lunch',
    'After dinner',
  ]);
  await expect(sheet.locator('td.date')).toContainText([8, 9, 10, 11, 12, 13, 14].map((day) => `Mar ${day},`));
  await expect(sheet.locator('td.cell')).toHaveText([...written(' '), '93', '133', '153', '180']);
});

test('a bedtime past midnight stays in its row, a blank is skipped, and a cell opens its reading', async ({ page }) => {
  await page.clock.setFixedTime('2026-03-14T21:00Z');
  const profile = { ...PROFILE, sheetPeriods: ['before_breakfast', 'bedtime'] };
  const readings = [aReading('2026-03-10 03:00', { period: 'other', glucoseMgdl: 61 })];
  await openWith(page, { profiles: [profile], readings }, '/sheet');
  await button(page, 'Add reading: Bedtime, Sun, Mar 8, 2026').click();
  await page.getByLabel('Time', { exact: true }).fill('00:20');
  await glucose(page).fill('140');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('paper-cell')).toHaveText(/^Before breakfastMon, Mar 9/);
  await button(page, 'Skip').click();
  await expect(page.getByTestId('paper-cell')).toHaveText(/^BedtimeMon, Mar 9/);
  await button(page, 'Done').click();

  await expect(cells(page).nth(1)).toHaveText('140');
  await expect(cells(page).nth(8)).toHaveText(/^61▼3:00.AM$/);
  await cells(page).nth(1).click();
  await expect(page.getByLabel('Date', { exact: true })).toHaveValue('2026-03-09');
  await button(page, 'Close').click();

  await button(page, 'Earlier').click();
  await expect(page.getByTestId('sheet-week')).toHaveText('Mar 1, 2026 – Mar 7, 2026');
  await button(page, 'Back to today').click();
  await expect(page.getByTestId('sheet-week')).toHaveText('Mar 8, 2026 – Mar 14, 2026');
});

test('the usual editor offers "next" only on a past date, and the usual time for a period long past', async ({
  page,
}) => {
  await page.clock.setFixedTime('2026-03-14T21:00Z');
  await openWith(page, { profiles: [PROFILE] }, '/reading');
  await glucose(page).fill('99');
  await expect(button(page, 'Save and add next')).toHaveCount(0);
  await page.getByLabel('Date').fill('2026-03-13');
  await expect(button(page, 'Save and add next')).toBeVisible();
  await page.getByLabel('Date').fill('2026-03-14');
  await radio(page, 'Before breakfast').click();
  await button(page, /^Taken at 7:00.AM\?/).click();
  await button(page, 'Save').click();
  await expect(readingRows(page)).toHaveText(/Before breakfast · 7:00.AM/);
});
