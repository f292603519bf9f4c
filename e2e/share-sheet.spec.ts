import { aReading, PROFILE } from '@/__tests__/support/records';

import { button, expect, expectAccessible, openWith, radio, test } from './support/app';

/** Opens `path` in a browser whose share sheet takes the types that Chrome's does, and then fails with `refusal`. */
async function openWithShareSheet(page, path: string, refusal?: string) {
  await page.addInitScript((name) => {
    window.shared = [];
    navigator.canShare = ({ files }) => files.length > 0;
    navigator.share = async ({ files: [file] }) => {
      const isAllowed = navigator.userActivation.isActive && /\.(csv|html|pdf|png)$/.test(file.name);
      if (name || !isAllowed) throw new DOMException('', name ?? 'NotAllowedError');
      window.shared.push(await file.text());
    };
  }, refusal);
  await page.clock.setFixedTime('2026-03-14T12:00Z');
  await openWith(page, { profiles: [PROFILE], readings: [aReading('2026-03-10 08:00', { glucoseMgdl: 171 })] }, path);
  const downloads = [];
  page.on('download', (download) => downloads.push(download.suggestedFilename().split('.').pop()));
  return { downloads, shared: () => page.evaluate(() => window.shared) };
}

test('Send by e-mail explains a PDF before any print dialog, and can send the report as it is', async ({ page }) => {
  const { downloads, shared } = await openWithShareSheet(page, '/reports');
  await page.getByRole('switch', { name: 'Include charts' }).click();
  await button(page, 'Send by e-mail').click();
  await expect(page.getByText(/choose “Save as PDF”. Then attach that file to an e-mail/)).toBeVisible();
  await expect(page.locator('iframe')).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'Send as a web page instead').click();
  await expect.poll(shared).toEqual([expect.stringMatching(/<html.*171/s)]);
  expect(downloads).toEqual([]);
});

test('a cancelled share does nothing', async ({ page }) => {
  const { downloads } = await openWithShareSheet(page, '/reports', 'AbortError');
  await radio(page, 'CSV').click();
  await button(page, 'Send by e-mail').click();
  await expect(button(page, 'Send by e-mail')).not.toHaveAttribute('aria-busy', 'true');
  await button(page, 'Preview').click();
  await expect(page.locator('iframe')).toBeVisible({ timeout: 60_000 });
  expect(downloads).toEqual([]);
});

test('a computer, whose share sheet cannot save, downloads an export', async ({ page }) => {
  const { downloads, shared } = await openWithShareSheet(page, '/settings/export');
  await button(page, /^Export/)
    .first()
    .click();
  await expect.poll(() => downloads).toEqual(['csv']);
  expect(await shared()).toEqual([]);
});

test.describe('on a phone', () => {
  test.use({ hasTouch: true, isMobile: true });

  test('an export goes to the share sheet, and a backup that it refuses is downloaded', async ({ page }) => {
    const { downloads, shared } = await openWithShareSheet(page, '/settings/export');
    await button(page, /^Export/)
      .first()
      .click();
    await expect.poll(shared).toEqual([expect.stringContaining(',171,')]);
    await page.goto('/settings/backup');
    await button(page, 'Back up to a file').click();
    await expect.poll(() => downloads).toEqual(['json']);
  });
});
