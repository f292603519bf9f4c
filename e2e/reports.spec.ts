import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import { aPill, aReading, PROFILE } from '@/__tests__/support/records';
import { palettes } from '@/constants/colors';
import { madeUpReadings } from '@/scripts/made-up-readings';
import { MAX_DOCUMENT_READINGS } from '@/src/report/report';

import { button, expect, expectAccessible, openWith, radio, test } from './support/app';

const NOTE = `<img src=x onerror="alert(1)"> 'Tom' & "Jerry" 🍰\nبعد الغداء`;
const pill = aPill({ name: '<b>Old pill</b>', deleted: true });
const MARCH = {
  profiles: [PROFILE],
  pills: [pill],
  readings: [
    aReading('2026-02-28 23:59', { glucoseMgdl: 301 }),
    aReading('2026-03-01 00:00', { glucoseMgdl: 140, period: 'bedtime' }),
    aReading('2026-03-02 07:30', { glucoseMgdl: 100, weightKg: 81, pillIds: [pill.id], note: NOTE }),
    aReading('2026-03-09 14:00', { glucoseMgdl: 200, period: 'after_lunch' }),
    aReading('2026-03-20 14:00', { glucoseMgdl: 160, period: 'after_lunch' }),
    aReading('2026-03-31 23:59', { glucoseMgdl: 60, weightKg: 80 }),
    aReading('2026-04-01 00:00', { glucoseMgdl: 302 }),
  ],
};

async function chooseRange(page: Page, from: string, to: string) {
  await page.getByLabel('From', { exact: true }).fill(from);
  await page.getByLabel('To', { exact: true }).fill(to);
}

async function openMarch(page: Page) {
  await openWith(page, MARCH, '/reports');
  await chooseRange(page, '2026-03-01', '2026-03-31');
}

