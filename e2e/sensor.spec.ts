import { aDose } from '@/__tests__/support/basal';
import { aPill, aReading, PROFILE } from '@/__tests__/support/records';
import { sensorReadings } from '@/__tests__/support/sensor';

import { expect, expectAccessible, openTab, openWith, radio, readingRows, test } from './support/app';
import { printReport } from './support/print';

test('acceptance 28: 90 days of sensor data show their highs on Charts and make a PDF of five pages or fewer', async ({
  page,
}) => {
  await page.clock.setFixedTime('2026-03-14T23:59Z');
  const readings = sensorReadings('2026-03-14', 90, 318);
  // A low on most nights, which is more than the first page can list.
  for (let at = 30; at < readings.length; at += 400) readings[at].glucoseMgdl = 50 + (at % 17);
  readings.at(-250).glucoseMgdl = 590;
  const pill = aPill({ name: 'Humalog', dose: '', varies: true, isInsulin: true });
  const doses = readings
    .filter((_, step) => step % 72 === 36)
    .map(({ takenAt }) => aDose(pill, takenAt, { amount: 6 }));
  await openWith(page, { profiles: [PROFILE], readings, pills: [pill], doses }, '/charts');

  const chart = page.getByTestId('time-of-day');
  for (const [range, drawn] of [
    ['Week', 'outer-band'],
    ['Month', 'outer-band'],
    ['Year', 'outer-band'],
    ['Day', 'day-line'],
  ]) {
    await radio(page, range).click();
    await expect(page.getByTestId('stat-count')).toContainText(
      { Week: '2,016', Month: '8,640', Year: '25,920', Day: '288' }[range],
    );
    await expect(page.getByRole('img').first()).toHaveAccessibleName(
      /time of day\. Highest: 590 mg\/dL on Mar 14, 3:10.AM/,
    );
    await expect(chart.getByText('600')).toBeVisible();
    const [picture, target, line, highest] = await Promise.all(
      [
        chart,
        chart.locator('rect'),
        chart.getByTestId(drawn),
        chart.getByTestId(range === 'Day' ? drawn : 'high-dots'),
      ].map((part) => part.boundingBox()),
    );
    expect(line.y + line.height / 2).toBeLessThan(target.y);
    expect(highest.y - picture.y).toBeLessThan(15);
  }
  await expectAccessible(page);

  await openTab(page, 'Reports');
  await radio(page, '90').click();
  await expect(page.getByText('25,920 readings in this range')).toBeVisible();
  expect((await printReport(page)).pageCount).toBeLessThanOrEqual(5);
  await expect(page.locator('.sensor tbody tr')).toHaveCount(90);
  await expect(page.locator('.sensor tbody td').last()).toHaveText('24 units');
  await expect(page.locator('.lows tbody tr')).toHaveCount(10);
  await expect(page.getByRole('img').first()).toHaveAccessibleName(/time of day/);
});

test('a sensor’s day is one row that opens its readings, and a typed reading stays in sight', async ({ page }) => {
  await page.clock.setFixedTime('2026-03-14T23:59Z');
  const typed = aReading('2026-03-14 03:02', { period: 'other', glucoseMgdl: 400 });
  await openWith(page, { profiles: [PROFILE], readings: [...sensorReadings('2026-03-14', 2, 140), typed] });
  await expect(page.getByTestId('sensor-day')).toContainText(['288 readings', '288 readings']);
  await expect(readingRows(page)).toHaveText([/^400/]);
  await expectAccessible(page);
  await page.getByTestId('sensor-day').first().click();
  await expect(page.getByTestId('find-status')).toHaveText('289 readings');
});
