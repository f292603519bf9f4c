import { aReading, PROFILE } from '@/__tests__/support/records';
import { DAY_MS } from '@/src/domain/time/wall-clock';

import { anEmail, submitSignIn, test } from './support/account';
import { addReading, button, expect, expectAccessible, onboard, openWith, readingRows } from './support/app';

const LOGBOOK = { profiles: [PROFILE], readings: [aReading('2026-03-01 08:00', { glucoseMgdl: 101 })] };
const OFFER = /^This browser may erase your readings/;

/** Opens Logs afresh, and waits for the browser's answer. */
async function expectOfferAfter(page, days: number, count: number) {
  await page.clock.setFixedTime(Date.now() + days * DAY_MS);
  await page.goto('/');
  await expect(readingRows(page)).toHaveCount(1);
  await page.evaluate(() => navigator.storage.persist().then(() => new Promise(requestAnimationFrame)));
  await expect(button(page, OFFER)).toHaveCount(count);
}

async function saveBackup(page) {
  const download = page.waitForEvent('download');
  await button(page, 'Save a backup').click();
  return (await download).path();
}

test('a browser that keeps its storage makes no offer', async ({ page }) => {
  await openWith(page, LOGBOOK);
  await expectOfferAfter(page, 0, 0);
});

test.describe('in a browser that may erase the logbook', () => {
  test.use({ isStorageKept: false });

  test('the offer comes with the first reading, and a backup quiets it for two weeks', async ({ page }) => {
    await onboard(page);
    await expect(button(page, OFFER)).toHaveCount(0);
    await addReading(page, '101');
    await button(page, OFFER).click();
    await expectAccessible(page);
    await saveBackup(page);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expectOfferAfter(page, 13, 0);
    await expectOfferAfter(page, 15, 1);
  });

  test('declining quiets it for a month', async ({ page }) => {
    await openWith(page, LOGBOOK);
    await button(page, OFFER).click();
    await button(page, 'Not this month').click();
    await expect(button(page, OFFER)).toHaveCount(0);
    await expectOfferAfter(page, 29, 0);
    await expectOfferAfter(page, 31, 1);
  });

  test('signing in quiets it, until sync has failed for a week', async ({ page, faults }) => {
    await openWith(page, LOGBOOK);
    await button(page, OFFER).click();
    await button(page, 'Sign in to sync').click();
    await submitSignIn(page, anEmail(), { isNew: true });
    await button(page, 'Add to this account').click();
    await expect(readingRows(page)).toHaveCount(1);
    await page.goto('/settings/sync');
    await expect(page.getByText('Up to date')).toBeVisible();
    faults.status = 500;
    await expectOfferAfter(page, 6, 0);
    await expect(button(page, /sync/i)).toBeVisible();
    await expect(button(page, OFFER)).toHaveCount(0);
    await expectOfferAfter(page, 8, 1);
  });

  test('installing ends it once the browser keeps the storage', async ({ page }) => {
    await openWith(page, LOGBOOK);
    await button(page, OFFER).click();
    await expect(button(page, 'Install the app')).toHaveCount(0);
    await page.evaluate(() => {
      async function prompt() {
        navigator.storage.persist = async () => true;
        dispatchEvent(new Event('appinstalled'));
      }
      dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
    });
    await button(page, 'Install the app').click();
    await expect(page.getByText(OFFER)).toHaveCount(0);
  });

  test('on an iPhone, the person is led through bringing the logbook to the installed app', async ({
    page,
    secondDevice: installed,
  }) => {
    await page.addInitScript(() => (navigator.standalone = false));
    await openWith(page, LOGBOOK);
    await button(page, OFFER).click();
    await button(page, 'Install the app').click();
    const backup = await saveBackup(page);
    await expect(page.getByText(/choose Add to Home Screen/)).toBeVisible();
    await expectAccessible(page);

    await installed.addInitScript(() => (navigator.standalone = true));
    await installed.goto('/');
    await expect(installed.getByText(/^Kept a logbook in your browser/)).toBeVisible();
    const chooser = installed.waitForEvent('filechooser');
    await button(installed, 'Restore from a file').click();
    await (await chooser).setFiles(backup);
    await installed
      .getByRole('dialog')
      .getByRole('button', { name: /restore/i })
      .click();
    await expect(readingRows(installed)).toHaveText([/101/]);
  });
});
