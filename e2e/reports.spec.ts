import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import { aPill, aReading, PROFILE } from '@/__tests__/support/records';
import { palettes } from '@/constants/colors';
import { madeUpReadings } from '@/scripts/made-up-readings';
import { DOCUMENT_LIMITS } from '@/src/reports/report';

import { button, expect, expectAccessible, openTab, openWith, radio, readingRows, test } from './support/app';
import { inspectPicture } from './support/pictures';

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
  await expect(overall).toHaveText(['5', '132', '147', '110', '60', '200', '–', '–', '20% (1)', '60% (3)', '20% (1)']);

  await expect(preview.getByRole('heading', { level: 3 })).toHaveText(['Before breakfast', 'After lunch', 'Bedtime']);
  const under = (name: string): Locator =>
    preview.locator('.log', { has: preview.getByRole('heading', { name }) }).locator('tbody tr');
  await expect(under('Before breakfast')).toContainText(['100 mg/dL81.0 kg<b>Old pill</b>', '60 mg/dL ▼ Low']);
  await expect(under('After lunch')).toContainText(['200 mg/dL ▲ High', '160 mg/dL']);
  await expect(under('Bedtime')).toContainText(['140 mg/dL']);
  await expect(preview.locator('.log tbody tr')).toHaveCount(5);
  expect(await under('Before breakfast').first().locator('td').last().innerText()).toBe(NOTE);

  // Each chart is drawn, not only its legend, and in light colours although the app is dark.
  await expect(preview.getByRole('img')).toHaveCount(4);
  const { beforeMeal, secondary } = palettes.light;
  for (const [index, color] of [beforeMeal, palettes.light.inRangeTint, beforeMeal, secondary].entries()) {
    const { matching } = await inspectPicture(
      page,
      (await preview.getByRole('img').nth(index).getAttribute('src'))!,
      color,
    );
    expect(matching).toBeGreaterThan(1000);
  }

  await button(page, 'Close').click();
  await page.getByRole('switch', { name: 'Include charts' }).click();
  await button(page, 'Preview').click();
  await expect(overall).toHaveCount(11);
  await expect(preview.getByRole('img')).toHaveCount(0);
});

