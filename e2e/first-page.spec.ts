import { risingBasal } from '@/__tests__/support/basal';

import { backToTab, expect, expectAccessible, openWith, radio, test } from './support/app';
import { printReport } from './support/print';

test('after 90 days of rising insulin, the summary says what changed on one page', async ({ page }) => {
  await page.clock.setFixedTime('2026-12-31T23:00Z');
  await openWith(page, risingBasal(), '/sheet');
  await expect(page.getByRole('group', { name: /^Lantus 30 units, 10:00.PM/ })).toHaveText(Array(7).fill('30 units'));
  await expectAccessible(page);

  await backToTab(page, 'Reports');
  await radio(page, '90').click();
  await page.getByRole('switch', { name: 'Summary only' }).click();
  expect((await printReport(page)).pageCount).toBe(1);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Glucose report: Sample MRN 4471');
  await expect(page.locator('.stats tr', { hasText: 'Before breakfast' }).locator('.end')).toHaveText(['188', '119']);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    /^Statistics/,
    'Lab A1c',
    'Current medicines',
    'Lows',
  ]);
  await expect(page.getByRole('listitem').first()).toContainText('10 to 34 units; 30 since Dec 11');
  await expect(page.getByRole('img')).toHaveAccessibleName(/^Line chart of glucose/);
});
