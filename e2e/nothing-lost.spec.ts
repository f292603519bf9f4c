import { readFileSync } from 'node:fs';

import { madeUpProfile } from '@/scripts/made-up-readings';

import {
  anEmail,
  signedIn,
  signInFromOnboarding,
  signOut,
  submitSignIn,
  syncAndShowLogs,
  test,
} from './support/account';
import {
  addReading,
  backToTab,
  button,
  expect,
  expectAccessible,
  goOffline,
  onboard,
  openMore,
  openWith,
  readingRows,
  textbox,
} from './support/app';
import { aReading, PROFILE } from '../__tests__/support/records';

async function deleteProfile(page) {
  await backToTab(page, 'More');
  await openMore(page, /^Profiles/, 'Edit Sample', 'Delete profile', 'Delete');
  await expect(button(page, 'Start logging')).toBeVisible();
}

test('a profile deleted while another device logs to it offline is back on both, and both are told', async ({
  page,
  secondDevice,
}) => {
  const email = await signedIn(page);
  await signInFromOnboarding(secondDevice, email);
  await expect(readingRows(secondDevice)).toHaveCount(1);
  await goOffline(secondDevice);
  await addReading(secondDevice, '143');
  await expect(button(secondDevice, /^Not synced/)).toBeVisible();
  await expectAccessible(secondDevice);
  await deleteProfile(page);

  await secondDevice.context().setOffline(false);
  for (const device of [secondDevice, page]) {
    await expect(device.getByText('Sample was deleted on one device')).toBeVisible({ timeout: 30_000 });
    await expect(readingRows(device)).toHaveText([/^143/]);
  }
  await expectAccessible(page);
  await button(page, 'Got it').click();
  await expect(page.getByText('Sample was deleted')).toHaveCount(0);
});

test('a draft outlives the deletion of the last profile on another device, and saving it brings the profile back', async ({
  page,
  secondDevice,
}) => {
  await signInFromOnboarding(secondDevice, await signedIn(page));
  await button(secondDevice, 'Add reading').click();
  await textbox(secondDevice, /^Glucose/).fill('143');
  const told = secondDevice.waitForResponse(async (reply) => (await reply.text()).includes('"deleted":true'), {
    timeout: 60_000,
  });
  await deleteProfile(page);
  await told;
  // The next sync begins only once the deletion is stored.
  await secondDevice.waitForRequest('**/sync');

  await button(secondDevice, 'Save').click();
  for (const device of [secondDevice, page]) {
    await expect(device.getByText('Sample was deleted on one device')).toBeVisible({ timeout: 30_000 });
    await expect(readingRows(device)).toHaveText([/^143/]);
  }
});

test('a borrowed device is cleared by signing out, and deleting there while signed out is asked about', async ({
  page,
}) => {
  const email = await signedIn(page);
  await button(page, 'Sign out').click();
  await expectAccessible(page);
  await button(page, 'Remove from this device').click();
  await button(page, 'Remove').click();
  await button(page, 'Sign in to sync').click();
  await expect(textbox(page, 'E-mail')).toHaveValue('');
  await submitSignIn(page, email);
  await expect(readingRows(page)).toHaveCount(1);

  await page.goto('/settings/sync');
  await signOut(page);
  await deleteProfile(page);
  await signInFromOnboarding(page, email);
  await expect(page.getByRole('dialog')).toContainText('You deleted 1 profile, 1 reading');
  await expectAccessible(page);
  await button(page, 'Keep them and bring them back').click();
  await expect(readingRows(page)).toHaveCount(1);
});

test('unsent readings can be saved to a file before another account signs in, which sees no replaced logbook', async ({
  page,
}) => {
  const email = await signedIn(page);
  await page.goto('/settings/backup');
  await button(page, 'Back up to account').click();
  await expect(page.getByText('Backup saved')).toBeVisible();
  await button(page, 'Restore from account').click();
  await button(page, 'Replace').click();
  await expect(button(page, 'Bring it back')).toBeVisible();
  await page.goto('/settings/sync');
  await expect(page.getByText('Up to date')).toBeVisible();
  await signOut(page);
  await backToTab(page, 'Logs');
  for (const value of ['143', '144']) await addReading(page, value);

  await page.goto('/sign-in');
  await submitSignIn(page, anEmail(), { isNew: true });
  await expect(page.getByRole('dialog')).toContainText(/Sample.*3 readings.*belongs to another account/);
  await button(page, 'Remove from this device').click();
  await expect(page.getByRole('dialog')).toContainText('2 changes have not reached the account');
  await expectAccessible(page);
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, 'Back up to a file').click()]);
  expect(JSON.parse(readFileSync(await file.path(), 'utf8')).readings).toHaveLength(3);
  await button(page, 'Discard and remove').click();
  await expect(button(page, 'Start logging')).toBeVisible();
  await onboard(page, 'Next');
  await page.goto('/settings/backup');
  await expect(button(page, 'Back up to account')).toBeVisible();
  await expect(button(page, 'Bring it back')).toHaveCount(0);

  await page.goto('/settings/sync');
  await signOut(page);
  await button(page, 'Sign in').click();
  await submitSignIn(page, email);
  await button(page.getByRole('dialog'), 'Remove from this device').click();
  await button(page, 'Remove').click();
  await expect(page.getByText('Signed in', { exact: true })).toBeVisible();
  await syncAndShowLogs(page);
  await expect(readingRows(page)).toHaveCount(1);
  await page.goto('/settings/backup');
  await expect(button(page, 'Bring it back')).toBeVisible();
});

