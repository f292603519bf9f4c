import type { Locator, Page } from '@playwright/test';

import { madeUpProfile, madeUpReadings } from '@/scripts/made-up-readings';

import { button, expect, openWith, readingRows, test, textbox } from './support/app';

const profile = madeUpProfile();
const readings = madeUpReadings({ profileId: profile.id, count: 12 });

/** Two plain taps, the second once `between` has happened. Gives the names of the controls that the taps reached. */
async function doubleTap(page: Page, target: Locator, between: () => Promise<unknown>) {
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  const reached = await page.evaluateHandle(() => {
    const names: string[] = [];
    const note = ({ target }) => names.push(target.dataset.testid === 'tap-shield' ? 'nothing' : 'a control');
    document.addEventListener('pointerdown', note, true);
    return names;
  });
  // On a busy machine, the test itself could take longer than a double tap does.
  await page.evaluate(() => {
    const real = window.setTimeout;
    window.setTimeout = (run, delay, ...rest) => real(run, delay === 400 ? 2000 : delay, ...rest);
  });
  await page.mouse.click(x + width / 2, y + height / 2);
  await between();
  await page.mouse.click(x + width / 2 + 6, y + height / 2 + 6);
  return reached.jsonValue();
}

test.beforeEach(({ page }) => openWith(page, { profiles: [profile], readings }));

test('a second tap on a row does not reach the editor', async ({ page }) => {
  const opened = () => textbox(page, /^Glucose/).waitFor();
  expect(await doubleTap(page, readingRows(page).nth(1), opened)).toEqual(['a control', 'nothing']);
  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a second tap on Add leaves the field ready, and one on Save stays on Logs', async ({ page }) => {
  await doubleTap(page, button(page, 'Add reading'), () => textbox(page, /^Glucose/).waitFor());
  await page.keyboard.type('123');
  await expect(textbox(page, /^Glucose/)).toHaveValue('123');
  await expect(page.getByTestId('tap-shield')).toHaveCount(0);

  const closed = () => page.getByRole('dialog').waitFor({ state: 'detached' });
  expect(await doubleTap(page, button(page, 'Save'), closed)).toEqual(['a control', 'nothing']);
  await expect(page.getByRole('tab', { name: 'Logs' })).toHaveAttribute('aria-selected', 'true');
});

test('a second tap on Delete leaves Undo in reach', async ({ page }) => {
  await readingRows(page).first().click();
  const deleted = () => button(page, 'Undo').waitFor();
  expect(await doubleTap(page, button(page, 'Delete'), deleted)).toEqual(['a control', 'nothing']);
  await button(page, 'Undo').click();
});

test('quick taps on a control that stays in place all count', async ({ page }) => {
  await button(page, 'Add reading').click();
  const chip = page.getByRole('radio', { name: 'Before lunch' });
  expect(await doubleTap(page, chip, async () => undefined)).toEqual(['a control', 'a control']);
});
