import type { BrowserContext, Page } from '@playwright/test';

import { aPill, aReminder, PROFILE } from '@/__tests__/support/records';
import { MINUTE_MS } from '@/src/domain/time/wall-clock';

import { button, expect, openMore, openWith } from './support/app';
import { dueSince, START } from './support/notifications';
import { test, waitForWorker } from './support/offline';

const NOTE = 'In a browser, reminders ring only while this page is open.';
const PILL = dueSince(START, [aPill({ times: ['08:30'] })]);

const shown = (context: BrowserContext) =>
  context
    .serviceWorkers()[0]
    .evaluate(async () =>
      (await self.registration.getNotifications()).map(({ actions }) => actions.map(({ title }) => title)),
    );

/** Lets 08:30 come in a browser that, like those on Android, shows notifications only through a service worker. */
async function ring(page: Page, records, buttons: string[]) {
  const context = page.context();
  await context.grantPermissions(['notifications']);
  await context.addInitScript(() => {
    window.Notification = new Proxy(Notification, {
      construct() {
        throw new TypeError('Illegal constructor');
      },
    });
  });
  await context.clock.install({ time: START });
  await openWith(page, { profiles: [PROFILE], ...records });
  await waitForWorker(page);
  await expect(button(page, 'Add reading')).toBeVisible();
  await context.clock.fastForward(30 * MINUTE_MS);
  await expect.poll(() => shown(context)).toEqual([buttons]);
}

/** Only a real press may focus or open a window, so those calls are noted instead. */
const press = (context: BrowserContext, action: string) =>
  context.serviceWorkers()[0].evaluate(async (button) => {
    let call;
    WindowClient.prototype.focus = async () => (call = 'focus');
    self.clients.openWindow = async (path) => (call = `open ${path}`);
    const [notification] = await self.registration.getNotifications();
    await new Promise((waitUntil) =>
      self.dispatchEvent(
        Object.assign(new NotificationEvent('notificationclick', { notification, action: button }), { waitUntil }),
      ),
    );
    return call;
  }, action);

test('a medicine rings through the service worker, and Taken there is stored', async ({ page, context }) => {
  await ring(page, PILL, ['✓ Taken', '✕ Skip']);
  expect(await press(context, 'taken')).toBe('focus');
  await expect(button(page, /1 of 1 taken/)).toBeVisible();
  await expect.poll(() => shown(context)).toEqual([]);
});

test('Skip after the page was closed opens the app, and is stored once', async ({ page, context }) => {
  await ring(page, PILL, ['✓ Taken', '✕ Skip']);
  await page.goto('about:blank');
  expect(await press(context, 'skip')).toBe('open /');
  await page.goto('/');
  await expect(page.getByText(/Metformin.* skipped/)).toBeVisible();
  await expect
    .poll(() => page.evaluate(async () => (await (await caches.open('notification-presses')).keys()).length))
    .toBe(0);
});

test('a dose that is answered in the page takes its notification away', async ({ page, context }) => {
  await ring(page, PILL, ['✓ Taken', '✕ Skip']);
  await button(page, /^Taken/).click();
  await expect.poll(() => shown(context)).toEqual([]);
});

test('another reminder can be snoozed, and rings again', async ({ page, context }) => {
  await ring(page, { reminders: [aReminder({ time: '08:30' })] }, ['Snooze 10 min']);
  await press(context, 'snooze');
  await expect(page.getByText('Snoozed for 10 minutes')).toBeVisible();
  await expect.poll(() => shown(context)).toEqual([]);
  await context.clock.fastForward(10 * MINUTE_MS);
  await expect.poll(() => shown(context)).toEqual([['Snooze 10 min']]);
});

test('wherever a time is set, the page says that it must stay open', async ({ page, context }) => {
  await context.grantPermissions(['notifications']);
  await openWith(page, { profiles: [PROFILE], reminders: [aReminder()] });
  await openMore(page, 'Reminders');
  await expect(page.getByText(NOTE)).toBeVisible();
  await expect(page.getByText(/Scheduled through/)).toHaveCount(0);
  await page.goto('/reminders/edit');
  await expect(page.getByText(NOTE)).toBeVisible();
  await page.goto('/pills/edit');
  await button(page, /^Add (a )?time/).click();
  await expect(page.getByText(NOTE)).toBeVisible();
});
