import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';

import type { Page } from '@playwright/test';

import { WEB_ROOT } from '@/scripts/web-build';
import { buildServer } from '@/server/app';

import { backToTab, button, expect, openMore, openWith, radio, test as base, textbox } from './app';
import { aReading, PROFILE } from '../../__tests__/support/records';

export const PASSWORD = 'correct horse';
export const anEmail = () => `${randomUUID().slice(0, 8)}@example.org`;

/** What the server does to requests to /sync, in place of or before answering them. */
interface Faults {
  delayMs?: number;
  status?: 401 | 500;
}
const faults: Faults = {};

export const test = base.extend<{ faults: Faults; secondDevice: Page }>({
  origin: [
    async ({}, use) => {
      const server = await buildServer({ webRoot: WEB_ROOT });
      server.addHook('preHandler', async (request, reply) => {
        if (request.url !== '/sync') return;
        if (faults.delayMs) await setTimeout(faults.delayMs);
        if (faults.status) return reply.status(faults.status).send();
      });
      await use(await server.listen({ port: 0, host: '127.0.0.1' }));
      await server.close();
    },
    { scope: 'worker' },
  ],
  faults: async ({}, use) => {
    await use(faults);
    faults.delayMs = faults.status = undefined;
  },
  secondDevice: async ({ browser, baseURL }, use) => {
    const context = await browser.newContext({ baseURL });
    await use(await context.newPage());
    await context.close();
  },
});

/** Fills in and sends the sign-in form that is showing. */
export async function submitSignIn(page: Page, email: string, { isNew = false, password = PASSWORD } = {}) {
  await radio(page, isNew ? 'New account' : 'I have an account').click();
  await textbox(page, 'E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, isNew ? 'Create account' : 'Sign in').click();
}

/** From the Sync screen, and back on it. */
export async function createAccount(page: Page) {
  const email = anEmail();
  await button(page, 'Sign in').click();
  await submitSignIn(page, email, { isNew: true });
  await button(page, 'Add to this account').click();
  await expect(page.getByText('Up to date')).toBeVisible({ timeout: 60_000 });
  return email;
}

export async function signInFromOnboarding(page: Page, email: string) {
  await page.goto('/');
  await button(page, /sign in/i).click();
  await submitSignIn(page, email);
}

/** From the Sync screen. */
export async function signOut(page: Page) {
  await button(page, 'Sign out').click();
  await button(page, 'Sign out and keep it here').click();
}

/** Waits until this device has sent and fetched everything, and leaves it on Logs. */
export async function syncAndShowLogs(page: Page) {
  await page.goto('/settings/sync');
  await expect(page.getByText('Up to date')).toBeVisible();
  await page.goto('/');
}

/** Opens a logbook of one reading, and leaves it on the Sync screen with a new account. */
export async function signedIn(page: Page) {
  const readings = [aReading('2026-03-01 08:00', { glucoseMgdl: 101 })];
  await openWith(page, { profiles: [PROFILE], readings }, '/settings/sync');
  return createAccount(page);
}

export async function download(page: Page, name: string) {
  const started = page.waitForEvent('download');
  await button(page, name).click();
  return readFileSync(await (await started).path());
}

export const backUp = async (page: Page) => {
  await openMore(page, 'Settings', /^Backup/);
  return download(page, 'Back up to a file');
};

export async function pair(page: Page, other: Page, readings = []) {
  await openWith(page, { profiles: [PROFILE], readings }, '/settings/sync');
  await signInFromOnboarding(other, await createAccount(page));
  await backToTab(page, 'Logs');
}

export async function restoreOnNewDevice(page: Page, buffer: Buffer) {
  await page.goto('/');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Restore from a file').click();
  await (await chooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
  await page.getByRole('dialog').getByRole('button').first().click();
}
