import type { Page } from '@playwright/test';

import { anId, aReading, PROFILE } from '@/__tests__/support/records';

import { backUp, download, pair, restoreOnNewDevice, test } from './support/account';
import {
  addReading,
  button,
  expect,
  expectAccessible,
  openMore,
  openWith,
  radio,
  readingRows,
  saveReading,
  textbox,
} from './support/app';

const glucose = (page: Page) => textbox(page, /^Glucose/);

test('acceptance 15: a HI survives restart, sync, backup and CSV export', async ({
  page,
  secondDevice,
  browser,
  baseURL,
}) => {
  const HIGH = [/^HI\s*High/];
  await pair(page, secondDevice);
  await button(page, 'Add reading').click();
  await glucose(page).fill('700');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('20 to 600 mg/dL');
  await button(page, 'Meter shows HI').click();
  await saveReading(page);
  await expect(page.getByText('Saved HI', { exact: true })).toBeVisible();
  await page.reload();
  await expect(readingRows(page)).toHaveText(HIGH);
  await expect(readingRows(secondDevice)).toHaveText(HIGH, { timeout: 30_000 });

  const buffer = await backUp(secondDevice);
  const restored = await browser.newPage({ baseURL });
  await restoreOnNewDevice(restored, buffer);
  await expect(readingRows(restored)).toHaveText(HIGH);

  await openMore(restored, 'Settings', 'Export CSV');
  expect(
    String(await download(restored, 'Export readings'))
      .split('\n')[1]
      .split(',')[3],
  ).toBe('HI');
  await restored.close();
});

test('15 mg/dL offers LO, which a note keeps and a number replaces', async ({ page }) => {
  await openWith(page, { profiles: [PROFILE] }, '/reading');
  await glucose(page).fill('15');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('A meter shows anything lower as LO');
  await expectAccessible(page);
  await button(page, 'Meter shows LO').click();
  await saveReading(page);
  for (const [field, text, row] of [
    [/^Note/, 'Shaky', /^LO\s*Low/],
    [/^Glucose/, '20', /^20 mg\/dL/],
  ] as const) {
    await readingRows(page).click();
    await expect(glucose(page)).toHaveValue('LO');
    await textbox(page, field).fill(text);
    await saveReading(page);
    await expect(readingRows(page)).toHaveText(row);
  }
});

test('acceptance 17: a week of paper entries needs no date or time picker after the first', async ({ page }) => {
  const TESTS = [
    ['Before breakfast', 'before_breakfast', '07:00'],
    ['After breakfast', 'after_breakfast', '09:30'],
    ['Bedtime', 'bedtime', '22:30'],
  ];
  await page.clock.setFixedTime('2026-03-14T08:40Z');
  const profile = { ...PROFILE, sheetPeriods: TESTS.map(([, period]) => period) };
  await openWith(page, { profiles: [profile] }, '/reading');
  await page.getByLabel('Date').fill('2026-03-02');
  const paper = [];
  for (let day = 2; day <= 8; day += 1) {
    // Nothing was written down on the fifth.
    if (day === 5) await button(page, 'Day after').click();
    for (const [label, period, time] of day === 5 ? [] : TESTS) {
      const value = 100 + paper.length;
      paper.push([`2026-03-0${day}T${time}`, period, value]);
      await glucose(page).fill(String(value));
      if (day === 8 && label === 'Bedtime') break;
      await button(page, 'Save and add next').click();
      await expect(page.getByRole('dialog').getByRole('status')).toContainText(`Saved ${value} mg/dL`);
      await expect(glucose(page)).toBeFocused();
    }
  }
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(page.getByText('Saved 117 mg/dL on Sun, Mar 8, 2026')).toBeVisible();

  const { readings } = JSON.parse(String(await backUp(page)));
  const stored = readings.map((each) => [
    new Date(each.takenAt).toISOString().slice(0, 16),
    each.period,
    each.glucoseMgdl,
  ]);
  expect(stored.sort()).toEqual(paper);
});

test('digits typed while a paper entry is being saved begin the next one', async ({ page }) => {
  await openWith(page, { profiles: [PROFILE] }, '/reading');
  await page.getByLabel('Date').fill('2026-03-02');
  await glucose(page).fill('100');
  await button(page, 'Save and add next').click();
  await expect(glucose(page)).toBeFocused();
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.isSlow = true;
    IDBObjectStore.prototype.put = function (...entry) {
      // A transaction stays open while it has a request.
      const hold = () => window.isSlow && (this.count().onsuccess = hold);
      hold();
      return put.apply(this, entry);
    };
  });
  await page.keyboard.type('123\n1');
  await page.evaluate(() => (window.isSlow = false));
  await expect(page.getByRole('dialog').getByRole('status')).toContainText('Saved 123 mg/dL');
  await page.keyboard.type('45');
  await expect(glucose(page)).toHaveValue('145');
});

test('an identical second entry gets a question, and a paper log closes without one', async ({ page }) => {
  await page.clock.setFixedTime('2026-03-14T08:40Z');
  await openWith(page, { profiles: [PROFILE], readings: [aReading('2026-03-02 07:10')] }, '/reading');
  await page.getByLabel('Date').fill('2026-03-02');
  await glucose(page).fill('100');
  await button(page, 'Save').click();
  await expect(
    page.getByText(/100 mg\/dL, before breakfast, Mon, Mar 2, 2026, 7:10.AM is already logged/),
  ).toBeVisible();
  await button(page, 'Don’t save').click();
  await expect(glucose(page)).toHaveValue('100');
  await button(page, 'Save and add next').click();
  await button(page, 'Save both').click();
  await expect(glucose(page)).toHaveValue('');
  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(readingRows(page)).toHaveCount(2);
});

