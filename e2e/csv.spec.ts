import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { madeUpProfile, madeUpReadings } from '@/scripts/made-up-readings';
import { longWorkbook, workbookOf } from '@/scripts/made-up-workbook';
import { readingsToCsv } from '@/src/domain/csv/write/readings';

import {
  backToTab,
  button,
  expect,
  expectAccessible,
  openMore,
  openWith,
  radio,
  readingRows,
  saveReading,
  test,
  textbox,
} from './support/app';

async function chooseFile(page: Page, content: string | Uint8Array, name = 'log.csv') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Choose (another )?file$/).click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

const finding = (page: Page, text: string) => page.getByTestId('finding').filter({ hasText: text });

async function undoLatest(page: Page) {
  await button(page, /^Undo import of/)
    .first()
    .click();
  await page.getByRole('dialog').getByRole('button', { name: 'Undo import' }).click();
}

/** Presses Cancel from inside the page once the bar has moved, which is possible only if the page keeps getting turns. */
const cancelOnProgress = (page: Page) =>
  page.evaluate(
    () =>
      new Promise<void>((resolve) => {
        const seen = new Set<unknown>();
        const timer = setInterval(() => {
          seen.add(document.querySelector('[role=progressbar][aria-valuenow]')?.getAttribute('aria-valuenow'));
          if (seen.size < 4) return;
          clearInterval(timer);
          document.querySelector<HTMLElement>('[aria-label=Cancel]')?.click();
          resolve();
        }, 5);
      }),
  );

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
  await expect(button(page, 'Import')).toBeDisabled();
  await expectAccessible(page);
  await button(page, /^umri:.*Check/).click();
  await button(page, 'Something else').click();
  await expectAccessible(page);
  await radio(page, 'Left out').click();
  await button(page, 'Done').click();
  await button(page, /^kipimo:/).click();
  await radio(page, 'Glucose').click();
  await button(page, 'Done').click();
  await radio(page, 'Day first: May 2, 2026').click();
  await radio(page, 'mmol/L').click();
  await page.getByRole('switch', { name: 'Set periods by time of day' }).click();
  await expect(page.getByTestId('previewed')).toHaveText([/450 mg\/dL.*Before breakfast/]);
  await expect(finding(page, 'unreadable')).toContainText('Line 4, kipimo: x');
  await button(page, /^kipimo:/).click();
  await radio(page, 'After lunch').click();
  await button(page, 'Done').click();
  // The answers about the dates and the unit still hold.
  await expect(page.getByTestId('previewed')).toHaveText([/450 mg\/dL.*After lunch/]);
  await expectAccessible(page);
  await button(page, 'Import 2 readings').click();
  await expect(page.getByText('2 imported, 1 skipped')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/settings/export');
  await expect(page.getByText('May 2, 2026 – May 3, 2026')).toBeVisible();
  await expectAccessible(page);
  await page.goto('/settings/import');
  await expect(page.getByTestId('earlier-import')).toHaveText([/^log\.csv.*2 readings/]);
  await undoLatest(page);
  await expect(page.getByText('2 removed')).toBeVisible();
  await page.goto('/');
  await expect(page.getByText('No readings yet')).toBeVisible();
});

test('acceptance 18: a hand-kept grid comes in whole, and the preview names what is left out', async ({ page }) => {
  await openWith(page, { profiles: [madeUpProfile({ glucoseUnit: 'mmol' })] }, '/settings/import');
  await chooseFile(
    page,
    `Mum's sugars;;;;;
Date;Before breakfast;Carbs (g);Before dinner;Bedtime;During the night
March 2026;;;;;
14.03.2026;6,1;12;7,4;7,7;3,2
new strips from here;;;;;
15.03.2026;5,9;10;HI;8,1;`,
  );
  await expect(page.getByText('7 new, 0 to skip')).toBeVisible();
  await expect(button(page, 'Carbs (g): Left out')).toContainText('12 · 10');
  await expect(finding(page, 'A remark')).toContainText('Line 5');
  await expectAccessible(page);

  await button(page, 'Carbs (g): Left out').click();
  await button(page, 'Something else').click();
  await radio(page, 'Note, with the column’s name').click();
  await button(page, 'Done').click();
  await expect(page.getByTestId('previewed').first()).toContainText('Carbs (g): 12');
  await button(page, 'Import 7 readings').click();
  await expect(page.getByText('7 imported, 0 skipped')).toBeVisible();
  await page.goto('/');
  expect(
    String(await exportFile(page))
      .split('\r\n')
      .slice(1, -1),
  ).toEqual([
    '2026-03-14,07:00,before_breakfast,6.1,mmol/L,,,,Carbs (g): 12',
    '2026-03-14,18:00,before_dinner,7.4,mmol/L,,,,',
    '2026-03-14,22:00,bedtime,7.7,mmol/L,,,,',
    '2026-03-15,03:00,other,3.2,mmol/L,,,,',
    '2026-03-15,07:00,before_breakfast,5.9,mmol/L,,,,Carbs (g): 10',
    '2026-03-15,18:00,before_dinner,HI,mmol/L,,,,',
    '2026-03-15,22:00,bedtime,8.1,mmol/L,,,,',
  ]);
});

