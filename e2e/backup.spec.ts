import { readFileSync } from 'node:fs';

import { storedValuesOf } from '@/scripts/browser-database';

import { createAccount, signInFromOnboarding, submitSignIn, test } from './support/account';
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
import { aPill, aReading, PROFILE } from '../__tests__/support/records';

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
    [backup.replace(/"version":\d+/, '"version":99'), 'made by a newer version'],
  ]) {
    await chooseFile(page, content);
    await expect(page.getByText(message)).toBeVisible();
  }
  await expectAccessible(page);
  expect(JSON.parse(await downloadBackup(page)).readings).toHaveLength(2);

  await chooseFile(page, `\ufeff${backup}`);
  await expect(page.getByRole('dialog')).toContainText('1 profile, 1 pill, 1 reading');
  await expectAccessible(page);
  await replaceAndCount(page, 1);
  await openBackups(page);
  expect(JSON.parse(await downloadBackup(page)).readings).toEqual(JSON.parse(backup).readings);
  await button(page, 'Bring it back').click();
  await replaceAndCount(page, 2);

  await openBackups(page);
  await expect(page.getByTestId('copy')).toHaveText([/1 reading/, /2 readings/]);
  await button(page, 'Erase').last().click();
  await expectAccessible(page);
  await button(page, 'Erase for good').click();
  await expect(page.getByTestId('copy')).toHaveText([/1 reading/]);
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

test('a backup to the account asks before it replaces one, and a hanging one can be cancelled', async ({ page }) => {
  await openWith(page, LOGBOOK, '/settings/sync');
  await createAccount(page);
  await page.goto('/settings/backup');
  await button(page, 'Back up to account').click();
  await expect(page.getByText('Backup saved to your account')).toBeVisible();
  await backToTab(page, 'Logs');
  await addReading(page, '143');
  await openBackups(page);

  await page.route('**/backup', (route) => (route.request().method() === 'PUT' ? undefined : route.continue()));
  await button(page, 'Back up to account').click();
  await expect(page.getByRole('dialog')).toContainText(/is from .*\d{4}.* 1 reading\..*new one holds .* 2 readings/s);
  await expectAccessible(page);
  await button(page, 'Replace the backup').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await button(page, 'Cancel').click();
  await expect(page.getByText('Cancelled')).toBeVisible();
  await button(page, 'Restore from account').click();
  await expect(page.getByRole('dialog')).toContainText('1 reading');
});

test('after a signed-out restore, signing in offers a choice, and keeping both outlasts a deletion', async ({
  page,
  secondDevice,
}) => {
  await openWith(page, LOGBOOK, '/settings/sync');
  const email = await createAccount(page);
  await page.goto('/settings/backup');
  const backup = await downloadBackup(page);
  await backToTab(page, 'More');
  await openMore(page, /^Profiles/, 'Edit Sample', 'Delete profile');
  const sent = page.waitForResponse((reply) => reply.request().postData()?.includes('"deleted":true') ?? false);
  await button(page, 'Delete').click();
  await sent;

  await secondDevice.goto('/');
  await chooseFile(secondDevice, backup);
  await button(secondDevice, 'Restore').click();
  await addReading(secondDevice, '143');
  await secondDevice.goto('/sign-in');
  await submitSignIn(secondDevice, email);
  await expect(secondDevice.getByText('Add this logbook to the account?')).toBeVisible();
  await expectAccessible(secondDevice);
  await button(secondDevice, 'Add to this account').click();
  await expect(secondDevice.getByText('that your account had deleted and this device still had')).toBeVisible();
  for (const device of [secondDevice, page]) await expect(readingRows(device)).toHaveCount(2, { timeout: 30_000 });
});

for (const prefix of ['profiles/', 'pills/', 'readings/']) {
  test(`a damaged value under ${prefix} is told of, and blocks neither logging, backup nor restore`, async ({
    page,
  }) => {
    const values = await storedValuesOf(LOGBOOK);
    await fillDatabase(
      page,
      values.map(([key, value]) => [key, key.startsWith(prefix) ? '[["torn' : value]),
    );
    await page.goto('/');
    await expect(page.getByText(/was damaged/)).toBeVisible();
    await expectAccessible(page);
    await addReading(page, '143');
    await openBackups(page);
    expect(JSON.parse(await downloadBackup(page)).readings).toHaveLength(prefix === 'readings/' ? 1 : 2);
    await chooseFile(page, JSON.stringify({ version: 1, exportedAt: 5, reminders: [], ...LOGBOOK, pills: [] }));
    await replaceAndCount(page, 1);
  });
}
