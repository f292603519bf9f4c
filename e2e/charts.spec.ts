import { aReading, PROFILE } from '@/__tests__/support/records';

import { button, expect, openTab, openWith, radio, test } from './support/app';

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
  await expect(page.getByText(/1 “Other” reading is counted/)).toBeVisible();

  const chart = page.getByRole('img', { name: /^Before meal: 2 points from 110 to 190 mg\/dL/ });
  await chart.click({ position: { x: 60, y: 140 } });
  await expect(page.getByText('Sun, Mar 8, 2026 · Before meal · 110 mg/dL · 2 readings')).toBeVisible();

  await button(page, 'Earlier').click();
  await expect(page.getByTestId('share-low')).toContainText('100%');
  await expect(page.getByText('Before meal: Not enough data')).toBeVisible();
  await expect(button(page, 'Earlier')).toBeDisabled();
  await radio(page, 'Year').click();
  await expect(page.getByTestId('chart-window')).toHaveText('Apr 1, 2025 – Mar 31, 2026');
  await expect(page.getByTestId('stat-count')).toHaveText('Readings5');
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
