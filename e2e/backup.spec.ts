import { readFileSync } from 'node:fs';

import { storedValuesOf } from '@/scripts/browser-database';

import { aPill, aReading, PROFILE } from '../__tests__/support/records';
import { createAccount, signInFromOnboarding, test } from './support/account';
import {
  addReading,
  backToTab,
  button,
  expect,
  expectAccessible,
  fillDatabase,
  openMore,
  openWith,
  readingRows,
} from './support/app';

const LOGBOOK = {
  profiles: [PROFILE],
  pills: [aPill()],
  readings: [aReading('2026-03-01 08:00', { note: 'Crème brûlée 🍰' })],
};
const openBackups = (page) => openMore(page, /^Settings/, /^Backup/);

async function chooseFile(page, content: string) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Restore from a file').click();
  await (await chooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(content) });
}

async function downloadBackup(page) {
  const download = page.waitForEvent('download');
  await button(page, 'Back up to a file').click();
  return readFileSync(await (await download).path(), 'utf8');
}

async function replaceAndCount(page, count: number) {
  await button(page, 'Replace').click();
  await expect(page.getByText('Backup restored')).toBeVisible();
  await button(page, 'Dismiss').click();
  await backToTab(page, 'Logs');
  await expect(readingRows(page)).toHaveCount(count);
}

test('a file restores after confirmation, a bad one changes nothing, and the replaced logbook comes back', async ({
  page,
}) => {
  await openWith(page, LOGBOOK, '/settings/backup');
  const backup = await downloadBackup(page);
  await backToTab(page, 'Logs');
  await addReading(page, '143');
  await openBackups(page);

  for (const [content, message] of [
    [backup.slice(0, -30), 'This backup is incomplete'],
    ['date,time', 'This is not a Glucose Log backup'],
    [backup.replace('"version":1', '"version":2'), 'made by a newer version'],
  ]) {
    await chooseFile(page, content);
    await expect(page.getByText(message)).toBeVisible();
  }
  await expectAccessible(page);
  expect(JSON.parse(await downloadBackup(page)).readings).toHaveLength(2);

  await chooseFile(page, `\ufeff${backup}`);
  await expect(page.getByRole('dialog')).toContainText('1 profile, 1 pill, 0 reminders, 1 reading');
  await expectAccessible(page);
  await replaceAndCount(page, 1);
  await openBackups(page);
  expect(JSON.parse(await downloadBackup(page)).readings).toEqual(JSON.parse(backup).readings);
  await button(page, 'Bring it back').click();
  await replaceAndCount(page, 2);
});

test('with sync on, a restore needs the server and wins on every device', async ({ page, secondDevice, faults }) => {
  await openWith(page, LOGBOOK, '/settings/sync');
  const email = await createAccount(page);
  await page.goto('/settings/backup');
  await button(page, 'Restore from account').click();
  await expect(page.getByText('This account has no backup yet.')).toBeVisible();
  await button(page, 'Back up to account').click();
  await expect(page.getByText('Backup saved to your account')).toBeVisible();

  await signInFromOnboarding(secondDevice, email);
  const uploaded = secondDevice.waitForResponse((reply) => reply.request().postData()?.includes(':143,') ?? false);
  await addReading(secondDevice, '143');
  await uploaded;

  faults.status = 500;
  await button(page, 'Restore from account').click();
  await expect(page.getByRole('dialog')).toContainText('on all your devices');
  await button(page, 'Replace').click();
  await expect(page.getByText('Nothing was restored')).toBeVisible();
  faults.status = undefined;
  await button(page, 'Restore from account').click();
  await replaceAndCount(page, 1);
  await expect(readingRows(secondDevice)).toHaveCount(1, { timeout: 30_000 });
});

test('a restore gets past a damaged day', async ({ page }) => {
  const values = await storedValuesOf(LOGBOOK);
  await fillDatabase(
    page,
    values.map(([key, value]) => [key, key.startsWith('readings/') ? '[["torn' : value]),
  );
  await page.goto('/');
  await expect(page.getByText(/is damaged/)).toBeVisible();
  await openBackups(page);
  await chooseFile(page, JSON.stringify({ version: 1, exportedAt: 5, reminders: [], ...LOGBOOK }));
  await replaceAndCount(page, 1);
});
