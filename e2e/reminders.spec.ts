import type { Page } from '@playwright/test';

import { aPill, aReminder, PROFILE } from '@/__tests__/support/records';

import {
  addReading,
  backToTab,
  button,
  expect,
  expectAccessible,
  goOffline,
  openMore,
  openWith,
  radio,
  test,
  textbox,
} from './support/app';
import { START, watchNotifications as watchEverything } from './support/notifications';

async function watchNotifications(page: Page) {
  const shown = await watchEverything(page);
  return async () => (await shown()).map(({ time, title }) => `${time} ${title}`);
}

const rows = (page: Page) => page.getByTestId('reminder').filter({ visible: true });

test('acceptance 8: a measure reminder two minutes ahead arrives on time, offline', async ({ page }) => {
  const shown = await watchNotifications(page);
  await openWith(page, { profiles: [PROFILE] });
  await openMore(page, 'Reminders', 'Add reminder');
  await goOffline(page);
  await textbox(page, 'Title').fill('Check sugar');
  await page.getByLabel('Time', { exact: true }).fill('08:02');
  await radio(page, 'Once').click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, /^Check sugar, 8:02.AM · Mar 14, 2026, Next: Today$/)).toBeVisible();
  await expect(page.getByText(/only while this page is open/)).toBeVisible();
  await expectAccessible(page);

  await page.clock.pauseAt(START + 119_000);
  expect(await shown()).toEqual([]);
  await page.clock.runFor(1000);
  expect(await shown()).toEqual(['08:02 Check sugar']);
  await page.clock.resume();
  await expect(page.getByText(/^Passed/)).toBeVisible();

  await button(page, 'Snooze 10 min').click();
  await expect(page.getByText('Snoozed for 10 minutes')).toBeVisible();
  await expect(rows(page)).toContainText('Snoozed until 8:12');
  await page.clock.runFor(10 * 60_000);
  expect(await shown()).toEqual(['08:02 Check sugar', '08:12 Check sugar']);

  await page.evaluate(() => window.shown[1].dispatchEvent(new Event('click')));
  await expect(page.getByRole('dialog', { name: 'New reading' })).toBeVisible();
});

test('a pill makes its reminders, pauses them, and keeps its name on a reading once deleted', async ({ page }) => {
  await watchNotifications(page);
  await openWith(page, { profiles: [PROFILE], pills: [aPill({ name: 'Aspirin', dose: '', times: ['20:00'] })] });
  await openMore(page, 'Pills', 'Add pill');
  await page.getByLabel('Name', { exact: true }).fill('Zinc');
  await button(page, 'Add a time').click();
  await page.getByLabel('Time 1', { exact: true }).fill('08:30');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, /^Zinc, 8:30.AM/)).toBeVisible();
  await expectAccessible(page);

  await backToTab(page, 'Logs');
  await button(page, 'Add reading').click();
  await expect(page.getByRole('checkbox')).toHaveText(['Zinc', 'Aspirin']);
  await page.getByRole('checkbox', { name: 'Zinc' }).click();
  await textbox(page, /^Glucose/).fill('100');
  await button(page, 'Save').click();
  await button(page, 'Dismiss').click();

  await openMore(page, 'Reminders', /^Zinc/);
  await page.getByRole('switch', { name: 'Active' }).click();
  await button(page, 'Save').click();
  await button(page, /^Zinc.*Off while the pill is paused/).click();
  await button(page, 'Delete pill').click();
  await button(page, 'Delete').click();
  await expect(rows(page)).toHaveText([/^Aspirin/]);

  await backToTab(page, 'Logs');
  await button(page, /^100 mg\/dL.*Pills taken/).click();
  await expect(page.getByRole('checkbox', { name: 'Zinc' })).toBeChecked();
});

test('one tap after a before-meal reading reminds two hours later', async ({ page }) => {
  const shown = await watchNotifications(page);
  await openWith(page, { profiles: [PROFILE] });
  await addReading(page, '100', 'Before breakfast');
  await button(page, 'Remind me in 2 hours').click();
  await expect(page.getByText(/Reminder set for 10:00/)).toBeVisible();
  await page.clock.pauseAt(START + 119 * 60_000);
  await page.clock.runFor(60_000);
  expect(await shown()).toEqual(['10:00 Test after the meal']);
});

