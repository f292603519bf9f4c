import { aReading, PROFILE, storeWithProfile } from '@/__tests__/support/records';
import { backupText } from '@/src/db/backup/backups';

import { button, expect, expectAccessible, readingRows, test } from './support/app';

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

test('the browser is asked not to evict the logbook', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.wasAsked = true);
  });
  await page.goto('/');
  await expect.poll(() => page.evaluate(() => window.wasAsked)).toBe(true);
});
