import { aReading, PROFILE } from '@/__tests__/support/records';
import { storedValuesOf } from '@/scripts/browser-database';
import { madeUpReadings } from '@/scripts/made-up-readings';

import {
  addReading,
  backToTab,
  button,
  expect,
  expectAccessible,
  fillDatabase,
  onboard,
  openMore,
  openWith,
  radio,
  readingRows,
  test,
  textbox,
} from './support/app';

const READING = aReading('2026-03-14 08:05', { glucoseMgdl: 112 });
const WITH_READING = { profiles: [PROFILE], readings: [READING] };

async function swipeLeft(page, distance: number) {
  await readingRows(page).hover();
  const { y } = await readingRows(page).boundingBox();
  await page.mouse.move(260, y + 30);
  await page.mouse.down();
  await page.mouse.move(260 - distance, y + 30, { steps: 12 });
  await page.mouse.up();
}

test('the usual reading is Add, digits, Save, and a double tap saves once', async ({ page }) => {
  await page.clock.setFixedTime('2026-03-14T14:00Z');
  await openWith(page, { profiles: [PROFILE] });
  await button(page, 'Add reading').click();
  await expect(textbox(page, /^Glucose/)).toBeFocused();
  await expect(radio(page, 'After lunch')).toBeChecked();
  await page.keyboard.type('181');
  await expect(page.getByRole('dialog').getByText('High')).toBeVisible();
  await button(page, 'Save').evaluate((save: HTMLElement) => [save.click(), save.click()]);
  await expect(readingRows(page)).toHaveCount(1);
  await expect(page).toHaveURL('/');
  await page.reload();
  await expect(readingRows(page)).toHaveText([/181 mg\/dL.*High.*After lunch · 2:00.PM/]);
});

test('a value in the other unit gets a hint, and a future date is refused', async ({ page }) => {
  await openWith(page, { profiles: [PROFILE] }, '/reading');
  await textbox(page, /^Glucose/).fill('5.6');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('20 to 600 mg/dL. This looks like mmol/L');
  await expectAccessible(page);
  await textbox(page, /^Glucose/).fill('100');
  await page.getByLabel('Date').fill('2099-01-01');
  await expect(page.getByRole('alert')).toHaveText('This date is in the future.');
  await expect(page.getByLabel('Date')).toHaveAttribute('aria-invalid', 'true');
  await expect(page.getByLabel('Time', { exact: true })).toHaveAttribute('aria-invalid', 'false');
});

test('a stray tap outside the sheet asks before the draft is lost', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await openWith(page, { profiles: [PROFILE] });
  await button(page, 'Add reading').click();
  await textbox(page, /^Glucose/).fill('123');
  await page.mouse.click(20, 300);
  await expect(button(page, 'Keep editing')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Keep editing').click();
  await expect(textbox(page, /^Glucose/)).toHaveValue('123');
  await page.keyboard.press('Escape');
  await button(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('No readings yet')).toBeVisible();
});

test('a row is shared and deleted from its menu or by a swipe, and Undo brings it back', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.clock.setFixedTime('2026-12-31T23:00Z');
  await openWith(page, WITH_READING);
  await button(page, /^Share or delete/).click();
  await expectAccessible(page);
  await button(page, 'Share').click();
  await expect(page.getByText(/^Copied/)).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'Glucose 112 mg/dL, before breakfast, 08:05 14 Mar',
  );

  await button(page, /^Share or delete/).click();
  await button(page, 'Delete').click();
  await expect(readingRows(page)).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'Undo').click();

  await swipeLeft(page, 180);
  await expectAccessible(page);
  await button(page, 'Delete').click();
  await expect(page.getByText('No readings yet')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a short swipe springs back, a tap closes a swiped row, and neither opens the editor', async ({ page }) => {
  await openWith(page, WITH_READING);
  const { x, y } = await readingRows(page).boundingBox();
  const expectBack = async () => {
    await expect(button(page, 'Delete')).toHaveCount(0);
    expect((await readingRows(page).boundingBox()).x).toBe(x);
    await expect(page).toHaveURL('/');
  };
  await swipeLeft(page, 20);
  await expectBack();

  await swipeLeft(page, 180);
  await button(page, 'Delete').hover();
  await page.mouse.click(100, y + 30);
  await expectBack();

  await readingRows(page).click();
  await expect(textbox(page, /^Glucose/)).toHaveValue('112');
});

