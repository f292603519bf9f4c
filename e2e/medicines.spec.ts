import type { Page } from '@playwright/test';

import { aPill, aReading, PROFILE } from '@/__tests__/support/records';
import { madeUpProfile } from '@/scripts/made-up-readings';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/src/domain/time/wall-clock';

import { createAccount, download, signInFromOnboarding, test } from './support/account';
import {
  backToTab,
  button,
  expect,
  expectAccessible,
  openMore,
  openTab,
  openWith,
  radio,
  readingRows,
  textbox,
} from './support/app';
import { checkbox, doses, due, reach } from './support/doses';
import { dueSince, START, watchNotifications } from './support/notifications';

const takenRows = (page: Page) => page.getByTestId('taken').filter({ visible: true });
const inDialog = (page: Page, title: string, name: string) =>
  page.getByRole('dialog', { name: title }).getByRole('button', { name, exact: true });
const SYNCED = { timeout: 45_000 };

test('acceptance 23: a varying insulin amount and an as-needed dose show everywhere, on two devices', async ({
  page,
  secondDevice,
}) => {
  test.slow();
  for (const device of [page, secondDevice]) await watchNotifications(device);
  await openWith(page, { profiles: [PROFILE], pills: [aPill({ name: 'Paracetamol' })] }, '/settings/sync');
  await signInFromOnboarding(secondDevice, await createAccount(page));
  await backToTab(page, 'Logs');
  await openMore(page, 'Pills', 'Add pill');
  await page.getByLabel('Name', { exact: true }).fill('Humalog');
  await radio(page, 'Varies').click();
  await expect(page.getByRole('switch', { name: 'Insulin' })).toBeChecked();
  await button(page, 'Add a time').click();
  await page.getByLabel('Time 1', { exact: true }).fill('09:00');
  await button(page, 'Save').click();
  await button(page, 'Take now: Paracetamol').click();
  await expect(page.getByText(/^Last taken 8:0\d.AM, 1 today$/)).toBeVisible();
  await button(page, 'Dismiss').click();
  await expectAccessible(page);

  await backToTab(page, 'Logs');
  await reach(page, START + HOUR_MS);
  await button(page, 'Taken').click();
  await textbox(page, 'Amount (units)').fill('6.5');
  await expectAccessible(page);
  await inDialog(page, 'Humalog', 'Save').click();
  await button(page, 'Dismiss').click();

  await reach(page, START + 4 * HOUR_MS);
  await button(page, 'Add reading').click();
  await textbox(page, /^Glucose/).fill('210');
  await checkbox(page, 'Humalog').click();
  await textbox(page, 'Amount (units)').fill('40');
  await inDialog(page, 'Humalog', 'Save').click();
  await expect(page.getByText('40 units is far from the usual amount. Is it right?')).toBeVisible();
  await textbox(page, 'Amount (units)').fill('4');
  await inDialog(page, 'Humalog', 'Save').click();
  await expect(button(page, 'Humalog 4 units: change')).toBeVisible();
  await button(page, 'Save').click();
  await button(page, 'Dismiss').click();

  await reach(secondDevice, START + 5 * HOUR_MS);
  for (const device of [page, secondDevice]) {
    await expect(readingRows(device)).toContainText(['Humalog 4 units'], SYNCED);
    await expect(takenRows(device)).toContainText(['Humalog 6.5 units', 'Paracetamol 500 mg']);
    await expect(device.getByText('Insulin total: 10.5 units')).toBeVisible();
    await openMore(device, 'Pills', 'History of Humalog');
    await expect(doses(device)).toContainText(['Humalog 4 units', 'Humalog 6.5 units']);

    await backToTab(device, 'Reports');
    await radio(device, 'HTML').click();
    const report = String(await download(device, /^(Share|Download)/));
    for (const text of [
      'Humalog 4 units',
      'AM Humalog 6.5 units',
      'AM Paracetamol 500 mg',
      'Insulin total: 10.5 units',
    ])
      expect(report).toContain(text);

    await openMore(device, 'Settings', /^Export CSV/);
    const rows = String(await download(device, 'Export doses and entries'))
      .trim()
      .split('\r\n');
    expect(rows.map((row) => row.split(',').slice(3, 8).join())).toEqual([
      'medicine,amount,unit,dose,taken',
      'Paracetamol,,,500 mg,yes',
      'Humalog,6.5,units,,yes',
      'Humalog,4,units,,yes',
    ]);
  }

  await secondDevice.goto('/find');
  await secondDevice.getByRole('searchbox').or(secondDevice.getByRole('textbox')).first().fill('paracet');
  await expect(takenRows(secondDevice)).toContainText(['Paracetamol 500 mg']);
});

