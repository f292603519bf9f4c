import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

import { aReading, PROFILE } from '@/__tests__/support/records';
import { SCREEN_PATHS } from '@/__tests__/support/screens';
import { signUp } from '@/__tests__/support/server';
import { aPdf } from '@/__tests__/support/server-calls';

import { signedIn } from './support/account';
import { addReading, button, expect, onboard, openTab, openWith, readingRows, textbox } from './support/app';
import { returnTo, runningBuild, test, waitForNewBuild, waitForWorker } from './support/offline';

const UPDATE = /^A new version is ready/;

test('acceptance 31: after one visit the app works with the server stopped, and a new build loses nothing typed', async ({
  page: firstVisit,
  context,
  site,
}) => {
  await onboard(firstVisit);
  await waitForWorker(firstVisit);
  await (await context.newCDPSession(firstVisit)).send('Network.clearBrowserCache');
  await firstVisit.close();
  await site.stop();

  const page = await context.newPage();
  await page.goto('/');
  await addReading(page, '126', 'Before breakfast');
  await expect(readingRows(page)).toHaveText([/126/]);
  await openTab(page, 'Charts');
  await expect(page.getByRole('heading', { name: 'Statistics (mg/dL)' })).toBeVisible();
  await openTab(page, 'Logs');

  await button(page, 'Add reading').click();
  await textbox(page, /^Glucose/).fill('143');
  await site.deploy(2);
  await site.start();
  await returnTo(page);
  await waitForNewBuild(page);
  await expect(page.getByText(UPDATE)).toHaveCount(0);
  await expect(textbox(page, /^Glucose/)).toHaveValue('143');
  await button(page, 'Save').click();
  await expect(button(page, UPDATE)).toBeVisible();
  expect(await runningBuild(page)).toBe(1);

  await site.stop();
  await button(page, UPDATE).click();
  await expect.poll(() => runningBuild(page)).toBe(2);
  await expect(readingRows(page)).toHaveText([/143/, /126/]);
  await expect(button(page, UPDATE)).toHaveCount(0);
  await openTab(page, 'Charts');
  await expect(page.getByRole('heading', { name: 'Statistics (mg/dL)' })).toBeVisible();
});

test('every link, an import and a report work with the server stopped', async ({ page, context, site }) => {
  await page.clock.setFixedTime('2026-03-14T12:00Z');
  await openWith(page, { profiles: [PROFILE], readings: [aReading('2026-03-10 08:00')] });
  await waitForWorker(page);
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await site.stop();
  for (const path of [...SCREEN_PATHS, '/onboarding']) expect((await page.goto(path))?.ok(), path).toBe(true);

  await page.goto('/settings/import');
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Choose/).click();
  const buffer = Buffer.from('date,time,period,glucose,unit\n2026-03-12,08:00,bedtime,171,mg/dL\n');
  await (await chooser).setFiles({ name: 'meter.csv', mimeType: 'text/csv', buffer });
  await button(page, /^Import/).click();
  await expect(page.getByText(/^1 imported/)).toBeVisible();

  await page.goto('/reports');
  await button(page, 'Preview').click();
  const report = page.frameLocator('iframe');
  await expect(report.getByText('171').first()).toBeVisible({ timeout: 60_000 });
  await expect(report.locator('img').filter({ visible: true }).first()).toBeVisible();
});

test('API replies and report links are neither kept nor answered by the app', async ({ page, site }) => {
  await onboard(page);
  await waitForWorker(page);
  const { url: link } = await (await signUp(site.origin)).api.storeReport(aPdf('report'));
  const addresses = [link, '/drugs?prefix=met', '/sync'];
  const statuses = () =>
    page.evaluate(
      (all) =>
        Promise.all(
          all.map((each) =>
            fetch(each).then(
              ({ status }) => status,
              () => 'failed',
            ),
          ),
        ),
      addresses,
    );
  expect(await statuses()).toEqual([200, 200, 404]);
  expect(await (await page.goto('/sync'))?.json()).toMatchObject({ error: 'notFound' });

  await page.goto('/');
  await site.stop();
  expect(await statuses()).toEqual(['failed', 'failed', 'failed']);
  for (const address of addresses) {
    const tab = await page.context().newPage();
    await expect(tab.goto(address)).rejects.toThrow(/ERR_CONNECTION_REFUSED/);
  }
});

test('Chromium accepts the manifest, whose icons and two quick actions work', async ({ page, context }) => {
  await onboard(page);
  const { errors, data } = await (await context.newCDPSession(page)).send('Page.getAppManifest');
  const { icons, shortcuts, display } = JSON.parse(data);
  expect([errors, display]).toEqual([[], 'standalone']);
  for (const { src, sizes } of icons) {
    const size = await page.evaluate(async (file) => {
      const { width, height } = await createImageBitmap(await (await fetch(file)).blob());
      return `${width}x${height}`;
    }, src);
    expect(size).toBe(sizes);
  }
  expect(shortcuts.map(({ name }) => name)).toEqual(['Add reading', 'Charts']);
  await page.goto(shortcuts[0].url);
  await expect(textbox(page, /^Glucose/)).toBeVisible();
  await page.goto(shortcuts[1].url);
  await expect(page.getByText('Bedtime: Not enough data')).toBeVisible();
});

test('the update is fetched and offered as soon as sync says that the app is too old', async ({ page, site }) => {
  await signedIn(page);
  await waitForWorker(page);
  await site.deploy(2);
  site.refusesOldApps = true;
  await button(page, 'Sync now').click();
  await expect(page.getByText(/^Sync needs the new version/).last()).toBeVisible({ timeout: 60_000 });
  site.refusesOldApps = false;
  await button(page, 'Update now').click();
  await expect.poll(() => runningBuild(page)).toBe(2);
  await expect(page.getByText('Up to date')).toBeVisible();
});

test('a second tab does not go on with the old build', async ({ page, context, site }) => {
  await onboard(page);
  await waitForWorker(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText(/another tab/).first()).toBeVisible();
  await site.deploy(2);
  await page.bringToFront();
  await returnTo(page);
  await button(page, UPDATE).click({ timeout: 60_000 });
  await expect.poll(() => Promise.all([page, second].map(runningBuild))).toEqual([2, 2]);
});

test('the development server gets its address back from a build that used it', async ({ page, site }) => {
  await onboard(page);
  await waitForWorker(page);
  await site.deploy(2);
  copyFileSync('public/service-worker.js', join(site.root, 'service-worker.js'));
  await returnTo(page);
  await expect.poll(() => runningBuild(page)).toBe(2);
});

test('a page that was reloaded past the service worker is served by it again', async ({ page, context }) => {
  await onboard(page);
  await waitForWorker(page);
  const loaded = page.waitForEvent('load');
  await (await context.newCDPSession(page)).send('Page.reload', { ignoreCache: true });
  await loaded;
  await waitForWorker(page);
});