test('acceptance 29: a corrected sheet replaces its typo with no question asked twice, and Undo brings it back', async ({
  page,
}) => {
  const sheetWith = (value: string) => `Date,Breakfast,Bedtime\n02/03/2026,${value},7.4\n03/03/2026,6.2,7.1`;
  const expectLogs = async (...values: string[]) => {
    await page.goto('/');
    await expect(readingRows(page)).toHaveText(values.map((value) => new RegExp(`^${value}`)));
    await page.goto('/settings/import');
  };
  await openWith(page, { profiles: [madeUpProfile({ glucoseUnit: 'mmol' })] }, '/settings/import');
  await chooseFile(page, sheetWith('16.1'));
  await radio(page, 'Day first: Mar 2, 2026').click();
  await expect(button(page, 'Import')).toBeDisabled();
  await button(page, 'These columns are right').click();
  await button(page, 'Import 4 readings').click();
  await expect(page.getByText('4 imported, 0 skipped')).toBeVisible();
  await expectLogs('7.1', '6.2', '7.4', '16.1');

  await chooseFile(page, sheetWith('6.1'), 'corrected.csv');
  await expect(page.getByText('0 new, 1 changed, 3 to skip')).toBeVisible();
  await expect(page.getByText(/Check/)).toHaveCount(0);
  await expect(page.getByTestId('changed')).toHaveText([
    /^16\.1 mmol\/L → 6\.1 mmol\/L.*Mar 2, 2026.*Before breakfast/,
  ]);
  await expectAccessible(page);
  for (const counts of ['1 new, 3 to skip', '0 new, 1 changed, 3 to skip']) {
    await page.getByRole('switch', { name: 'Keep both values' }).click();
    await expect(page.getByText(counts)).toBeVisible();
  }
  await button(page, 'Import').click();
  await expect(page.getByText('0 imported, 1 changed, 3 skipped')).toBeVisible();
  await expectLogs('7.1', '6.2', '7.4', '6.1');

  await expect(page.getByTestId('earlier-import')).toHaveText([/^corrected\.csv.*1 changed/, /^log\.csv.*4 readings/]);
  await undoLatest(page);
  await expect(page.getByText('0 removed, 1 changed back')).toBeVisible();
  await expectLogs('7.1', '6.2', '7.4', '16.1');
});

test('acceptance 30: a workbook with insulin beside the readings fills the right cells of the sheet after one role is changed, at 360 px', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await page.clock.setFixedTime('2026-03-14T21:00Z');
  const profile = madeUpProfile({
    glucoseUnit: 'mmol',
    sheetPeriods: ['before_breakfast', 'before_dinner', 'bedtime'],
  });
  await openWith(page, { profiles: [profile] }, '/settings/import');
  const rows = [
    ['Date', 'Before breakfast', null, 'Before dinner', null, 'Bedtime', null],
    [null, 'Glucose', 'Insulin', 'Glucose', 'Insulin', 'Time', 'Glucose', 'Jab'],
    [new Date('2026-03-08'), 6.1, 2, 8.3, 3, { time: 22 * 60 }, 9.4, 18],
    [new Date('2026-03-09'), 6.2, 4, null, 6, { time: 20 }, 9.5, 20],
  ];
  await chooseFile(
    page,
    workbookOf({ March: rows }, { merged: { March: ['A1:A2', 'B1:C1', 'D1:E1', 'F1:H1'] } }),
    'diary.xlsx',
  );
  await expectAccessible(page);
  await button(page, /Jab:.*Check/).click();
  await radio(page, 'Insulin').click();
  await expect(
    page.getByRole('radiogroup', { name: 'Belongs to' }).getByRole('radio', { name: 'Bedtime Glucose' }),
  ).toBeChecked();
  await button(page, 'Done').click();
  await expect(page.getByText('5 readings, 6 doses')).toBeVisible();
  await expect(page.getByTestId('previewed')).toHaveText([
    /^6\.1/,
    /^Insulin 2/,
    /^8\.3/,
    /^Insulin 3/,
    /^9\.4/,
    /^Jab 18/,
  ]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(360);
  await button(page, 'Import').click();
  await expect(page.getByText('11 imported, 0 skipped')).toBeVisible();

  await page.goto('/sheet');
  const cells = page.getByTestId('sheet-cell');
  const inCells = [/^6\.12\D*$/, /^8\.33\D*$/, /^9\.418\D*$/, /^6\.24\D*$/, /^6\D*$/, /^9\.520\D*$/];
  await expect(cells).toHaveText([...inCells, ...Array(15).fill('')]);
});

