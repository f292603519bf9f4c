// The editor is drawn ahead and shown by state. None of that may show in what it does.
import type { Page } from '@playwright/test';

import { aPill, aReading, PROFILE } from '@/__tests__/support/records';

import {
  addReading,
  backToTab,
  button,
  expect,
  openMore,
  openWith,
  radio,
  readingRows,
  test,
  textbox,
} from './support/app';

const glucose = (page: Page) => textbox(page, /^Glucose/);
const sheet = (page: Page) => page.getByRole('dialog', { name: 'New reading' });

/** The form drawn ahead is out of the document, so only the place that it left tells of it. */
const drawnAhead = (page: Page) => page.locator('[popover] .contents:empty').waitFor({ state: 'attached' });

test('a tap before the editor is loaded still gets a focused field', async ({ page }) => {
  let letThrough;
  const isLetThrough = new Promise((resolve) => (letThrough = resolve));
  await page.route('**/sheets-*.js', (route) => isLetThrough.then(() => route.continue()));
  await openWith(page, { profiles: [PROFILE] });
  await button(page, 'Add reading').click();
  await expect(page).toHaveURL(/\/reading/);
  letThrough();
  await expect(glucose(page)).toBeFocused();
  await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
});

test('an editor that fails to load says so, and loads on the next try', async ({ page }) => {
  await page.route('**/sheets-*.js', (route) => route.abort());
  await openWith(page, { profiles: [PROFILE] });
  await button(page, 'Add reading').click();
  await button(page, 'Try again').waitFor();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.unroute('**/sheets-*.js');
  await button(page, 'Try again').click();
  await expect(glucose(page)).toBeFocused();
});

test('each opening has the unit, person and time of that moment, and nothing of the last', async ({ page }) => {
  await page.clock.setFixedTime('2026-03-14T07:00Z');
  const dad = { ...PROFILE, id: crypto.randomUUID(), name: 'Dad', createdAt: PROFILE.createdAt + 1 };
  await openWith(page, { profiles: [PROFILE, dad], pills: [aPill({ name: 'Zinc', profileId: dad.id })] });
  await drawnAhead(page);
  await button(page, 'Add reading').click();
  await textbox(page, /^Note/).fill('Left behind');
  await page.keyboard.press('Escape');
  await button(page, 'Discard').click();

  await drawnAhead(page);
  await openMore(page, 'Settings');
  await radio(page, 'mmol/L').click();
  await backToTab(page, 'Logs');
  await drawnAhead(page);
  await page.clock.setFixedTime('2026-03-14T22:30Z');
  await button(page, 'Add reading').click();
  await expect(textbox(page, 'Glucose (mmol/L)')).toBeFocused();
  await expect(textbox(page, /^Note/)).toHaveValue('');
  await expect(page.getByLabel('Time', { exact: true })).toHaveValue('22:30');
  await page.keyboard.type('21');
  await button(page, 'Save').click();
  await expect(readingRows(page)).toHaveAccessibleName(/^21\.0 mmol\/L, .*Bedtime/);

  await drawnAhead(page);
  await openMore(page, 'Profiles');
  await radio(page, /^Dad/).click();
  await backToTab(page, 'Logs');
  await button(page, 'Add reading').click();
  await expect(sheet(page)).toContainText(/Dad.*Glucose \(mg\/dL\).*Zinc/);
});

test('hidden, it takes no key or Back press; shown, it keeps the focus and then gives it back', async ({ page }) => {
  await openWith(page, { profiles: [PROFILE], readings: [aReading('2026-03-14 08:05')] });
  await drawnAhead(page);
  const focusPlaces = async (key: string) => {
    const places = new Set();
    for (let press = 0; press < 30; press += 1) {
      await page.keyboard.press(key);
      places.add(await page.evaluate(() => (document.activeElement.closest('[popover]') ? 'editor' : 'elsewhere')));
    }
    return [...places];
  };
  expect(await focusPlaces('Tab')).toEqual(['elsewhere']);

  await button(page, 'Add reading').press('Enter');
  await expect(glucose(page)).toBeFocused();
  expect([await focusPlaces('Tab'), await focusPlaces('Shift+Tab')]).toEqual([['editor'], ['editor']]);
  await page.keyboard.press('Escape');
  await expect(button(page, 'Add reading')).toBeFocused();
  await expect(page).toHaveURL('/');

  await addReading(page, '123');
  await expect(page).toHaveURL('/');
  await button(page, 'Find a reading').click();
  await expect(page).toHaveURL('/find');
  await page.goBack();
  await expect(page).toHaveURL('/');
  await expect(sheet(page)).toHaveCount(0);
});
