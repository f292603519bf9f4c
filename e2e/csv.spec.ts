import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { madeUpProfile, madeUpReadings } from '@/scripts/made-up-readings';
import { readingsToCsv } from '@/src/domain/csv/export/readings';
import { dayOfMoment, dayToText } from '@/src/domain/time/wall-clock';

import {
  backToTab,
  button,
  expect,
  expectAccessible,
  openMore,
  openWith,
  radio,
  readingRows,
  test,
  textbox,
} from './support/app';

async function chooseFile(page: Page, content: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Choose (another )?file$/).click();
  await (await chooser).setFiles({ name: 'log.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

async function exportFile(page: Page) {
  await openMore(page, 'Settings', 'Export CSV');
  const download = page.waitForEvent('download');
  await button(page, 'Export readings').click();
  return readFileSync(await (await download).path());
}

const CASES = [
  { title: 'in mg/dL', unit: 'mgdl' },
  { title: 'in mmol/L', unit: 'mmol' },
  { title: 'when the unit changes in between', unit: 'mmol', laterUnit: 'mg/dL' },
  { title: 'when the time zone changes in between', unit: 'mgdl', laterZone: 'Asia/Kolkata' },
] as const;

for (const given of CASES) {
  test(`acceptance 5: ten readings survive a CSV round trip ${given.title}`, async ({ page, browser, origin }) => {
    const profile = madeUpProfile({ glucoseUnit: given.unit });
    const readings = madeUpReadings({ profileId: profile.id, count: 10, now: Date.UTC(2026, 2, 9), zone: () => 0 });
    await openWith(page, { profiles: [profile], readings });
    const file = await exportFile(page);
    await backToTab(page, 'Logs');
    for (let left = 10; left > 0; left -= 1) {
      await button(page, /^Share or delete/)
        .first()
        .click();
      await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
      await expect(page.getByRole('dialog')).toHaveCount(0);
    }
    await expect(page.getByText('No readings yet')).toBeVisible();

    let later = page;
    if ('laterZone' in given) {
      const storageState = await page.context().storageState({ indexedDB: true });
      later = await browser.newPage({ baseURL: origin, timezoneId: given.laterZone, storageState });
    }
    await later.goto('/');
    await openMore(later, 'Settings');
    if ('laterUnit' in given) await radio(later, given.laterUnit).click();
    await button(later, 'Import CSV').click();
    await chooseFile(later, file);
    await button(later, 'Import 10 readings').click();
    await expect(later.getByText('10 imported, 0 skipped')).toBeVisible();
    await chooseFile(later, file);
    await button(later, 'Finish').click();
    await expect(later.getByText('0 imported, 10 skipped')).toBeVisible();

    await button(later, 'Show logs').click();
    await expect(readingRows(later).first()).toBeVisible();
    if (!('laterUnit' in given)) expect(String(await exportFile(later))).toBe(String(file));
    await later.close();
  });
}

test('a strange file is asked about, previewed, imported and undone after a restart', async ({ page }) => {
  await openWith(page, { profiles: [madeUpProfile()] }, '/settings/import');
  await chooseFile(page, '{\\rtf1 }');
  await expect(page.getByRole('alert')).toContainText('rich text');
  await expectAccessible(page);

  await chooseFile(page, 'siku;saa;umri;kipimo\n02/05/2026;07:00;30;25\n03/05/2026;22:00;30;21\n04/05/2026;22:00;30;x');
  await button(page, /^umri:/).click();
  await expectAccessible(page);
  await button(page, 'It holds something else').click();
  await expectAccessible(page);
  await radio(page, 'Not imported').click();
  await expectAccessible(page);
  await button(page, 'Use these columns').click();
  await radio(page, 'Day first: May 2, 2026').click();
  await radio(page, 'mmol/L').click();
  await page.getByRole('switch', { name: 'Set periods by time of day' }).click();
  await expect(page.getByTestId('previewed-reading').first()).toHaveText(/450 mg\/dL.*May 2, 2026.*Before breakfast/);
  await expect(page.getByTestId('finding')).toHaveText(/unreadable.*Line 4/);
  await button(page, 'Change columns').click();
  await button(page, /^kipimo:/).click();
  await radio(page, 'After lunch').click();
  // The answers about the dates and the unit still hold.
  await expect(page.getByTestId('previewed-reading').first()).toHaveText(/450 mg\/dL.*May 2, 2026.*After lunch/);
  await expectAccessible(page);
  await button(page, 'Import 2 readings').click();
  await expect(page.getByText('2 imported, 1 skipped')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/settings/export');
  await expect(page.getByText('May 2, 2026 – May 3, 2026')).toBeVisible();
  await expectAccessible(page);
  await page.goto('/settings/import');
  await button(page, 'Undo import').click();
  await expectAccessible(page);
  await button(page, 'Remove them').click();
  await expect(page.getByText('2 readings removed')).toBeVisible();
  await page.goto('/');
  await expect(page.getByText('No readings yet')).toBeVisible();
});

test('acceptance 18: a hand-kept grid comes in whole, and the preview names what is left out', async ({ page }) => {
  await openWith(page, { profiles: [madeUpProfile({ glucoseUnit: 'mmol' })] }, '/settings/import');
  await chooseFile(
    page,
    `Mum's sugars;;;;;
Date;Before breakfast;Insulin (units);Before dinner;Bedtime;During the night
March 2026;;;;;
14.03.2026;6,1;12;7,4;7,7;3,2
new strips from here;;;;;
15.03.2026;5,9;10;HI;8,1;`,
  );
  await expect(page.getByText('7 new, 0 to skip')).toBeVisible();
  await expect(page.getByText('Before breakfast, Before dinner, Bedtime, During the night')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Columns left out' })).toBeVisible();
  await expect(page.getByRole('switch', { name: /^Keep/ })).toHaveText([/Insulin \(units\).*12 · 10/]);
  await expect(page.getByTestId('finding').filter({ hasText: 'A remark' })).toContainText('Line 5');
  await expectAccessible(page);

  await page.getByRole('switch', { name: 'Keep “Insulin (units)” in the note' }).click();
  await expect(page.getByTestId('previewed-reading').nth(1)).toContainText('Insulin (units): 12');
  await button(page, 'Import 7 readings').click();
  await expect(page.getByText('7 imported, 0 skipped')).toBeVisible();
  await page.goto('/');
  expect(
    String(await exportFile(page))
      .split('\r\n')
      .slice(1, -1),
  ).toEqual([
    '2026-03-14,03:00,other,3.2,mmol/L,,,,',
    '2026-03-14,07:00,before_breakfast,6.1,mmol/L,,,,Insulin (units): 12',
    '2026-03-14,18:00,before_dinner,7.4,mmol/L,,,,',
    '2026-03-14,22:00,bedtime,7.7,mmol/L,,,,',
    '2026-03-15,07:00,before_breakfast,5.9,mmol/L,,,,Insulin (units): 10',
    '2026-03-15,18:00,before_dinner,HI,mmol/L,,,,',
    '2026-03-15,22:00,bedtime,8.1,mmol/L,,,,',
  ]);
});

test('the person, the year, the clock and the unit are asked in turn', async ({ page }) => {
  await openWith(page, { profiles: [madeUpProfile()] }, '/settings/import');
  await chooseFile(
    page,
    'Qui;Jour;Heure;Taux\nMamie;31 déc.;7:05;1,12\nPapi;31 déc.;7:10;2,01\nMamie;31 déc.;6:30;1,40',
  );
  for (const answer of ['Mamie', '2024', '12-hour clock without AM and PM', 'g/L']) {
    await expect(page.getByRole('alert')).toBeInViewport();
    await expectAccessible(page);
    await radio(page, answer).click();
  }
  await expect(page.getByTestId('previewed-reading')).toHaveText([/^112.*Dec 31, 2024.*7:05.AM/, /^140.*6:30.PM/]);
  await expect(page.getByTestId('finding').filter({ hasText: 'Someone else’s' })).toContainText('Line 3');
});

test('a large import shows moving progress, and Cancel stores nothing', async ({ page }) => {
  const profile = madeUpProfile();
  const readings = madeUpReadings({ profileId: profile.id, count: 200_000, now: Date.UTC(2026, 2, 9) });
  await openWith(page, { profiles: [profile] }, '/settings/import');
  await chooseFile(
    page,
    readingsToCsv(readings, profile, () => undefined),
  );
  await button(page, /^Import [\d,]{7} readings$/).waitFor();
  // Pressed from inside the page, which is possible only if the page keeps getting turns.
  const shown = page.evaluate(
    () =>
      new Promise<number>((resolve) => {
        const seen = new Set<unknown>();
        const timer = setInterval(() => {
          seen.add(document.querySelector('[role=progressbar][aria-valuenow]')?.getAttribute('aria-valuenow'));
          if (seen.size < 5) return;
          clearInterval(timer);
          document.querySelector<HTMLElement>('[aria-label=Cancel]')?.click();
          resolve(seen.size);
        }, 5);
      }),
  );
  await button(page, /^Import [\d,]{7} readings$/).click();
  await shown;
  await expect(page.getByText('Cancelled. Nothing was changed.')).toBeVisible();
  await page.goto('/');
  await expect(page.getByText('No readings yet')).toBeVisible();
});

test('a Cancel during the final write takes the import back, and the import before it can still be undone', async ({
  page,
}) => {
  const fileOf = (...rows: string[]) => ['date,time,glucose,unit,weight,weight_unit', ...rows].join('\n');
  const profile = madeUpProfile();
  const [made] = madeUpReadings({ profileId: profile.id, count: 1, now: Date.UTC(2026, 1, 20), zone: () => 0 });
  const typed = { ...made, glucoseMgdl: 99, weightKg: null };
  await openWith(page, { profiles: [profile], readings: [typed] }, '/settings/import');
  await chooseFile(page, fileOf('2026-03-01,08:00,101,mg/dL,,'));
  await button(page, 'Import 1 reading').click();
  await expect(page.getByText('1 imported, 0 skipped')).toBeVisible();

  await chooseFile(page, fileOf(`${dayToText(dayOfMoment(typed))},09:00,,,80,kg`, '2026-03-02,08:00,102,mg/dL,,'));
  await expect(page.getByText(/^A weight is added to the nearest reading/)).toBeVisible();
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...given) {
      IDBObjectStore.prototype.put = put;
      document.querySelector<HTMLElement>('[aria-label=Cancel]').click();
      return put.apply(this, given);
    };
  });
  await button(page, 'Import 1 reading and 1 weight').click();
  await expect(page.getByText('Cancelled. Nothing was changed.')).toBeVisible();
  await page.goto('/');
  await expect(readingRows(page)).toHaveText([/^101/, /^99(?!.*kg)/]);

  await page.goto('/settings/import');
  await button(page, 'Undo import').click();
  await button(page, 'Remove them').click();
  await expect(page.getByText('1 reading removed')).toBeVisible();
});

test('Undo keeps an imported reading that was changed since, and says so', async ({ page }) => {
  await openWith(page, { profiles: [madeUpProfile()] }, '/settings/import');
  await chooseFile(page, 'date,time,glucose\n2026-03-01,08:00,101\n2026-03-02,08:00,102');
  await button(page, 'Import 2 readings').click();
  await button(page, 'Show logs').click();
  await readingRows(page).first().click();
  await textbox(page, /^Glucose/).fill('120');
  await button(page, 'Save').click();
  await expect(readingRows(page)).toHaveText([/^120/, /^101/]);

  await page.goto('/settings/import');
  await button(page, 'Undo import').click();
  await button(page, 'Remove them').click();
  await expect(page.getByText(/^1 reading removed\. 1 kept: changed since/)).toBeVisible();
  await page.goto('/');
  await expect(readingRows(page)).toHaveText([/^120/]);
});
