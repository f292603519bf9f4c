import { createAccount, test } from './support/account';
import { button, expect, expectAccessible, openWith, radio, textbox } from './support/app';
import { aReading, PROFILE } from '../__tests__/support/records';

test('the pill form suggests names, also from its cache when the server is away', async ({ page }) => {
  await openWith(page, { profiles: [PROFILE] }, '/pills/edit');
  await textbox(page, 'Name').fill('glar');
  await expect(button(page, 'Insulin glargine')).toBeVisible({ timeout: 60_000 });
  await expectAccessible(page);
  await button(page, 'Insulin glargine').click();
  await expect(textbox(page, 'Name')).toHaveValue('Insulin glargine');

  // The cache is written at most once a second.
  await page.waitForTimeout(2000);
  await page.route('**/drugs?*', (route) => route.abort());
  await page.reload();
  await textbox(page, 'Name').fill('gla');
  await expect(button(page, 'Insulin glargine')).toBeVisible();
});

test('Reports gives a link when signed in', async ({ page, request }) => {
  const yesterday = new Date(Date.now() - 86_400_000).toISOString().slice(0, 10);
  const readings = [aReading(`${yesterday} 08:00`, { note: 'Long walk' })];
  await openWith(page, { profiles: [PROFILE], readings }, '/settings/sync');
  await createAccount(page);
  await page.goto('/reports');
  await radio(page, 'CSV').click();
  await button(page, 'Get a link').click();
  const reply = await request.get(await page.getByText(/\/media\//).innerText());
  expect(reply.headers()['content-disposition']).toMatch(/^attachment;.*\.csv$/);
  expect(await reply.text()).toContain('Long walk');
  await expectAccessible(page);
});