test('acceptance 24: a tick and a moved time each show what they will do, and do just that', async ({ page }) => {
  const shown = await watchNotifications(page);
  const pills = [aPill({ times: ['08:00', '20:00'] }), aPill({ name: 'Lantus', dose: '12 units', times: ['23:00'] })];
  await openWith(page, { profiles: [PROFILE], ...dueSince(START - 10 * HOUR_MS, pills) });
  await due(page).filter({ hasText: 'Metformin' }).getByRole('button', { name: 'Skip' }).click();
  await button(page, 'Dismiss').click();

  await reach(page, START + 9 * HOUR_MS + 45 * MINUTE_MS);
  await button(page, 'Add reading').click();
  await textbox(page, /^Glucose/).fill('120');
  await checkbox(page, 'Metformin 500 mg').click();
  const choices = page.getByRole('radiogroup', { name: 'Metformin counts as' }).getByRole('radio');
  await expect(choices).toHaveText([/^8:00.AM dose, was skipped$/, /^8:00.PM dose$/, 'Extra dose']);
  await expect(choices.nth(1)).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await button(page, 'Dismiss').click();

  await reach(page, START + 12 * HOUR_MS);
  await openMore(page, 'Pills', /^Lantus/);
  await page.getByLabel('Time 1', { exact: true }).fill('00:00');
  await expect(page.getByTestId('effect')).toHaveText(/^Last dose Fri 11:00.PM\. Next Sun 12:00.AM, 25 hours later\.$/);
  await expectAccessible(page);
  await button(page, 'Save').click();
  await backToTab(page, 'Logs');
  await openMore(page, 'Today');
  await expect(doses(page)).toContainText([/Metformin 500 mg.?Skipped/, /Metformin 500 mg.?Taken/]);

  for (const hours of [15, 16, 24]) await reach(page, START + hours * HOUR_MS);
  expect((await shown()).map(({ date, time, body }) => `${date} ${time} ${body}`)).toEqual([
    '03-15 00:00 Lantus 12 units',
    '03-15 08:00 Metformin 500 mg',
  ]);
});

test('acceptance 25: a second device set to one person shows and rings for that person alone', async ({
  page,
  secondDevice,
}) => {
  const [carers, dads] = [await watchNotifications(page), await watchNotifications(secondDevice)];
  const [mum, dad] = [
    madeUpProfile({ name: 'Mum' }, 1),
    madeUpProfile({ name: 'Dad', createdAt: PROFILE.createdAt + 1 }, 2),
  ];
  const pills = [
    aPill({ profileId: mum.id, times: ['09:00'] }),
    aPill({ profileId: dad.id, name: 'Ramipril', dose: '5 mg', times: ['09:00'] }),
  ];
  const readings = [aReading('2026-03-14 07:00', { profileId: dad.id, glucoseMgdl: 58 })];
  await openWith(page, { profiles: [mum, dad], readings, ...dueSince(START, pills) }, '/settings/sync');
  await signInFromOnboarding(secondDevice, await createAccount(page));
  await expect(secondDevice.getByText('Who is this device for?')).toBeVisible(SYNCED);
  await expectAccessible(secondDevice);
  await button(secondDevice, 'Only Dad').click();
  await backToTab(page, 'Logs');
  await button(page, 'Everyone').click();

  for (const device of [page, secondDevice]) await reach(device, START + HOUR_MS);
  expect((await dads()).map(({ body }) => body)).toEqual(['Ramipril 5 mg']);
  await expect(due(secondDevice)).toContainText(['Ramipril']);
  await expect(secondDevice.getByText(/Metformin|Mum/)).toHaveCount(0);
  await button(secondDevice, 'Dad, switch profile').click();
  await expect(secondDevice.getByRole('radio')).toHaveCount(1);

  expect((await carers()).map(({ body }) => body).sort()).toEqual(['Dad: Ramipril 5 mg', 'Mum: Metformin 500 mg']);
  await expect(due(page)).toContainText(['Metformin', 'Ramipril']);
  await button(page, /^Dad had a low: 58 mg\/dL, 7:00.AM$/).click();
  await expect(due(page)).toContainText(['Ramipril', 'Metformin']);
  await button(page, 'Dad, switch profile').click();
  await expect(radio(page, /^Dad, 58 mg\/dL, Low, 7:00.AM$/)).toBeChecked();
});

test('a dose is added to a past day, and its amount and time are corrected', async ({ page }) => {
  await watchNotifications(page);
  await openWith(page, { profiles: [PROFILE], pills: [aPill({ name: 'Paracetamol', dose: '2 tablets' })] }, '/today');
  await button(page, 'Previous day').click();
  await button(page, 'Add a dose').click();
  await page.getByLabel('Time', { exact: true }).fill('14:10');
  await button(page, 'Save').click();
  await button(page, 'Dismiss').click();
  await button(page, /^Correct: Paracetamol 2 tablets, 2:10.PM/).click();
  await textbox(page, 'Amount (tablets)').fill('1.5');
  await page.getByLabel('Date', { exact: true }).fill('2026-03-14');
  await button(page, 'Save').click();
  await expect(page.getByText('This time is still to come.')).toBeVisible();
  await page.getByLabel('Time', { exact: true }).fill('00:30');
  await button(page, 'Save').click();
  await backToTab(page, 'Logs');
  await expect(takenRows(page)).toHaveText([/^Paracetamol 1.5 tablets · 12:30.AM$/]);
});

test('Logs offers to merge a pill that is listed twice, which then rings once at each time', async ({ page }) => {
  const shown = await watchNotifications(page);
  const pills = [aPill({ times: ['09:00'] }), aPill({ times: ['09:00', '20:00'] })];
  await openWith(page, { profiles: [PROFILE], ...dueSince(START - DAY_MS, pills) });
  await button(page, 'Compare them').click();
  await expectAccessible(page);
  await button(page, 'Merge them').click();
  await expect(button(page, 'Today’s doses: 0 of 2 taken')).toBeVisible();
  for (const hours of [1, 12]) await reach(page, START + hours * HOUR_MS);
  expect((await shown()).map(({ time, body }) => `${time} ${body}`)).toEqual([
    '09:00 Metformin 500 mg',
    '20:00 Metformin 500 mg',
  ]);
  await openTab(page, 'More');
  await button(page, 'Pills').click();
  await expect(button(page, /^Metformin 500 mg, /)).toHaveCount(1);
});
