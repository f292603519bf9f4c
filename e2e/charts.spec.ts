import { aPill, aReading, PROFILE } from '@/__tests__/support/records';
import { palettes } from '@/constants/colors';
import { madeUpProfile } from '@/scripts/made-up-readings';

import { button, expect, expectAccessible, openTab, openWith, radio, readingRows, test } from './support/app';
import { inspectPicture } from './support/pictures';

test('charts step back in time, show a tapped point, and own up to what is not drawn', async ({ page }) => {
  await page.clock.setFixedTime('2026-03-14T12:00Z');
  const readings = [
    aReading('2026-03-02 08:00', { glucoseMgdl: 60 }),
    aReading('2026-03-08 07:00', { glucoseMgdl: 100 }),
    aReading('2026-03-08 12:00', { glucoseMgdl: 120, period: 'before_lunch' }),
    aReading('2026-03-14 08:00', { glucoseMgdl: 190 }),
    aReading('2026-03-14 09:00', { glucoseMgdl: 150, period: 'other' }),
  ];
  await openWith(page, { profiles: [PROFILE], readings }, '/charts');
  await expect(page.getByTestId('chart-window')).toHaveText('Mar 8, 2026 – Mar 14, 2026');
  await expect(page.getByTestId('stat-average')).toHaveText('Average140');
  await expect(page.getByTestId('share-inRange')).toContainText('75%');
  await expect(page.getByText(/1 “Other” reading has no line/)).toBeVisible();

  const chart = page.getByRole('img', { name: /^Before meal: 2 points from 110 mg\/dL to 190 mg\/dL/ });
  await chart.click({ position: { x: 60, y: 140 } });
  await expect(page.getByText('Sun, Mar 8, 2026 · Before meal · 110 mg/dL · 2 readings')).toBeVisible();

  await button(page, 'Earlier').click();
  await expect(page.getByTestId('share-low')).toContainText('100%');
  await expect(page.getByText('Before meal: Not enough data')).toBeVisible();
  await expect(button(page, 'Earlier')).toBeDisabled();
  await radio(page, 'Day').click();
  await expect(page.getByTestId('chart-window')).toHaveText('Mar 7, 2026');
  await radio(page, 'Year').click();
  await expect(page.getByTestId('chart-window')).toHaveText('Apr 1, 2025 – Mar 31, 2026');
  await expect(page.getByTestId('stat-count')).toHaveText('Readings5');
});

test('the main figures need no scrolling, a point opens its readings, and the date stays with its profile', async ({
  page,
}) => {
  await page.clock.setFixedTime('2026-03-14T12:00Z');
  const other = madeUpProfile({ name: 'Dad' }, 2);
  const readings = [
    aReading('2025-10-08 08:00', { glucoseMgdl: 55, note: 'Dizzy' }),
    aReading('2025-10-09 08:00', { glucoseMgdl: 151 }),
    aReading('2026-03-14 08:00'),
  ];
  await openWith(page, { profiles: [PROFILE, other], readings }, '/charts');
  for (const figure of ['average', 'inRange', 'lows', 'min', 'max', 'count']) {
    await expect(page.getByTestId(`stat-${figure}`)).toBeInViewport({ ratio: 1 });
  }
  await radio(page, 'Year').click();
  await page.getByTestId('low-marks').click({ force: true });
  await button(page, /^Oct 8, 8:00.AM · Before breakfast · 55 mg\/dL · Low/).click();
  await expect(readingRows(page)).toContainText(['55']);
  await expect(readingRows(page)).toHaveCount(1);
  await button(page, 'Back').click();

  await radio(page, 'Day').click();
  await expect(page.getByTestId('chart-window')).toHaveText('Oct 8, 2025');
  await button(page, 'Sample, switch profile').click();
  await radio(page, /^Dad,/).click();
  await expect(page.getByTestId('chart-window')).toHaveText('Mar 8, 2026 – Mar 14, 2026');
});

