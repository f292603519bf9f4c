import { createRequire } from 'node:module';
import { join } from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';

import { fillDatabaseScript, storedValuesOf } from '@/scripts/browser-database';
import { WEB_ROOT } from '@/scripts/web-build';
import { buildServer } from '@/server/app';
import type { Edits } from '@/src/db/transaction';
import { LANGUAGE_TAGS } from '@/src/i18n/languages';

export { expect };

// Playwright compiles only what is required, and the server imports a catalogue when it needs one.
for (const language of LANGUAGE_TAGS) createRequire(__filename)(`../../src/i18n/${language}`);

export const test = base.extend<
  { uncaughtErrors: string[]; isStorageKept: boolean; storageAnswer: void },
  { origin: string }
>({
  origin: [
    async ({}, use) => {
      const server = await buildServer({ webRoot: WEB_ROOT });
      await use(await server.listen({ port: 0, host: '127.0.0.1' }));
      await server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ origin }, use) => use(origin),
  /** Chromium would refuse, and every test's Logs would offer a backup. */
  isStorageKept: [true, { option: true }],
  storageAnswer: [
    async ({ browser, isStorageKept }, use) => {
      const answer = (context: BrowserContext) =>
        context.addInitScript(() => navigator.storage && (navigator.storage.persisted = async () => true));
      if (isStorageKept) browser.on('context', answer);
      await use();
      browser.off('context', answer);
    },
    { auto: true },
  ],
  /** Fails the test on an uncaught error or rejection in any page of any context. */
  uncaughtErrors: [
    async ({ browser }, use) => {
      const errors: string[] = [];
      const watch = (context: BrowserContext) =>
        context.on('weberror', (report) => errors.push(String(report.error())));
      browser.on('context', watch);
      await use(errors);
      browser.off('context', watch);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export async function fillDatabase(page: Page, values: [string, string][]) {
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }), { times: 1 });
  await page.goto('/blank');
  await page.evaluate(fillDatabaseScript(values));
}

/** Opens the app at `path` with these records already stored. */
export async function openWith(page: Page, records: Edits, path = '/') {
  await fillDatabase(page, await storedValuesOf(records));
  await page.goto(path);
}

const shown = (page: Page, role: Parameters<Page['getByRole']>[0], name: string | RegExp) =>
  page.getByRole(role, { name, exact: true });

export const button = (page: Page, name: string | RegExp) => shown(page, 'button', name);
export const radio = (page: Page, name: string | RegExp) => shown(page, 'radio', name);
export const textbox = (page: Page, name: string | RegExp) => shown(page, 'textbox', name);
export const openTab = (page: Page, name: string) => shown(page, 'tab', name).click();
export const readingRows = (page: Page) => page.getByTestId('reading').filter({ visible: true });

export async function onboard(page: Page, name = 'Sample', unit = 'mg/dL') {
  await page.goto('/');
  await textbox(page, 'Name').fill(name);
  await radio(page, unit).click();
  await button(page, 'Start logging').click();
  await expect(page.getByText('No readings yet')).toBeVisible();
}

export async function addReading(page: Page, value: string, period?: string) {
  await button(page, 'Add reading').click();
  await textbox(page, /^Glucose/).fill(value);
  if (period) await radio(page, period).click();
  await saveReading(page);
}

export async function saveReading(page: Page) {
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  // The browser's history steps back a moment later, which would call off a reload.
  await expect(page).not.toHaveURL(/\/reading/);
}

/** The app's own files still load, as they do from the service worker that these tests block. */
export async function goOffline(page: Page) {
  await page.route('**/_expo/static/**', (route) =>
    route.fulfill({ path: join(WEB_ROOT, new URL(route.request().url()).pathname) }),
  );
  await page.context().setOffline(true);
}

/** Goes from a tab through More: `openMore(page, 'Settings', 'Import CSV')`. */
export async function openMore(page: Page, ...rows: (string | RegExp)[]) {
  await openTab(page, 'More');
  for (const row of rows) await button(page, row).click();
}

export async function backToTab(page: Page, tab: string) {
  while (await button(page, 'Back').count()) await button(page, 'Back').click();
  await openTab(page, tab);
}

/** Runs axe on what is showing, in the light and the dark scheme. */
export async function expectAccessible(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations.map(({ id, nodes }) => `${colorScheme} ${id}: ${nodes[0].html.slice(0, 300)}`)).toEqual([]);
  }
}
