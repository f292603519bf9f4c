import type { Page } from '@playwright/test';

import { button, expect, expectAccessible, openWith, readingRows, test, textbox } from './support/app';
import { aReading, PROFILE } from '../__tests__/support/records';

const lockScreen = (page: Page) => page.getByRole('heading', { name: 'Enter your passcode' });
const toggle = (page: Page) => page.getByRole('switch', { name: 'Ask for a passcode' });

async function enter(page: Page, code: string) {
  await expect(page.getByRole('img', { name: '0 of 4 digits entered' })).toBeVisible();
  for (const digit of code) await button(page, digit).click();
}

const setVisibility = (page: Page, value: string) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

async function leaveFor(page: Page, seconds: number) {
  await setVisibility(page, 'hidden');
  await page.clock.fastForward(seconds * 1000);
  await setVisibility(page, 'visible');
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  const readings = [aReading('2026-03-14 08:05', { glucoseMgdl: 143 })];
  await openWith(page, { profiles: [PROFILE], readings }, '/settings/lock');
  await toggle(page).click();
  await enter(page, '2468');
  await enter(page, '2468');
  await expect(toggle(page)).toBeChecked();
});

test('acceptance 9: the lock appears after 90 s away, and five wrong entries start a 30 s wait', async ({ page }) => {
  await button(page, 'Back').click();
  await leaveFor(page, 50);
  await expect(readingRows(page)).toContainText(['143']);

  await leaveFor(page, 90);
  await expect(lockScreen(page)).toBeVisible();
  expect(await page.locator('body').innerText()).not.toMatch(new RegExp(`143|${PROFILE.name}`));

  for (let wrong = 0; wrong < 5; wrong += 1) await enter(page, '1111');
  await expect(page.getByText(/Try again in (30|29) seconds/)).toBeVisible();
  await page.clock.fastForward(20_000);
  await page.keyboard.type('2468');
  await expect(button(page, '2')).toBeDisabled();

  await page.clock.fastForward(10_000);
  await enter(page, '2468');
  await expect(readingRows(page)).toContainText(['143']);
});

test('the wait survives a restart and a clock set back or forward', async ({ page }) => {
  await page.reload();
  for (let wrong = 0; wrong < 3; wrong += 1) await enter(page, '1111');
  await expect(page.getByRole('alert')).toHaveText('Wrong passcode. 2 tries left.');
  await page.reload();
  for (let wrong = 0; wrong < 2; wrong += 1) await enter(page, '1111');
  await expect(page.getByRole('alert')).toHaveText('Too many wrong tries.');

  for (const date of ['2020-01-01', '2040-01-01']) {
    await page.clock.setSystemTime(date);
    await page.reload();
    await expect(button(page, '2')).toBeDisabled();
  }
  await page.clock.fastForward(30_000);
  await enter(page, '2468');
  await expect(toggle(page)).toBeChecked();
});

test('a link shows nothing before the unlock and opens after it, and its draft survives the lock', async ({ page }) => {
  await page.goto('/reading');
  await expect(lockScreen(page)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.keyboard.type('2468');
  await expect(textbox(page, /^Glucose/)).toHaveValue('');
  await textbox(page, /^Glucose/).fill('177');
  await button(page, 'Close').click();
  await expect(button(page, 'Keep editing')).toBeVisible();

  await leaveFor(page, 61);
  await expect(lockScreen(page)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await enter(page, '2468');
  await button(page, 'Keep editing').click();
  await expect(textbox(page, /^Glucose/)).toHaveValue('177');
  await button(page, 'Save').click();
  await expect(readingRows(page)).toContainText(['177', '143']);
});

test('changing or removing the passcode needs the current one', async ({ page }) => {
  await button(page, 'Change passcode').click();
  await enter(page, '0000');
  await expect(page.getByRole('alert')).toHaveText('Wrong passcode. 4 tries left.');
  for (const code of ['2468', '1357', '1358']) await enter(page, code);
  await expect(page.getByRole('alert')).toHaveText('The two did not match. Choose again.');
  for (const code of ['1357', '1357']) await enter(page, code);

  await toggle(page).click();
  await enter(page, '2468');
  await expect(page.getByRole('alert')).toContainText('Wrong passcode');
  await enter(page, '1357');
  await expect(toggle(page)).not.toBeChecked();
  await page.reload();
  await expect(toggle(page)).not.toBeChecked();
});

test('the lock, its settings and the health screen are accessible', async ({ page }) => {
  await expectAccessible(page);
  await button(page, 'Change passcode').click();
  await expectAccessible(page);
  await page.goto('/settings/health');
  await enter(page, '1111');
  await button(page, 'Forgot your passcode?').click();
  await expectAccessible(page);
  await enter(page, '2468');
  await expect(page.getByText('No health store here')).toBeVisible();
  await expectAccessible(page);
});

test('a tab that was waiting for its turn asks for the passcode set meanwhile', async ({ page, context }) => {
  await toggle(page).click();
  await enter(page, '2468');
  await expect(toggle(page)).not.toBeChecked();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Open in another tab')).toBeVisible();

  await page.bringToFront();
  await toggle(page).click();
  await enter(page, '1357');
  await enter(page, '1357');
  await expect(toggle(page)).toBeChecked();
  await page.close();
  await expect(lockScreen(second)).toBeVisible();
  await enter(second, '1357');
  await expect(readingRows(second)).toContainText(['143']);
});