test('the retest offer starts with 15 minutes after a low, and otherwise with the last choice', async ({ page }) => {
  await watchNotifications(page);
  await openWith(page, { profiles: [PROFILE] });
  const offered = page.getByRole('status').getByRole('button', { name: /minutes|hour/ });
  await addReading(page, '100', 'Before breakfast');
  await button(page, '1 hour').click();
  await expect(page.getByText(/Reminder set for 9:00/)).toBeVisible();
  await addReading(page, '45', 'After breakfast');
  await expect(offered).toHaveText(['Remind me in 15 minutes', '1 hour', '2 hours']);
  await offered.first().click();
  await expect(page.getByText(/Reminder set for 8:15/)).toBeVisible();
  await addReading(page, '110', 'Before lunch');
  await expect(offered).toHaveText(['Remind me in 1 hour', '15 minutes', '2 hours']);
});

test('a retest follows a corrected value, and its offer can be turned off', async ({ page }) => {
  await watchNotifications(page);
  await openWith(page, { profiles: [PROFILE] });
  async function correct(from: string, to: string) {
    await button(page, new RegExp(`^${from} mg/dL`)).click();
    await textbox(page, /^Glucose/).fill(to);
    await button(page, 'Save').click();
  }
  await addReading(page, '160', 'After breakfast');
  await correct('160', '60');
  await button(page, 'Remind me in 15 minutes').click();
  await correct('60', '106');
  await openMore(page, 'Reminders');
  await expect(page.getByText('No reminders yet')).toBeVisible();
  await page.getByRole('switch', { name: 'Offer a retest' }).click();
  await backToTab(page, 'Logs');
  await addReading(page, '55', 'After lunch');
  await expect(page.getByRole('status').filter({ hasText: '55 mg/dL' })).not.toContainText('Remind me');
});

test('a reminder of the type Medicine is a pill', async ({ page }) => {
  await openWith(page, { profiles: [PROFILE] }, '/reminders/edit');
  await radio(page, 'Medicine').click();
  await textbox(page, 'Title').fill('Eye drops');
  await button(page, 'Save').click();
  await backToTab(page, 'Logs');
  await openMore(page, 'Pills');
  await expect(button(page, /^Eye drops, 8:00.AM, Every day/)).toBeVisible();
});

test('a retest that was edited into a daily reminder outlasts the next retest', async ({ page }) => {
  await watchNotifications(page);
  await openWith(page, { profiles: [PROFILE] });
  await addReading(page, '100', 'Before breakfast');
  await button(page, 'Remind me in 2 hours').click();
  await button(page, 'Dismiss').click();
  await openMore(page, 'Reminders', /^Test after the meal/);
  await radio(page, 'Every day').click();
  await button(page, 'Save').click();
  await expect(rows(page)).toContainText(['Every day']);
  await backToTab(page, 'Logs');
  await addReading(page, '120', 'Before lunch');
  await button(page, '1 hour').click();
  await openMore(page, 'Reminders');
  await expect(rows(page)).toContainText([/9:00.AM · Mar 14/, /10:00.AM · Every day/]);
});

test('a switched-off reminder stays off when saved', async ({ page }) => {
  const reminders = [aReminder({ title: 'A', enabled: false })];
  await openWith(page, { profiles: [PROFILE], reminders }, '/reminders');
  await button(page, /^A, /).click();
  await textbox(page, 'Title').fill('Renamed');
  await button(page, 'Save').click();
  await expect(button(page, /^Renamed, .*Off$/)).toBeVisible();
});

test('deleting reminders throws nothing, even when a row reports its size after it has gone', async ({ page }) => {
  const reminders = ['A', 'B', 'C', 'D'].map((title) => aReminder({ title }));
  await openWith(page, { profiles: [PROFILE], reminders }, '/reminders');
  // Sizes are reported from a zero timer, which a busy device runs late.
  await page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (run, ms, ...rest) => setTimeout(run, ms || 600, ...rest);
  });
  for (let left = reminders.length - 1; left >= 0; left -= 1) {
    await rows(page).first().getByRole('button').click();
    await button(page, 'Delete reminder').click();
    await button(page, 'Delete').click();
    await expect(rows(page)).toHaveCount(left);
  }
  await expect(page.getByText('No reminders yet')).toBeVisible();
});

test('Logs warns while notifications are not allowed, and recovers by itself', async ({ page, context }) => {
  await page.clock.install({ time: START });
  await openWith(page, { profiles: [PROFILE], reminders: [aReminder({ time: '12:00' })] });
  await expect(page.getByRole('alert')).toContainText('cannot reach you');
  await expectAccessible(page);
  await context.grantPermissions(['notifications']);
  await expect(async () => {
    await page.clock.fastForward(60_000);
    await expect(page.getByRole('alert')).toHaveCount(0, { timeout: 500 });
  }).toPass();
});