test.describe('with a finger', () => {
  test.use({ hasTouch: true });
  test('a sideways swipe uncovers the actions, and an upward one scrolls', async ({ page, context }) => {
    await openWith(page, { profiles: [PROFILE], readings: madeUpReadings({ profileId: PROFILE.id, count: 30 }) });
    const session = await context.newCDPSession(page);
    async function drag(x: number, right: number, down: number) {
      const y = (await readingRows(page).first().boundingBox()).y + 30;
      for (let step = 0; step <= 10; step += 1) {
        const touchPoints = [{ x: x + (right * step) / 10, y: y + (down * step) / 10 }];
        await session.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints });
      }
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      return y;
    }
    await drag(260, -180, 0);
    await expect(button(page, 'Delete')).toBeInViewport({ ratio: 1 });
    const y = await drag(100, 0, -100);
    await expect(button(page, 'Delete')).toHaveCount(0);
    await expect.poll(async () => (await readingRows(page).first().boundingBox()).y).toBeLessThan(y - 60);
    await expect(page).toHaveURL('/');
  });
});

test('scrolling reaches the oldest reading, with rows in reading order for the keyboard', async ({ page }) => {
  const readings = madeUpReadings({ profileId: PROFILE.id, count: 300 });
  readings[0].note = 'The oldest';
  await openWith(page, { profiles: [PROFILE], readings });
  await readingRows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('The oldest')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50], timeout: 60_000 });
  const tops = await readingRows(page).evaluateAll((rows) => rows.map((row) => row.getBoundingClientRect().top));
  expect(tops).toEqual([...tops].sort((a, b) => a - b));
  expect(tops.length).toBeLessThan(100);
});

test('after a new reading has moved the rows, the list still holds only those near the screen', async ({ page }) => {
  await openWith(page, {
    profiles: [PROFILE],
    readings: madeUpReadings({ profileId: PROFILE.id, count: 600, perDay: 288 }),
  });
  await addReading(page, '401');
  await expect(readingRows(page).first()).toHaveText(/^401/);
  // Each height puts the edge of the list's window somewhere else.
  for (let height = 500; height <= 1000; height += 20) {
    await page.setViewportSize({ width: 360, height });
    await page.waitForTimeout(400);
    expect(await readingRows(page).count()).toBeLessThan(55);
  }
});

test('a list fills the screen after each jump, in a browser that reports no idle time', async ({ page }) => {
  await page.addInitScript(() => (window.requestIdleCallback = () => 1));
  await openWith(page, { profiles: [PROFILE], readings: madeUpReadings({ profileId: PROFILE.id, count: 600 }) });
  await readingRows(page).first().hover();
  const rowAtMiddle = () =>
    page.evaluate(() => document.elementFromPoint(180, 400).closest<HTMLElement>('[data-key]')?.dataset.key);
  for (const distance of [...Array(12).fill(2500), ...Array(6).fill(-2500)]) {
    const before = await rowAtMiddle();
    await page.mouse.wheel(0, distance);
    await expect.poll(async () => (await rowAtMiddle()) ?? before).not.toBe(before);
  }
});

test('one press of End or Home reaches the oldest or the newest reading', async ({ page }) => {
  const readings = madeUpReadings({ profileId: PROFILE.id, count: 700 });
  readings[0].note = 'The oldest';
  readings.at(-1).note = 'The newest';
  await openWith(page, { profiles: [PROFILE], readings });
  await readingRows(page).nth(5).focus();
  for (const [key, note] of [
    ['End', 'The oldest'],
    ['Home', 'The newest'],
    ['End', 'The oldest'],
  ]) {
    await page.keyboard.press(key);
    await expect(page.getByText(note)).toBeInViewport();
  }
});