async function download(page: Page, label: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

/** The picture's size, and how many of its pixels have this exact colour. */
const inspect = (page: Page, uri: string, color: string) =>
  page.evaluate(
    async ([source, hex]) => {
      const image = Object.assign(new Image(), { src: source });
      await image.decode();
      const { width, height } = image;
      const context = new OffscreenCanvas(width, height).getContext('2d')!;
      context.drawImage(image, 0, 0);
      const pixels = new DataView(context.getImageData(0, 0, width, height).data.buffer);
      const wanted = parseInt(`${hex.slice(1)}ff`, 16);
      const rows: number[] = [];
      for (let at = 0; at < width * height; at += 1) if (pixels.getUint32(at * 4) === wanted) rows.push(at / width);
      return { width, height, matching: rows.length, lowestMatch: rows.at(-1) ?? 0 };
    },
    [uri, color],
  );

async function expectDisabled(page: Page, ...labels: string[]) {
  for (const label of labels) await expect(button(page, label)).toBeDisabled();
}

test('acceptance 6: the preview of March by period has statistics, charts and rows under each period', async ({
  page,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openMarch(page);
  await radio(page, 'By period').click();
  await expect(radio(page, 'PDF')).toBeChecked();
  await button(page, 'Preview').click();

  const preview = page.getByTitle('Glucose report').contentFrame();
  await expect(preview.getByRole('heading', { level: 1 })).toHaveText('Glucose report: Sample');
  const overall = preview.getByRole('row', { name: /^All readings/ }).getByRole('cell');
  await expect(overall).toHaveText(['5', '132', '60', '200', '–', '–', '20% (1)', '60% (3)', '20% (1)']);

  await expect(preview.getByRole('heading', { level: 3 })).toHaveText(['Before breakfast', 'After lunch', 'Bedtime']);
  const under = (name: string): Locator =>
    preview.locator('.block', { has: preview.getByRole('heading', { name }) }).locator('tbody tr');
  await expect(under('Before breakfast')).toContainText(['100 mg/dL81.0 kg<b>Old pill</b>', '60 mg/dL ▼ Low']);
  await expect(under('After lunch')).toContainText(['200 mg/dL ▲ High', '160 mg/dL']);
  await expect(under('Bedtime')).toContainText(['140 mg/dL']);
  await expect(preview.locator('.log tbody tr')).toHaveCount(5);
  expect(await under('Before breakfast').first().locator('td').last().innerText()).toBe(NOTE);

  // Each chart is drawn, not only its legend, and in light colours although the app is dark.
  await expect(preview.getByRole('img')).toHaveCount(3);
  for (const chart of await preview.getByRole('img').all()) {
    const { matching } = await inspect(page, (await chart.getAttribute('src'))!, palettes.light.secondary);
    expect(matching).toBeGreaterThan(1000);
  }

  await button(page, 'Close').click();
  await page.getByRole('switch', { name: 'Include charts' }).click();
  await button(page, 'Preview').click();
  await expect(overall).toHaveCount(9);
  await expect(preview.getByRole('img')).toHaveCount(0);
});

test('acceptance 7: an empty range disables Send and Print, with the message', async ({ page }) => {
  await openMarch(page);
  await expect(page.getByText('5 readings in this range')).toBeVisible();
  await expect(button(page, 'Send by e-mail')).toBeEnabled();
  await expectAccessible(page);

  await chooseRange(page, '2026-03-10', '2026-03-19');
  await expect(page.getByText('No readings in this range')).toBeVisible();
  await expectDisabled(page, 'Send by e-mail', 'Print', 'Preview', 'Share');
  await expectAccessible(page);
});

test('a missing or reversed date is explained beside its field', async ({ page }) => {
  await openMarch(page);
  await chooseRange(page, '2026-03-31', '2026-03-01');
  await expect(page.getByRole('alert')).toHaveText('Choose a date on or after the From date.');
  await expectDisabled(page, 'Send by e-mail', 'Print', 'Preview', 'Share');
  await chooseRange(page, '', '2026-03-31');
  await expect(page.getByRole('alert')).toHaveText('Choose a date.');
  await expectDisabled(page, 'Send by e-mail', 'Print', 'Preview', 'Share');
});

test('CSV follows the grouping, and the screen says what was downloaded', async ({ page }) => {
  await openMarch(page);
  await radio(page, 'CSV').click();
  const values = ({ bytes }: { bytes: Buffer }) => bytes.toString().match(/\d+(?=,mg\/dL)/g);
  expect(values(await download(page, 'Share'))).toEqual(['140', '100', '200', '160', '60']);
  await expect(page.getByText('Downloaded glucose-Sample-2026-03-01-to-2026-03-31.csv.')).toBeVisible();

  await radio(page, 'By period').click();
  expect(values(await download(page, 'Send by e-mail'))).toEqual(['100', '60', '200', '160', '140']);
  await expect(page.getByText(/add it to an e-mail yourself/)).toBeVisible();
});

test('the HTML file is the previewed page, accessible and complete in itself', async ({ page }) => {
  await openMarch(page);
  await radio(page, 'HTML').click();
  const { name, bytes } = await download(page, 'Share');
  expect(name).toBe('glucose-Sample-2026-03-01-to-2026-03-31.html');
  await button(page, 'Preview').click();
  const frame = page.getByTitle('Glucose report');
  expect(await frame.getAttribute('srcdoc')).toBe(bytes.toString());
  await expect(frame).toHaveAttribute('sandbox', '');
  // axe cannot run in a frame without scripts, so the dialog and the document are checked apart.
  await frame.evaluate((element) => element.remove());
  await expectAccessible(page);

  await page.route('**/saved.html', (route) => route.fulfill({ contentType: 'text/html', body: bytes }));
  await page.goto('/saved.html');
  await expect(page.getByText('بعد الغداء')).toBeVisible();
  await expect(page.locator('script, link, [href], [src]:not([src^="data:image/png"])')).toHaveCount(0);
  await expectAccessible(page);
});

test('printing, and making a PDF, print the report and not the app', async ({ page }) => {
  await openMarch(page);
  await page.getByRole('switch', { name: 'Include charts' }).click();
  const printed: string[] = [];
  await page.exposeFunction('notePrint', (heading: string) => printed.push(heading));
  await page.evaluate(() => {
    const watch = (view: Window) =>
      view.addEventListener('beforeprint', () => window.notePrint(view.document.querySelector('h1')?.textContent));
    watch(window);
    document.addEventListener('load', ({ target }) => target.contentWindow && watch(target.contentWindow), true);
  });
  const appTitle = await page.title();

  await button(page, 'Print').click();
  await expect(page.getByText('Opened the report in the print dialog.', { exact: true })).toBeVisible();
  await button(page, 'Share').click();
  await expect(page.getByText(/Choose “Save as PDF” there to get the file/)).toBeVisible();
  await expect.poll(() => printed).toEqual(['Glucose report: Sample', 'Glucose report: Sample']);
  await expect(page).toHaveTitle(appTitle);
  await expect(page.locator('iframe')).toHaveCount(1);
});

test('a range too large to print offers CSV, which holds every reading', async ({ page }) => {
  const count = MAX_DOCUMENT_READINGS + 1;
  const readings = madeUpReadings({ profileId: PROFILE.id, count, perDay: 100, now: Date.UTC(2026, 11, 1) });
  await openWith(page, { profiles: [PROFILE], readings }, '/reports');
  await chooseRange(page, '2026-01-01', '2026-12-31');
  await expect(page.getByRole('alert')).toContainText('more than 15,000 readings, too many to preview or print');
  await expectDisabled(page, 'Send by e-mail', 'Print', 'Preview', 'Share');

  await button(page, 'Use CSV').click();
  expect((await download(page, 'Share')).bytes.toString().match(/,mg\/dL,/g)).toHaveLength(count);
  await expectDisabled(page, 'Print', 'Preview');
});

test('acceptance 12: in a browser, Save to Photos downloads a picture of the whole Charts page', async ({ page }) => {
  const readings = madeUpReadings({ profileId: PROFILE.id, count: 60 });
  await openWith(page, { profiles: [PROFILE], readings }, '/charts');
  const shown = page.getByTestId('charts-page');
  await expect(shown).toContainText('Sample');
  await expect(shown.getByRole('img', { name: /^Weight/ })).toBeVisible();
  const { name, bytes } = await download(page, 'Save to Photos');
  expect(name).toMatch(/^glucose-Sample-[\d-]+-to-[\d-]+\.png$/);
  await expect(page.getByText(`Downloaded ${name}.`)).toBeVisible();

  const box = (await shown.boundingBox())!;
  const picture = await inspect(page, `data:image/png;base64,${bytes.toString('base64')}`, palettes.light.secondary);
  expect(box.height).toBeGreaterThan(2 * page.viewportSize()!.height);
  expect([picture.width, picture.height]).toEqual([Math.ceil(box.width), Math.ceil(box.height)]);
  expect(picture.matching).toBeGreaterThan(1000);
  expect(picture.lowestMatch).toBeGreaterThan(0.9 * picture.height);
});