test('the encoding, the person, the year, the clock and the unit are confirmed on one screen', async ({ page }) => {
  await openWith(page, { profiles: [madeUpProfile()] }, '/settings/import');
  const file = 'Qui;Jour;Heure;Taux\nMamie;31 déc.;7:05;1,12\nPapi;31 déc.;7:10;2,01\nMamie;31 déc.;6:30;1,40';
  await chooseFile(page, Buffer.from(file, 'latin1'));
  await expect(page.getByText('Check', { exact: true })).toHaveCount(5);
  await expectAccessible(page);
  for (const answer of ['déc.', 'Mamie', '2024', 'On a 12-hour clock', 'g/L']) {
    await expect(button(page, 'Import')).toBeDisabled();
    await radio(page, answer).click();
    await expect(radio(page, answer)).toBeChecked();
  }
  await expect(page.getByRole('heading', { name: 'Dec 31, 2024 becomes' })).toBeVisible();
  await expect(page.getByTestId('previewed')).toHaveText([/^112.*7:05.AM/, /^140.*6:30.PM/]);
  await expect(finding(page, 'Someone else’s')).toContainText('Line 3');
  await expect(button(page, 'Import 2 readings')).toBeEnabled();
});

test('every bad cell can be seen with its column, and a file can replace an earlier import', async ({ page }) => {
  await openWith(page, { profiles: [madeUpProfile()] }, '/settings/import');
  const rows = Array.from(
    { length: 31 },
    (_, at) => `2026-01-${String(at + 1).padStart(2, '0')},101,${at > 0 ? '1oo' : 140}`,
  );
  await chooseFile(page, ['Date,Fasting,Bedtime', ...rows].join('\n'));
  await button(page, /^Value unreadable/).click();
  await button(page, 'Show more').click();
  await expect(page.getByText('Line 32, Bedtime: 1oo')).toBeVisible();
  await button(page, 'Import 32 readings').click();

  await chooseFile(page, 'Date,Fasting\n2026-01-01,99', 'right.csv');
  await page.getByRole('switch', { name: /^Replace log\.csv/ }).click();
  await button(page, 'Import').click();
  await expect(page.getByTestId('earlier-import')).toHaveText([/^right\.csv/]);
  await page.goto('/');
  await expect(readingRows(page)).toHaveText([/^99/]);
});

test('a workbook of 50,000 rows shows moving progress, can be cancelled, and can be read to its end', async ({
  page,
}) => {
  await openWith(page, { profiles: [madeUpProfile()] }, '/settings/import');
  const [workbook, cancelled] = [longWorkbook(50_000), cancelOnProgress(page)];
  await chooseFile(page, workbook, 'long.xlsx');
  await cancelled;
  await expect(page.getByText('Cancelled. Nothing was changed.')).toBeVisible();
  await chooseFile(page, workbook, 'long.xlsx');
  await button(page, 'Import 50,000 readings').waitFor();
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
  const shown = cancelOnProgress(page);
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
  await openWith(page, { profiles: [madeUpProfile()] }, '/settings/import');
  await chooseFile(page, fileOf('2026-03-01,08:00,101,mg/dL,,'));
  await button(page, 'Import 1 reading').click();
  await expect(page.getByText('1 imported, 0 skipped')).toBeVisible();

  await chooseFile(page, fileOf('2026-03-01,08:00,111,mg/dL,,', '2026-03-02,08:00,102,mg/dL,,'));
  await expect(page.getByText('1 new, 1 changed, 0 to skip')).toBeVisible();
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...given) {
      IDBObjectStore.prototype.put = put;
      document.querySelector<HTMLElement>('[aria-label=Cancel]').click();
      return put.apply(this, given);
    };
  });
  await button(page, 'Import').click();
  await expect(page.getByText('Cancelled. Nothing was changed.')).toBeVisible();
  await page.goto('/');
  await expect(readingRows(page)).toHaveText([/^101/]);

  await page.goto('/settings/import');
  await undoLatest(page);
  await expect(page.getByText('1 removed')).toBeVisible();
});

test('Undo keeps an imported reading that was changed since, and says so', async ({ page }) => {
  await openWith(page, { profiles: [madeUpProfile()] }, '/settings/import');
  await chooseFile(page, 'date,time,glucose\n2026-03-01,08:00,101\n2026-03-02,08:00,102');
  await button(page, 'Import 2 readings').click();
  await button(page, 'Show logs').click();
  await readingRows(page).first().click();
  await textbox(page, /^Glucose/).fill('120');
  await saveReading(page);
  await expect(readingRows(page)).toHaveText([/^120/, /^101/]);

  await page.goto('/settings/import');
  await undoLatest(page);
  await expect(page.getByText(/^1 removed.*1 kept because you changed them/)).toBeVisible();
  await page.goto('/');
  await expect(readingRows(page)).toHaveText([/^120/]);
});
