import { readFile } from 'node:fs/promises';

import { aPill, aReading, PROFILE } from '@/__tests__/support/records';
import { doseRecord } from '@/src/domain/medicines/doses';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/src/domain/time/wall-clock';

import { createAccount, signInFromOnboarding, test } from './support/account';
import {
  backToTab,
  button,
  expect,
  expectAccessible,
  openMore,
  openTab,
  openWith,
  radio,
  textbox,
} from './support/app';
import { checkbox, doses, due, reach } from './support/doses';
import { dueSince, START, watchNotifications } from './support/notifications';

test('acceptance 19: three pills give one notification, and Taken keeps a second device from ringing', async ({
  page,
  secondDevice,
}) => {
  const [here, there] = [await watchNotifications(page), await watchNotifications(secondDevice)];
  const pills = [
    ['Metformin', '500 mg'],
    ['Aspirin', '75 mg'],
    ['Ramipril', '5 mg'],
  ].map(([name, dose]) => aPill({ name, dose, times: ['20:00'], followUp: true }));
  const names = 'Aspirin 75 mg, Metformin 500 mg, Ramipril 5 mg';
  await openWith(page, { profiles: [PROFILE], ...dueSince(START, pills) }, '/settings/sync');
  await signInFromOnboarding(secondDevice, await createAccount(page));
  await button(secondDevice, 'Today’s doses: 0 of 3 taken').click();
  await backToTab(page, 'Logs');

  // The second device's clock is still before 20:00.
  const evening = START + 12 * HOUR_MS;
  await reach(page, evening);
  expect(await here()).toEqual([{ date: '03-14', time: '20:00', title: '3 medicines', body: names }]);
  await expect(due(page)).toContainText(names);
  await expectAccessible(page);
  await button(page, 'Taken').click();
  await expect(due(page)).toHaveCount(0);

  await expect(doses(secondDevice)).toContainText(Array(3).fill('Taken 8:00'), { timeout: 45_000 });
  await expectAccessible(secondDevice);
  for (const later of [0, 30 * MINUTE_MS, DAY_MS]) await reach(secondDevice, evening + later);
  expect(await there()).toEqual([{ date: '03-15', time: '20:00', title: '3 medicines', body: names }]);
  await reach(page, evening + 30 * MINUTE_MS);
  expect(await here()).toHaveLength(1);
});

test('acceptance 20: a weekly pill and a ten-day alternate-day course fire on exactly the right days', async ({
  page,
}) => {
  const shown = await watchNotifications(page);
  await openWith(page, { profiles: [PROFILE] }, '/pills');
  async function startPill(name: string, repeat: string) {
    await button(page, 'Add pill').click();
    await page.getByLabel('Name', { exact: true }).fill(name);
    await button(page, 'Add a time').click();
    await page.getByLabel('Time 1', { exact: true }).fill('09:00');
    await radio(page, repeat).click();
  }
  await startPill('Weekly', 'On chosen days');
  await checkbox(page, 'Tue').click();
  await button(page, 'Save').click();
  await startPill('Course', 'Every few days');
  await textbox(page, 'Days apart').fill('2');
  await page.getByLabel('First date', { exact: true }).fill('2026-03-16');
  await page.getByRole('switch', { name: 'Ends on a set date' }).click();
  await page.getByLabel('Last date', { exact: true }).fill('2026-03-25');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, /^Course, 9:00.AM, Every 2 days, Mar 16, 2026 – Mar 25, 2026/)).toBeVisible();

  for (let day = 0; day < 22; day += 1) await reach(page, START + HOUR_MS + day * DAY_MS);
  expect((await shown()).map(({ date, time, body }) => `${date} ${time} ${body}`)).toEqual([
    '03-16 09:00 Course',
    '03-17 09:00 Weekly',
    '03-18 09:00 Course',
    '03-20 09:00 Course',
    '03-22 09:00 Course',
    '03-24 09:00 Course, Weekly',
    '03-31 09:00 Weekly',
  ]);
  await expect(button(page, /^Course, Course ended/)).toBeVisible();
});

