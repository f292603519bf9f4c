import type { Page } from '@playwright/test';

import { anEntry, aReading, PROFILE } from '@/__tests__/support/records';

import { backUp, pair, restoreOnNewDevice, test } from './support/account';
import { button, expect, expectAccessible, openTab, openWith, radio, readingRows, textbox } from './support/app';

const entryRows = (page: Page) => page.getByTestId('entry').filter({ visible: true });

async function addEntry(page: Page, date: string, field: RegExp, text: string, unit?: string) {
  await button(page, /^Other: add/).click();
  if (unit) await radio(page, unit).click();
  await textbox(page, field).fill(text);
  await page.getByLabel('Date').fill(date);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('acceptance 27: an A1c, a weight and a note survive restart, sync and restore, and reach the report', async ({
  page,
  secondDevice,
  browser,
  baseURL,
}) => {
  await pair(page, secondDevice, [aReading('2026-03-01 08:00')]);
  await addEntry(page, '2025-12-01', /^Lab A1c/, '8.4');
  await addEntry(page, '2026-03-02', /^Lab A1c/, '55', 'mmol/mol');
  await addEntry(page, '2026-03-03', /^Weight/, '72.5');
  await addEntry(page, '2026-03-04', /^Note/, 'Flu <all week>');
  const ROWS = [/^Note.*Flu <all week>$/, /^Weight 72.5 kg/, /^A1c 55 mmol\/mol/, /^A1c 8.4%/];
  await page.reload();
  await expect(entryRows(page)).toHaveText(ROWS);
  await expectAccessible(page);
  await expect(entryRows(secondDevice)).toHaveText(ROWS, { timeout: 30_000 });

  const restored = await browser.newPage({ baseURL });
  await restoreOnNewDevice(restored, await backUp(secondDevice));
  await expect(entryRows(restored)).toHaveText(ROWS);

  await openTab(restored, 'Reports');
  await restored.getByLabel('From', { exact: true }).fill('2026-03-01');
  await restored.getByLabel('To', { exact: true }).fill('2026-03-31');
  await button(restored, 'Preview').click();
  const report = restored.getByTitle('Glucose report').contentFrame();
  await expect(report.locator('h2:text("Lab A1c") + p span')).toHaveText([
    '55 mmol/mol (7.2%) · Mar 2, 2026',
    '8.4% (68 mmol/mol) · Dec 1, 2025',
  ]);
  await expect(report.locator('.log tbody tr')).toContainText([
    '100 mg/dL',
    'A1c 55 mmol/mol',
    '72.5 kg',
    'Flu <all week>',
  ]);
  await expect(report.getByRole('img', { name: 'Line chart of weight' })).toBeVisible();
  await restored.close();
});

test('entries are found, edited and charted, and two deletions in a row can both be undone', async ({ page }) => {
  await page.clock.setFixedTime('2026-03-14T12:00Z');
  const entries = [
    anEntry('2026-03-12 07:00', { weightKg: 81 }),
    anEntry('2026-03-13 07:00', { weightKg: 80, note: 'Süßes in Łódź' }),
  ];
  await openWith(page, { profiles: [PROFILE], entries, readings: [aReading('2026-03-14 08:00')] });
  await button(page, 'Find a reading').click();
  await textbox(page, /^Search/).fill('susses lodz');
  await expect(page.getByTestId('find-status')).toHaveText('1 result');
  await entryRows(page).click();
  await textbox(page, /^Weight/).fill('79.5');
  await button(page, 'Save').click();
  await expect(entryRows(page)).toHaveText(/^Weight 79.5 kg/);
  await button(page, 'Back').click();

  async function deleteTwo() {
    await readingRows(page).click();
    await button(page, 'Delete').click();
    await entryRows(page).first().click();
    await button(page, 'Delete').click();
    await expect(entryRows(page)).toHaveCount(1);
  }
  await deleteTwo();
  await button(page, 'Undo').click();
  await expect(entryRows(page)).toHaveCount(2);
  await expect(page.getByText(/^Deleted 100 mg\/dL/)).toBeVisible();
  await button(page, 'Undo').click();
  await deleteTwo();
  await button(page, 'Undo all 2').click();
  await expect(entryRows(page)).toHaveCount(2);
  await expect(readingRows(page)).toHaveCount(1);

  await openTab(page, 'Charts');
  await expect(page.getByRole('img', { name: /^Weight: 2 points from 79.5 kg to 81.0 kg/ })).toBeVisible();
});
