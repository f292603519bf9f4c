import type { Page } from '@playwright/test';

import { madeUpReadings } from '@/scripts/made-up-readings';

import { createAccount, PASSWORD, signedIn, signInFromOnboarding, syncAndShowLogs, test } from './support/account';
import {
  backToTab,
  button,
  expect,
  expectAccessible,
  openMore,
  openWith,
  radio,
  readingRows,
  textbox,
} from './support/app';
import { aPill, aReading, PROFILE } from '../__tests__/support/records';

async function save(page: Page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toHaveCount(0);
  await backToTab(page, 'Logs');
}

async function editReading(page: Page, field: RegExp, text: string) {
  await readingRows(page).click();
  await textbox(page, field).fill(text);
  await save(page);
}

const openPill = (page: Page) => openMore(page, /^Pills/, /^Metformin/);
const openProfile = (page: Page) => openMore(page, /^Profiles/, /^Edit /);
const remindAgain = (page: Page) => page.getByRole('switch', { name: /^Remind again/ });

async function setDose(page: Page, dose: string) {
  await openPill(page);
  await textbox(page, /^Dose/).fill(dose);
  await save(page);
}

async function rename(page: Page, name: string) {
  await openProfile(page);
  await textbox(page, 'Name').fill(name);
  await save(page);
}

test('acceptance 22: changes to different fields all stay, and both devices show a true conflict', async ({
  page: a,
  secondDevice: b,
}) => {
  test.slow();
  const records = {
    profiles: [PROFILE],
    pills: [aPill({ dose: '20 units', times: ['08:00'] })],
    readings: [aReading('2026-03-01 08:00', { glucoseMgdl: 101 })],
  };
  await openWith(a, records, '/settings/sync');
  await signInFromOnboarding(b, await createAccount(a));
  await expect(readingRows(b)).toHaveCount(1);
  await backToTab(a, 'Logs');
  async function apart(onB: () => Promise<void>, onA: () => Promise<void>) {
    await b.route('**/sync', (route) => route.abort());
    await onB();
    await onA();
    await syncAndShowLogs(a);
    await b.unroute('**/sync');
    for (const device of [b, a]) await syncAndShowLogs(device);
  }

  await apart(
    async () => {
      await openPill(b);
      await remindAgain(b).click();
      await save(b);
      await editReading(b, /^Note/, 'after a walk');
      await openProfile(b);
      await radio(b, PROFILE.weightSystem === 'us' ? 'SI (kg)' : 'US (lb)').click();
      await save(b);
    },
    async () => {
      await setDose(a, '10 units');
      await editReading(a, /^Glucose/, '110');
      await rename(a, 'Ana');
    },
  );
  for (const device of [a, b]) {
    await expect(readingRows(device)).toHaveText([/^110.*after a walk/]);
    await expect(device.getByTestId('conflict')).toHaveCount(0);
    await openPill(device);
    await expect(textbox(device, /^Dose/)).toHaveValue('10 units');
    await expect(remindAgain(device)).toBeChecked();
    await backToTab(device, 'Logs');
    await openProfile(device);
    await expect(textbox(device, 'Name')).toHaveValue('Ana');
    await expect(radio(device, PROFILE.weightSystem === 'us' ? 'SI (kg)' : 'US (lb)')).toBeChecked();
    await backToTab(device, 'Logs');
  }

  const changes = (device: Page, dose: string, glucose: string, name: string) => async () => {
    await setDose(device, dose);
    await editReading(device, /^Glucose/, glucose);
    await rename(device, name);
  };
  await apart(changes(b, '12 units', '120', 'Bea'), changes(a, '14 units', '140', 'Ann'));
  await expectAccessible(a);
  const conflicts = [
    /Name, now: Ann.*The other change: Bea/,
    /now: .*14 units.*The other change: .*12 units/,
    /Glucose, now: 140 mg\/dL.*The other change: 120 mg\/dL/,
  ];
  for (const [device, choice] of [
    [a, 'Keep it'],
    [b, 'Use the other'],
  ] as const) {
    for (const conflict of conflicts) {
      await expect(device.getByTestId('conflict')).toHaveText(conflict);
      await button(device, choice).click();
    }
    await expect(device.getByTestId('conflict')).toHaveCount(0);
  }
  for (const device of [b, a]) {
    await syncAndShowLogs(device);
    await expect(readingRows(device)).toHaveText([/^120/]);
    await expect(button(device, 'Bea, switch profile')).toBeVisible();
    await openPill(device);
    await expect(textbox(device, /^Dose/)).toHaveValue('12 units');
  }
});

test('part of a logbook is not passed off as the whole while the first sync is under way', async ({
  page,
  secondDevice,
}) => {
  const readings = madeUpReadings({ profileId: PROFILE.id, count: 2500 });
  await openWith(page, { profiles: [PROFILE], readings }, '/settings/sync');
  const email = await createAccount(page);
  let pages = 0;
  await secondDevice.route('**/sync', (route) => ((pages += 1) > 1 ? undefined : route.continue()));
  await signInFromOnboarding(secondDevice, email);
  const notice = secondDevice.getByText('Still fetching your logbook').filter({ visible: true });
  await expect(notice).toBeVisible();
  await expect(secondDevice.getByText('Latest reading')).toHaveCount(0);
  await openMore(secondDevice, /^Settings/, /^Backup/, 'Back up to account');
  await expect(secondDevice.getByText('Part of your logbook has not reached this device')).toBeVisible();

  await secondDevice.unrouteAll({ behavior: 'ignoreErrors' });
  await syncAndShowLogs(secondDevice);
  await expect(secondDevice.getByText('Latest reading')).toBeVisible();
  await expect(notice).toHaveCount(0);
});

test('a proxy’s page in reply to deleting the account is no success', async ({ page }) => {
  await signedIn(page);
  await page.route('**/auth/delete', (route) => route.fulfill({ contentType: 'text/html', body: '<p>Welcome</p>' }));
  await button(page, 'Delete account').click();
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Delete for good').click();
  await expect(page.getByText('did not answer like a Glucose Log server')).toBeVisible();
  await expect(page.getByText('Account deleted')).toHaveCount(0);
});