test('removing a logbook with an unsent deletion offers to sync it first', async ({ page, faults }) => {
  await signedIn(page);
  await page.goto('/settings/backup');
  await button(page, 'Back up to account').click();
  await expect(page.getByText('Backup saved')).toBeVisible();
  faults.status = 500;
  await deleteProfile(page);
  await expect(button(page, 'Restore from account')).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('2 changes have not reached the account');
  faults.status = undefined;
  await expect(button(page, 'Sync now')).toBeVisible();
  await expect(button(page, 'Remove')).toBeVisible({ timeout: 30_000 });
  await button(page, 'Cancel').click();
  await button(page, 'Restore from account').click();
  await button(page, 'Replace').click();
  await expect(readingRows(page)).toHaveCount(1);
});

test('the note on unsent changes fits a small screen at 200% text', async ({ page }) => {
  await signedIn(page);
  await signOut(page);
  await backToTab(page, 'Logs');
  await addReading(page, '143');
  await page.goto('/settings/sync');
  await button(page, 'Remove from this device').click();
  await page.addStyleTag({ content: 'html { font-size: 32px !important }' });
  const { x, width } = await page.getByText(/^1 change has not reached/).boundingBox();
  expect(x + width).toBeLessThan(340);
});

test('a 401 waits for an open sheet or dialog, whose reading is saved', async ({ page, faults }) => {
  const email = await signedIn(page);
  await backToTab(page, 'Logs');
  const endSession = async () => {
    faults.status = 401;
    await page.waitForResponse((reply) => reply.status() === 401, { timeout: 30_000 });
    faults.status = undefined;
  };
  await button(page, 'Add reading').click();
  await textbox(page, /^Glucose/).fill('143');
  await endSession();
  await button(page, 'Save').click();
  await expect(page.getByText('You were signed out')).toBeVisible();
  await button(page, 'Back').click();
  await expect(readingRows(page)).toHaveCount(2);
  await button(page, /^Signed out, so not syncing/).click();
  await submitSignIn(page, email);

  await button(page, /switch profile/).click();
  await endSession();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await submitSignIn(page, email);
  await expect(readingRows(page)).toHaveCount(2);
});

test('a hanging server shows on Logs, and the status is not "Up to date" with an edit queued', async ({ page }) => {
  await signedIn(page);
  await backToTab(page, 'Logs');
  await page.route('**/sync', () => undefined);
  await addReading(page, '143');
  await openMore(page, /^Settings/, /^Sync/);
  await expect(page.getByText(/^Syncing|^Waiting for the server$/)).toBeVisible();
  await backToTab(page, 'Logs');
  await expect(button(page, /^Waiting for the server/)).toBeVisible();
});

test('an account made from onboarding can be signed out of there', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Sign in to sync').click();
  const email = anEmail();
  await submitSignIn(page, email, { isNew: true });
  await expect(page.getByText(`Signed in as ${email}`)).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in to sync')).toBeVisible();
});

test('two devices that each made a profile of one name are offered a merge, which doubles nothing', async ({
  page,
  secondDevice,
}) => {
  const email = await signedIn(page);
  const namesake = madeUpProfile({}, 2);
  const readings = [101, 143].map((glucoseMgdl) =>
    aReading('2026-03-01 08:00', { glucoseMgdl, profileId: namesake.id }),
  );
  await openWith(secondDevice, { profiles: [namesake], readings }, '/sign-in');
  await submitSignIn(secondDevice, email);
  await button(secondDevice, 'Add to this account').click();
  await button(secondDevice, 'Merge or keep both').click();
  await expectAccessible(secondDevice);
  await button(secondDevice, 'Merge').click();
  await expect(secondDevice.getByText('Profiles merged')).toBeVisible();
  for (const device of [secondDevice, page]) {
    await syncAndShowLogs(device);
    await expect(readingRows(device)).toHaveCount(2);
    await expect(device.getByText('Two profiles are called')).toHaveCount(0);
  }
});

test('one person under two names is merged from a profile’s page', async ({ page }) => {
  const mum = madeUpProfile({ name: 'Mum' }, 2);
  const readings = [PROFILE, mum].map(({ id }, day) => aReading(`2026-03-0${day + 1} 08:00`, { profileId: id }));
  await openWith(page, { profiles: [PROFILE, mum], readings });
  await openMore(page, /^Profiles/, 'Edit Mum', 'Merge with another profile', 'Sample');
  await expectAccessible(page);
  await button(page, 'Merge').click();
  await expect(page.getByText('Profiles merged')).toBeVisible();
  await backToTab(page, 'Logs');
  await expect(button(page, 'Mum, switch profile')).toBeVisible();
  await expect(readingRows(page)).toHaveCount(2);
});