test('acceptance 21: after a change of dose, old readings, doses and reports show the old one', async ({ page }) => {
  await watchNotifications(page);
  const pill = aPill({ name: 'Metfromin', times: ['07:00', '20:00'] });
  const readings = [aReading('2026-03-13 07:10', { glucoseMgdl: 111, pillIds: [pill.id] })];
  const records = dueSince(START - 2 * DAY_MS, [pill]);
  const answer = doseRecord({ ...pill, sourceId: pill.id, wallTime: START - 25 * HOUR_MS }, 'taken', 0);
  const tick = { ...answer, source: 'tick', readingId: readings[0].id, takenWallTime: readings[0].takenAt };
  await openWith(page, { profiles: [PROFILE], ...records, readings, doses: [tick] });
  await due(page).filter({ hasText: '7:00' }).getByRole('button', { name: 'Taken' }).click();
  await button(page, 'Dismiss').click();

  await openMore(page, 'Pills', /^Metfromin/);
  await page.getByLabel('Name', { exact: true }).fill('Metformin');
  await radio(page, 'It was a mistake').click();
  await button(page, 'Save').click();
  await button(page, /^Metformin 500 mg/).click();
  await textbox(page, /^Dose/).fill('1000 mg');
  await expect(radio(page, 'Now')).toBeChecked();
  await button(page, 'Save').click();

  await reach(page, START + 12 * HOUR_MS);
  await button(page, 'History of Metformin 1000 mg').click();
  await expect(doses(page)).toContainText([
    /Metformin 1000 mg.?Not recorded/,
    /Metformin 500 mg.?Taken 8:0/,
    /Metformin 500 mg.?Not recorded/,
    /Metformin 500 mg.?Taken, ticked on the reading/,
    /Metformin 500 mg.?Not recorded/,
  ]);
  await expectAccessible(page);

  await backToTab(page, 'Logs');
  await button(page, 'Add reading').click();
  await textbox(page, /^Glucose/).fill('122');
  await checkbox(page, 'Metformin 1000 mg').click();
  await expect(radio(page, /^8:00.PM dose/)).toBeChecked();
  await button(page, 'Save').click();
  await button(page, 'Dismiss').click();
  await button(page, /^111 mg\/dL/).click();
  await expect(checkbox(page, 'Metformin 500 mg')).toBeChecked();
  await page.keyboard.press('Escape');

  await openTab(page, 'Reports');
  await radio(page, 'HTML').click();
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, /^(Share|Download)/).click()]);
  await page.setContent(await readFile(await file.path(), 'utf8'));
  await expect(page.locator('.log td.pills')).toHaveText([
    'Metformin 500 mg',
    'Metformin 1000 mg',
    /^8:0\d.AM Metformin 500 mg$/,
  ]);
  await expect(page.locator('.medicines li')).toHaveText([
    /^Metformin · 500 to 1,000 mg.* 3 of 5 doses taken, 2 not recorded$/,
  ]);
});

test('Today ticks, skips and undoes, and earlier days can be filled in', async ({ page }) => {
  await watchNotifications(page);
  const pills = ['Aspirin', 'Zinc'].map((name) => aPill({ name, dose: '', times: ['07:00'] }));
  await openWith(page, { profiles: [PROFILE], ...dueSince(START - 2 * DAY_MS, pills) });
  await openMore(page, 'Today');
  await checkbox(page, /^Aspirin/).dblclick({ delay: 80 });
  await button(page, /^Skip: Zinc/).click();
  await expect(page.getByText('1 of 2 taken, 1 skipped', { exact: true })).toBeVisible();
  await button(page, /^Undo: Zinc/).click();
  await expect(doses(page)).toContainText(['Taken', 'Not recorded']);
  await button(page, /^Undo: Aspirin/).click();
  await expect(doses(page)).toContainText(['Not recorded', 'Not recorded']);
  await button(page, 'Undo').click();
  await expect(doses(page)).toContainText(['Taken', 'Not recorded']);

  await button(page, 'Previous day').click();
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  await button(page, 'All taken').click();
  await expect(doses(page)).toContainText(Array(2).fill('Taken, recorded Mar 14'));
  await button(page, 'Next day').click();
  await expect(page.getByText('1 of 2 taken', { exact: true })).toBeVisible();
});

test('a double tap on Taken does not answer the dose that moves under the finger', async ({ page }) => {
  await watchNotifications(page);
  const pills = [aPill({ times: ['05:00', '06:00', '07:00'] })];
  await openWith(page, { profiles: [PROFILE], ...dueSince(START - 4 * HOUR_MS, pills) });
  const { x, y } = await button(page, 'Taken').last().boundingBox();
  // The clock stands still, so that the second tap is as quick on a slow machine.
  await page.clock.pauseAt(START + 5 * MINUTE_MS);
  await page.mouse.click(x + 20, y + 20);
  await expect(async () => {
    await page.clock.runFor(10);
    expect(await due(page).last().innerText()).toContain('6:00');
  }).toPass();
  await page.mouse.click(x + 20, y + 20);
  await page.clock.resume();
  await button(page, /^Today’s doses/).click();
  await expect(doses(page)).toContainText(['Not recorded', 'Not recorded', 'Taken']);
});

test('what Logs counts as still due from earlier days is listed on Today', async ({ page }) => {
  await watchNotifications(page);
  const pills = [2, 3, 4, 5].map((day) => aPill({ name: `Weekly ${day}`, times: ['09:00'], repeatDays: [day] }));
  await openWith(page, { profiles: [PROFILE], ...dueSince(START - 6 * DAY_MS, pills) });
  await button(page, /2 more due$/).click();
  await expect(doses(page)).toContainText(pills.map(({ name }) => name));
});

test('the pill editor asks about a name that is listed, and marks the time that is there twice', async ({ page }) => {
  const pill = aPill({ times: ['08:00', '20:00'], silentTimes: ['20:00'] });
  await openWith(page, { profiles: [PROFILE], pills: [pill] }, '/pills');
  await expect(page.getByRole('alert')).toContainText('cannot reach you');
  await expect(button(page, /^Metformin 500 mg, 8:00.AM, 8:00.PM \(reminder off\)/)).toBeVisible();

  await button(page, 'Add pill').click();
  await page.getByLabel('Name', { exact: true }).fill('metformin');
  for (const number of [1, 2]) {
    await button(page, 'Add a time').click();
    await page.getByLabel(`Time ${number}`, { exact: true }).fill('13:00');
  }
  await button(page, 'Save').click();
  await expect(page.getByText(/^This name is already listed/)).toBeVisible();
  await expect(page.getByLabel('Time 2', { exact: true })).toHaveAttribute('aria-invalid', 'true');
  await button(page, 'Remove time 2').click();
  await page.getByRole('switch', { name: 'List it a second time' }).click();
  await button(page, 'Save').click();
  await expect(button(page, /^metformin, 1:00.PM/)).toBeVisible();
});