test('the Tab key stays off the screens that are behind', async ({ page }) => {
  await openWith(page, WITH_READING);
  await readingRows(page).evaluate((row) => row.addEventListener('focus', () => (window.reachedRow = true)));
  const tabReachesRow = async () => {
    await page.evaluate(() => (window.reachedRow = false));
    for (let press = 0; press < 30; press += 1) await page.keyboard.press('Tab');
    return page.evaluate(() => window.reachedRow);
  };
  expect(await tabReachesRow()).toBe(true);
  await button(page, 'Add reading').click();
  await expect(textbox(page, /^Glucose/)).toBeFocused();
  expect(await tabReachesRow()).toBe(false);
  await button(page, 'Close').click();
  await expect(button(page, 'Add reading')).toBeFocused();
  await page.getByRole('tab', { name: 'More' }).click();
  expect(await tabReachesRow()).toBe(false);
});

test('a full disk shows an error, keeps the input, and the next Save works', async ({ page }) => {
  await openWith(page, { profiles: [PROFILE] }, '/reading');
  await textbox(page, /^Glucose/).fill('140');
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.freeSpace = () => (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('full', 'QuotaExceededError');
    };
  });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('out of space');
  await page.evaluate(() => void window.freeSpace());
  await button(page, 'Save').click();
  await expect(readingRows(page)).toHaveText([/^140/]);
});

test('a slow launch is not taken for a second tab', async ({ page }) => {
  await page.addInitScript(() => {
    window.titles = new Set();
    new MutationObserver(() => {
      for (const heading of document.querySelectorAll('h1, h2')) window.titles.add(heading.textContent);
    }).observe(document, { childList: true, subtree: true });
    const request = navigator.locks.request.bind(navigator.locks);
    // The lock is free, but on a busy processor the answer comes after the timers that are due.
    navigator.locks.request = (name, work) =>
      request(name, () => new Promise((resolve) => setTimeout(resolve, 1500)).then(work));
  });
  await page.goto('/');
  await expect(textbox(page, 'Name')).toBeVisible();
  const titles = await page.evaluate(() => [...window.titles]);
  expect(titles).toContain('Welcome');
  expect(titles).not.toContain('Open in another tab');
});

test('a second tab waits for the first, then sees all its writes', async ({ page, context }) => {
  await onboard(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Open in another tab')).toBeVisible();
  await expectAccessible(second);
  await page.bringToFront();
  await addReading(page, '99');
  await page.close();
  await expect(readingRows(second)).toHaveText([/^99/]);
});

for (const [version, message] of [
  ['99', /newer version/],
  ['x', /damaged/],
] as const) {
  test(`a store of version ${version} is explained`, async ({ page }) => {
    const values = await storedValuesOf(WITH_READING);
    await fillDatabase(
      page,
      values.map(([key, held]) => [key, key === 'format' ? version : held]),
    );
    await page.goto('/');
    await expect(page.getByText(message)).toBeVisible();
    await expectAccessible(page);
  });
}

test('a new target changes the bands, and deleting the last profile leads to onboarding', async ({ page }) => {
  await openWith(page, WITH_READING);
  await openMore(page, 'Settings', /^Target range/);
  await textbox(page, /^Upper/).fill('60');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('above the lower');
  await textbox(page, /^Upper/).fill('111');
  await button(page, 'Save').click();
  await expect(button(page, 'Target range, 70–111 mg/dL')).toBeVisible();
  await backToTab(page, 'Logs');
  await expect(readingRows(page)).toContainText(['High']);

  await openMore(page, 'Profiles', 'Edit Sample', 'Delete profile', 'Delete');
  await expect(page.getByText('Welcome')).toBeVisible();
  await textbox(page, 'Name').fill('Again');
  await button(page, 'Start logging').click();
  await expect(page.getByText('No readings yet')).toBeVisible();
});

test.describe('in Sweden', () => {
  test.use({ locale: 'sv-SE', timezoneId: 'Europe/Stockholm' });

  test('the unit, decimal mark and clock follow the region, and a reading keeps the time it was taken at', async ({
    page,
  }) => {
    await page.goto('/');
    await expect(radio(page, 'mmol/L')).toBeChecked();
    await openWith(page, {
      profiles: [{ ...PROFILE, glucoseUnit: 'mmol' }],
      readings: [aReading('2026-03-14 22:05', { utcOffsetMinutes: -240 })],
    });
    await addReading(page, '6.1');
    await page.reload();
    await expect(readingRows(page)).toHaveText([/^6,1 mmol\/L/, /^5,6 mmol\/L.*22:05/]);
  });
});