test('a report is the same file at any text size, with its charts', async ({ page }) => {
  await openMarch(page);
  await radio(page, 'HTML').click();
  const standard = (await download(page, 'Share')).bytes;
  expect(standard.toString().match(/src="data:image\/png/g)).toHaveLength(5);
  await page.addStyleTag({ content: 'html { font-size: 32px }' });
  expect((await download(page, 'Share')).bytes.equals(standard)).toBe(true);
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

test('a download message never hides that the range has become empty', async ({ page }) => {
  await openWith(
    page,
    { profiles: [PROFILE], readings: madeUpReadings({ profileId: PROFILE.id, count: 1 }) },
    '/reports',
  );
  await radio(page, 'CSV').click();
  await download(page, 'Share');
  await expect(page.getByText(/^Downloaded/)).toBeVisible();
  await openTab(page, 'Logs');
  await readingRows(page).click();
  await button(page, 'Delete').click();
  await openTab(page, 'Reports');
  await expect(page.getByText('No readings in this range')).toBeVisible();
  await expect(page.getByText(/^Downloaded/)).toHaveCount(0);
});

test('on a phone the preview shows every statistic, and its charts at nearly their own size', async ({ page }) => {
  await openMarch(page);
  await button(page, 'Preview').click();
  const preview = page.getByTitle('Glucose report').contentFrame();
  for (const cell of await preview
    .getByRole('row', { name: /^All readings/ })
    .getByRole('cell')
    .all()) {
    await expect(cell).toBeInViewport({ ratio: 1 });
  }
  await expect(preview.getByRole('img')).toHaveCount(4);
  const shrinkage = await preview.getByRole('img').evaluateAll((images) =>
    // The pictures have two dots to a pixel.
    images.map((image: HTMLImageElement) => image.naturalWidth / 2 / image.clientWidth),
  );
  expect(Math.max(...shrinkage)).toBeLessThan(1.25);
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

test('on paper a note has most of a line, the chart is the wide one, and a month has one header', async ({ page }) => {
  const readings = madeUpReadings({ profileId: PROFILE.id, count: 100, now: Date.UTC(2026, 2, 31) });
  readings[50].note = 'A long note';
  await openWith(page, { profiles: [PROFILE], readings }, '/reports');
  await chooseRange(page, '2026-03-01', '2026-03-31');
  await radio(page, 'HTML').click();
  const { bytes } = await download(page, 'Share');
  await page.setViewportSize({ width: 700, height: 1000 });
  await page.emulateMedia({ media: 'print' });
  await page.route('**/saved.html', (route) => route.fulfill({ contentType: 'text/html', body: bytes }));
  await page.goto('/saved.html');

  expect((await page.getByText('A long note').boundingBox())!.width).toBeGreaterThan(600);
  const chart = (await page.getByRole('img', { name: /^Line chart of glucose/ }).boundingBox())!;
  expect(chart.width).toBeGreaterThan(1.5 * chart.height);
  await expect(page.locator('.log thead')).toHaveCount(1);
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
  await button(page, 'Open the print dialog').click();
  await expect(page.getByText(/Choose “Save as PDF” there to get the file/)).toBeVisible();
  await expect.poll(() => printed).toEqual(['Glucose report: Sample', 'Glucose report: Sample']);
  await expect(page).toHaveTitle(appTitle);
  await expect(page.locator('iframe')).toHaveCount(1);
});

test('a range too large to print offers CSV, which holds every reading', async ({ page }) => {
  const count = DOCUMENT_LIMITS.rows + 1;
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
  await expect(page.getByRole('img', { name: /^Weight/ })).toBeVisible();
  // The pictured copy of the page exists only for a moment.
  const copy = page.evaluate(
    () =>
      new Promise((resolve) => {
        new MutationObserver(() => {
          const node = document.querySelector<HTMLElement>('[data-testid=charts-page]');
          if (!node) return;
          const buttons = node.querySelectorAll('button, [role=button]').length;
          resolve({ text: node.textContent, buttons, height: node.getBoundingClientRect().height });
        }).observe(document.body, { childList: true, subtree: true });
      }),
  );
  const { name, bytes } = await download(page, 'Save to Photos');
  expect(name).toMatch(/^glucose-Sample-[\d-]+-to-[\d-]+\.png$/);
  await expect(page.getByText(`Downloaded ${name}.`)).toBeVisible();

  const { text, buttons, height } = await copy;
  expect(text).toMatch(/^Sample.*Statistics.*Glucose.*Average by period.*Weight/);
  expect([buttons, text.includes('Tap')]).toEqual([0, false]);
  const picture = await inspectPicture(
    page,
    `data:image/png;base64,${bytes.toString('base64')}`,
    palettes.light.secondary,
  );
  expect(height).toBeGreaterThan(2 * page.viewportSize()!.height);
  expect([picture.width, picture.height]).toEqual([360, Math.ceil(height)]);
  expect(picture.matching).toBeGreaterThan(100);
  expect(picture.lowestMatch).toBeGreaterThan(0.9 * picture.height);
});

test('a chart is captured without copying the rest of the page, which takes seconds', async ({ page }) => {
  await openMarch(page);
  await page.evaluate(() => {
    window.copiedTabs = [];
    new MutationObserver(() => {
      const copy = document.querySelector('iframe.html2canvas-container');
      if (copy) window.copiedTabs.push(copy.contentDocument.querySelectorAll('[role=tab]').length);
    }).observe(document.body, { childList: true });
  });
  await button(page, 'Preview').click();
  await page.getByTitle('Glucose report').contentFrame().getByRole('img').first().waitFor();
  expect(await page.evaluate(() => [...new Set(window.copiedTabs)])).toEqual([0]);
});