test('acceptance 14: a low inside an in-range average is marked in every range, and listed in the report', async ({
  page,
}) => {
  await page.clock.setFixedTime('2026-03-14T23:00Z');
  const readings = [
    aReading('2026-03-13 07:00', { glucoseMgdl: 110 }),
    aReading('2026-03-14 03:00', { glucoseMgdl: 61, period: 'other' }),
    aReading('2026-03-14 07:00', { glucoseMgdl: 150 }),
    aReading('2026-03-14 18:00', { glucoseMgdl: 52, period: 'before_dinner', note: 'Shaky after the walk' }),
  ];
  const pills = [aPill({ times: ['08:00'] }), aPill({ name: 'Stopped', active: false })];
  await openWith(page, { profiles: [PROFILE], readings, pills }, '/charts');
  const chart = page.getByRole('img', { name: /2 lows, down to 52 mg\/dL\.$/ });
  // A year is too narrow to draw two lows of one day apart.
  for (const [range, window, markCount] of [
    ['Year', 'Apr 1, 2025 – Mar 31, 2026', 1],
    ['Month', 'Feb 13, 2026 – Mar 14, 2026', 2],
    ['Day', 'Mar 14, 2026', 2],
    ['Week', 'Mar 8, 2026 – Mar 14, 2026', 2],
  ] as const) {
    await radio(page, range).click();
    await expect(page.getByTestId('chart-window')).toHaveText(window);
    const marks = chart.getByTestId('low-marks');
    expect((await marks.getAttribute('d'))!.match(/M/g)).toHaveLength(markCount);
    const [drawn, band] = [(await marks.boundingBox())!, (await chart.locator('rect').boundingBox())!];
    expect(drawn.y + drawn.height - 10).toBeGreaterThan(band.y + band.height);
  }
  await button(page, 'Show values').first().click();
  await expect(button(page, /Mar 14, 2026 · Before meal · 101 mg\/dL · 2 readings/)).toBeVisible();
  await expect(button(page, /· Low/)).toContainText([/3:00.AM · Other · 61/, /6:00.PM · Before dinner · 52/]);
  await expectAccessible(page);

  await openTab(page, 'Reports');
  await button(page, 'Preview').click();
  const report = page.getByTitle('Glucose report').contentFrame();
  await expect(report.locator('.lows tbody tr')).toContainText([/Other61 mg\/dL$/, '52 mg/dLShaky after the walk']);
  await expect(report.getByRole('listitem')).toContainText(['Metformin 500 mg']);
  await expect(report.getByRole('listitem')).toHaveCount(1);
  const glucose = (await report.getByRole('img').first().getAttribute('src'))!;
  const picture = await inspectPicture(page, glucose, palettes.light.low);
  // The legend's sign alone would be a third of this.
  expect(picture.matching).toBeGreaterThan(450);
});

test('charts open offline', async ({ page, context }) => {
  const chartCode = page.waitForResponse(/ChartsView/);
  await openWith(page, { profiles: [PROFILE] });
  await (await chartCode).finished();
  await context.setOffline(true);
  await openTab(page, 'Charts');
  await expect(page.getByText('Bedtime: Not enough data')).toBeVisible();
});

test.describe('after flying west over the date line', () => {
  test.use({ timezoneId: 'Pacific/Honolulu' });

  test('a reading dated tomorrow is still charted', async ({ page }) => {
    await page.clock.setFixedTime('2026-03-14T23:00Z');
    await openWith(
      page,
      { profiles: [PROFILE], readings: [aReading('2026-03-15 08:00', { utcOffsetMinutes: 780 })] },
      '/charts',
    );
    await expect(page.getByTestId('stat-count')).toHaveText('Readings1');
  });
});

test('charts compare with the range before, name only the series in use, and a point opens just its readings', async ({
  page,
}) => {
  await page.clock.setFixedTime('2026-03-14T22:00Z');
  const at = (when: string, period: string, glucoseMgdl: number) =>
    aReading(`2026-03-${when}`, { period, glucoseMgdl });
  const readings = [
    at('02 07:00', 'before_breakfast', 251),
    at('03 07:00', 'before_breakfast', 53),
    at('13 03:10', 'other', 400),
    at('13 07:00', 'before_breakfast', 100),
    at('13 09:00', 'after_breakfast', 150),
    at('13 12:00', 'before_lunch', 110),
    at('13 14:00', 'after_lunch', 170),
    at('14 07:00', 'before_breakfast', 90),
  ];
  await openWith(page, { profiles: [PROFILE], readings }, '/charts');
  for (const [name, now, before] of [
    ['average', 'Average170', '152'],
    ['inRange', 'In range83%', '0%'],
    ['veryLow', 'Under 54 mg/dL0', '1'],
    ['veryHigh', 'Over 250 mg/dL1', '1'],
  ]) {
    await expect(page.getByTestId(`stat-${name}`)).toHaveText(now);
    await expect(page.getByTestId(`was-${name}`)).toHaveText(`was ${before}`);
  }
  await expect(page.getByText('After meal: Not enough data')).toBeVisible();
  await expect(page.getByText(/^(Bedtime|Weight)/)).toHaveCount(0);
  await expect(page.getByTestId('time-of-day').getByTestId('high-dots')).toHaveAttribute('d', /^M[^M]+$/);
  await expectAccessible(page);

  await button(page, 'Show values').first().click();
  await button(page, /After meal · 160 mg\/dL · 2 readings/).click();
  await expect(readingRows(page)).toContainText(['170', '150']);
  await expect(readingRows(page)).toHaveCount(2);
  await button(page, 'Show everything').click();
  await expect(readingRows(page)).toHaveCount(5);
  await button(page, 'Back').click();

  await button(page, 'Earlier').click();
  await button(page, 'Back to today').click();
  await expect(page.getByTestId('chart-window')).toHaveText('Mar 8, 2026 – Mar 14, 2026');
});