test('the period follows habit, and a sheet left open saves the moment of saving', async ({ page }) => {
  const readings = [11, 12, 13].map((day) => aReading(`2026-03-${day} 10:30`));
  await page.clock.setFixedTime('2026-03-14T10:40Z');
  await openWith(page, { profiles: [PROFILE], readings }, '/reading');
  await expect(radio(page, 'Before breakfast')).toBeChecked();
  await glucose(page).fill('140');
  await page.clock.setFixedTime('2026-03-14T17:40Z');
  await saveReading(page);
  await expect(readingRows(page).first()).toHaveText(/140.*Before dinner · 5:40.PM/);
});

test('a toast ends with its profile', async ({ page }) => {
  const relative = { ...PROFILE, id: anId(), name: 'Relative', createdAt: PROFILE.createdAt + 1 };
  await openWith(page, { profiles: [PROFILE, relative] });
  await addReading(page, '140');
  await readingRows(page).click();
  await button(page, 'Delete').click();
  await button(page, 'Undo').waitFor();
  await button(page, /switch profile/).click();
  await radio(page, /^Relative/).click();
  await button(page, 'Relative, switch profile').waitFor();
  expect(await button(page, 'Undo').count()).toBe(0);
});

test('an editor saves only what was changed in it, so a correction made elsewhere stays', async ({
  page,
  secondDevice,
}) => {
  await pair(page, secondDevice, [aReading('2026-03-01 08:00', { glucoseMgdl: 101 })]);
  await readingRows(secondDevice).click();
  await textbox(secondDevice, /^Note/).fill('After a walk');
  await readingRows(page).click();
  await glucose(page).fill('110');
  const arrived = secondDevice.waitForResponse(async (response) => /"glucoseMgdl":110/.test(await response.text()), {
    timeout: 30_000,
  });
  await saveReading(page);
  await arrived;
  // Logs does not refresh behind the sheet. The next poll shows that the correction has been stored.
  await secondDevice.waitForRequest('**/sync', { timeout: 30_000 });
  await saveReading(secondDevice);
  for (const device of [secondDevice, page]) {
    await expect(readingRows(device)).toHaveText(/110 mg\/dL.*After a walk/, { timeout: 30_000 });
  }
});

test('at 200% text on a 320 px screen, no period breaks inside a word', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openWith(page, { profiles: [PROFILE] }, '/reading');
  await page.addStyleTag({ content: 'html { font-size: 32px }' });
  const linesOfLastWord = () =>
    page.getByText('Before breakfast').evaluate(({ firstChild }) => {
      const word = new Range();
      word.selectNodeContents(firstChild);
      word.setStart(firstChild, 'Before '.length);
      return word.getClientRects().length;
    });
  await expect.poll(linesOfLastWord, { timeout: 5000 }).toBe(1);
});

test('Save stays at the bottom edge when a tablet is turned or a window resized', async ({ page }) => {
  await openWith(page, { profiles: [PROFILE] }, '/reading');
  await glucose(page).fill('123');
  for (const [width, height] of [
    [1024, 1366],
    [1366, 1024],
    [1366, 1200],
    [740, 360],
  ]) {
    await page.setViewportSize({ width, height });
    await expect(async () => {
      const box = await button(page, 'Save').boundingBox();
      expect(Math.abs(height - 8 - box.y - box.height)).toBeLessThan(3);
    }).toPass({ timeout: 5000 });
  }
  await expect(glucose(page)).toBeFocused();
});

test('a number in the other unit switches the unit without losing the entry', async ({ page }) => {
  await openWith(page, { profiles: [PROFILE] });
  await button(page, 'Add reading').click();
  await glucose(page).fill('5.6');
  await textbox(page, /^Note/).fill('New meter');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('This looks like mmol/L');
  await button(page, 'Switch the unit (mmol/L)').click();
  await expect(textbox(page, 'Glucose (mmol/L)')).toHaveValue('5.6');
  await saveReading(page);
  await expect(readingRows(page)).toHaveText(/^5.6 mmol\/L.*New meter/);
});

test('a long name is cut short on the title’s line, and shared text has it among several profiles', async ({
  page,
}) => {
  const name = 'Maria Aparecida dos Santos Albuquerque';
  const profiles = [
    { ...PROFILE, name },
    { ...PROFILE, id: anId(), createdAt: PROFILE.createdAt + 1 },
  ];
  await openWith(page, { profiles, readings: [aReading('2026-03-01 08:00')] });
  async function expectOneLine(title: string, named) {
    await expect(async () => {
      const [first, second] = [
        await page.getByRole('heading', { name: title }).boundingBox(),
        await named.boundingBox(),
      ];
      expect(second.y).toBeLessThan(first.y + first.height / 2);
      expect(second.x + second.width).toBeLessThanOrEqual(360);
    }).toPass({ timeout: 5000 });
  }
  await expectOneLine('Logs', button(page, /switch profile$/));
  await button(page, /^Share or delete/).click();
  await expect(page.getByRole('dialog')).toContainText(`${name}: Glucose 100 mg/dL, before breakfast`);
  await button(page, 'Cancel').click();
  await button(page, 'Add reading').click();
  await expectOneLine('New reading', page.getByText(`For ${name}`));
});
