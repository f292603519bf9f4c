import type { Page } from '@playwright/test';

import { aReading, PROFILE } from '@/__tests__/support/records';

import { button, expect, openMore, openWith, readingRows, test, textbox } from './support/app';

const RECORDS = { profiles: [PROFILE], readings: [aReading('2026-03-14 08:05')] };

const pressBack = (page: Page) =>
  page.evaluate(async () => {
    history.back();
    await new Promise((resolve) => setTimeout(resolve, 150));
  });

test('the browser’s Back asks about a draft, also when pressed twice, and works again after the save', async ({
  page,
}) => {
  await openWith(page, RECORDS);
  await button(page, /^Find/).click();
  await expect(page).toHaveURL('/find');
  await readingRows(page).click();
  await textbox(page, /^Note/).fill('After a walk');
  await pressBack(page);
  await pressBack(page);
  await button(page, 'Keep editing').click();
  await expect(page).toHaveURL(/\/reading/);
  await button(page, 'Save').click();
  await expect(page).toHaveURL('/find');
  await expect(readingRows(page)).toContainText('After a walk');
  await pressBack(page);
  await expect(button(page, 'Add reading')).toBeVisible();
});

test('Discard after the browser’s Back goes back one page', async ({ page }) => {
  await openWith(page, RECORDS);
  await openMore(page, 'Profiles', 'Edit Sample');
  await textbox(page, 'Name').fill('Renamed');
  await pressBack(page);
  await button(page, 'Discard').click();
  await expect(button(page, 'Edit Sample')).toBeVisible();
  await expect(page).toHaveURL('/profiles');
  await pressBack(page);
  await expect(button(page, 'Profiles')).toBeVisible();
});

test('a reload asks only while there is a draft', async ({ page }) => {
  const questions = [];
  page.on('dialog', (dialog) => dialog.dismiss().then(() => questions.push(dialog.type())));
  await openWith(page, { profiles: [PROFILE] });
  await button(page, 'Add reading').click();
  await textbox(page, /^Glucose/).fill('123');
  await page.evaluate(() => location.reload());
  await expect.poll(() => questions).toEqual(['beforeunload']);
  await button(page, 'Save').click();
  await expect(page).toHaveURL('/');
  await page.reload();
  await expect(readingRows(page)).toHaveText([/^123/]);
  expect(questions).toHaveLength(1);
});
