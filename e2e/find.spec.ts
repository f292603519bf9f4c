import { aPill, aReading, PROFILE } from '@/__tests__/support/records';
import { madeUpReadings } from '@/scripts/made-up-readings';

import { button, expect, expectAccessible, goOffline, openWith, readingRows, test, textbox } from './support/app';

const NOW = Date.parse('2026-03-14T21:00Z');
const PILL = aPill();
const FEW = {
  profiles: [PROFILE],
  pills: [PILL],
  readings: [
    aReading('2026-01-05 07:00', { glucoseMgdl: 61, note: 'Shaky' }),
    aReading('2026-01-05 22:00', { glucoseMgdl: 65, period: 'bedtime' }),
    aReading('2026-02-10 07:00', { glucoseMgdl: 110, pillIds: [PILL.id] }),
    aReading('2026-03-07 07:00', { glucoseMgdl: 300 }),
    aReading('2026-03-08 07:00', { glucoseMgdl: 100 }),
    aReading('2026-03-14 14:00', { glucoseMgdl: 201, period: 'after_lunch' }),
  ],
};

const checkbox = (page, name) => page.getByRole('checkbox', { name, exact: true });
// Logs stays in the page behind the search.
const results = (page) => page.getByRole('main').last().getByTestId('reading');
const expectValues = (page, values) => expect(results(page)).toHaveText(values.map((value) => RegExp(`^${value} `)));

test.beforeEach(({ page }) => page.clock.setFixedTime(NOW));

test('acceptance 16: a note from three years back is found and opened', async ({ page }) => {
  const dizzy = aReading('2022-10-19 15:20', { glucoseMgdl: 58, note: 'Felt dizzy at the café' });
  const others = madeUpReadings({ profileId: PROFILE.id, count: 6000, now: NOW, zone: () => 0 });
  await openWith(page, { profiles: [PROFILE], readings: [dizzy, ...others] });
  await button(page, 'Find a reading').click();
  await textbox(page, 'Search notes and pills').pressSequentially('cafe DIZZY');
  await expectValues(page, [58]);
  await expect(page.getByRole('heading', { name: 'Wed, Oct 19, 2022' })).toBeVisible();
  await expect(page.getByTestId('find-status')).toHaveText('1 reading');
  await expectAccessible(page);

  await results(page).click();
  await expect(textbox(page, /^Note/)).toHaveValue(dizzy.note);
  await textbox(page, /^Glucose/).fill('57');
  await button(page, 'Save').click();
  await expectValues(page, [57]);
  await expect(textbox(page, 'Search notes and pills')).toHaveValue('cafe DIZZY');
});

test('filters combine, pills are searched by name, and an empty result says what to do', async ({ page }) => {
  await openWith(page, FEW, '/find');
  await checkbox(page, 'Low').click();
  await expectValues(page, [65, 61]);
  await checkbox(page, 'High').click();
  await expectValues(page, [201, 300, 65, 61]);
  await button(page, 'Any period').click();
  await checkbox(page, 'Bedtime').click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expectValues(page, [65]);

  await textbox(page, 'Search notes and pills').fill('metf');
  await expect(page.getByText('No readings match')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Clear the search').click();
  await textbox(page, 'Search notes and pills').fill('metf');
  await expect(results(page)).toHaveText([/^110.*Metformin 500 mg/]);
});

test('Go to date starts the list there, and a link shows just its days', async ({ page }) => {
  await openWith(page, FEW, '/find');
  await button(page, 'Go to date').click();
  await page.getByLabel('Date', { exact: true }).fill('');
  await button(page, 'Show readings').click();
  await expect(page.getByRole('alert')).toHaveText('Choose a date.');
  await page.getByLabel('Date', { exact: true }).fill('2026-02-20');
  await button(page, 'Show readings').click();
  await expectValues(page, [110, 65, 61]);
  await button(page, 'Later days').click();
  await expectValues(page, [201, 100, 300, 110, 65, 61]);

  await page.goto('/find?from=2026-03-07&to=2026-03-08');
  await expectValues(page, [100, 300]);
  await button(page, 'Any date').click();
  await expect(results(page)).toHaveCount(6);
  await page.goto('/find?to=2026-02-30');
  await expect(page.getByText('Nothing here').last()).toBeVisible();
});

test('on a tablet, a new search shows its first result even when the list was scrolled', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  const readings = madeUpReadings({ profileId: PROFILE.id, count: 400, now: NOW, zone: () => 0 });
  await openWith(page, { profiles: [PROFILE], readings }, '/find?to=2026-01-10');
  const heading = (name) => page.getByRole('heading', { name });
  await heading('Sat, Jan 10, 2026').hover();
  // The first match shows before there is anything to scroll to.
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(heading('Sat, Jan 10, 2026')).not.toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
  await button(page, 'Later days').click();
  await expect(heading('Sat, Jan 17, 2026')).toBeInViewport();
});

test('the summary covers seven days, follows a delete while offline, and stands beside the list on a tablet', async ({
  page,
}) => {
  await openWith(page, FEW);
  const summary = page.getByTestId('summary');
  await expect(summary).toHaveText(/201 mg\/dLHighToday, 2:00.PM.*151 mg\/dL.*50% of 2 readings/);
  await goOffline(page);
  await button(page, /^Share or delete 201/).click();
  await button(page, 'Delete').click();
  await expect(page.getByText(/^Deleted 201 mg\/dL of Mar 14, 2026, 2:00.PM$/)).toBeVisible();
  await expect(summary).toHaveText(/100 mg\/dLIn range.*Mar 8.*100 mg\/dL.*100% of 1 reading/);

  await page.setViewportSize({ width: 1024, height: 768 });
  await expect(async () => {
    const [card, row] = [await summary.boundingBox(), await readingRows(page).first().boundingBox()];
    expect(card.x + card.width).toBeLessThan(row.x);
    expect(row.x + row.width).toBeGreaterThan(900);
  }).toPass();
  await expectAccessible(page);
});

test('an empty logbook offers an import', async ({ page }) => {
  await openWith(page, { profiles: [PROFILE] });
  await button(page, 'Import a CSV file').click();
  await expect(page).toHaveURL('/settings/import');
});

test('a swiped row keeps its value in view, and closes when another is swiped', async ({ page }) => {
  await openWith(page, FEW);
  for (const [index, value] of ['201', '100'].entries()) {
    await readingRows(page).nth(index).hover();
    const { y } = await readingRows(page).nth(index).boundingBox();
    await page.mouse.move(280, y + 30);
    await page.mouse.down();
    await page.mouse.move(80, y + 30, { steps: 12 });
    await page.mouse.up();
    await expect(page.getByTestId('swiped-value')).toHaveText([value]);
    await page.getByTestId('swiped-value').hover();
  }
  await button(page, 'Delete').click();
  await expect(page.getByText(/^Deleted 100 mg\/dL/)).toBeVisible();
});
