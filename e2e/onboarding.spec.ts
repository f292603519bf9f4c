import { aReading, PROFILE, storeWithProfile } from '@/__tests__/support/records';
import { backupText } from '@/src/db/backup/backups';

import { addReading, textbox, button, expect, expectAccessible, readingRows, test } from './support/app';

test('the welcome screen restores a backup file', async ({ page }) => {
  const { store } = await storeWithProfile();
  await store.save({ readings: [aReading('2026-03-01 08:00')] });
  await page.goto('/');
  await button(page, 'Restore from a file').waitFor();
  await expectAccessible(page);
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Restore from a file').click();
  const buffer = Buffer.from(await backupText(store));
  await (await chooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
  await page.getByRole('dialog').getByRole('button').first().click();
  await expect(readingRows(page)).toHaveCount(1);
  await expect(button(page, `${PROFILE.name}, switch profile`)).toBeVisible();
});

test.describe('in a browser that may erase storage', () => {
  test.use({ isStorageKept: false });

  test('the browser is asked not to evict the logbook', async ({ page }) => {
    await page.addInitScript(() => {
      navigator.storage.persist = async () => (window.wasAsked = true);
    });
    await page.goto('/');
    await expect.poll(() => page.evaluate(() => window.wasAsked)).toBe(true);
  });
});

test('the target is set at the start, and a meal’s own range begins from the limits just typed', async ({ page }) => {
  await page.goto('/');
  await textbox(page, 'Name').fill('Ana');
  await expect(page.getByTestId('target-line')).toHaveText('Target: 70–180 mg/dL');
  await button(page, 'Change the target').click();
  await textbox(page, 'Lower limit (mg/dL)').fill('63');
  await textbox(page, 'Upper limit (mg/dL)').fill('140');
  await page.getByRole('switch', { name: 'Own range before meals' }).click();
  await expect(textbox(page, 'Before meal, Lower limit (mg/dL)')).toHaveValue('63');
  await expect(textbox(page, 'Before meal, Upper limit (mg/dL)')).toHaveValue('140');
  await textbox(page, 'Before meal, Upper limit (mg/dL)').fill('95');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByTestId('target-line')).toHaveText(
    'Target: Before meal 63–95 mg/dL · Other times 63–140 mg/dL',
  );
  await button(page, 'Start logging').click();
  await addReading(page, '110', 'Before breakfast');
  await expect(readingRows(page)).toContainText('High');
});
