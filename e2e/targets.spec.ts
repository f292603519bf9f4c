import { aReading, PROFILE } from '@/__tests__/support/records';
import { madeUpProfile } from '@/scripts/made-up-readings';

import {
  backToTab,
  button,
  expect,
  expectAccessible,
  openMore,
  openTab,
  openWith,
  radio,
  readingRows,
  test,
  textbox,
} from './support/app';

test('acceptance 13: targets by meal agree on every screen and in the report', async ({ page }) => {
  await page.clock.setFixedTime('2026-03-14T23:00Z');
  const readings = [
    aReading('2026-03-13 07:00', { glucoseMgdl: 95 }),
    aReading('2026-03-14 07:00', { glucoseMgdl: 104 }),
    aReading('2026-03-14 09:30', { glucoseMgdl: 104, period: 'after_breakfast' }),
    aReading('2026-03-14 14:00', { glucoseMgdl: 141, period: 'after_lunch' }),
    aReading('2026-03-14 22:00', { glucoseMgdl: 141, period: 'bedtime' }),
  ];
  await openWith(page, { profiles: [PROFILE], readings });
  await openMore(page, 'Settings', 'Target range, 70–180 mg/dL');
  await page.getByRole('switch', { name: 'Own range before meals' }).click();
  await page.getByRole('switch', { name: 'Own range after meals' }).click();
  await textbox(page, /^Before meal, Upper/).fill('65');
  await textbox(page, /^After meal, Upper/).fill('140');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('above the lower');
  await expectAccessible(page);
  await textbox(page, /^Before meal, Upper/).fill('95');
  await button(page, 'Save').click();
  const targets = ['Before meal 70–95 mg/dL', 'After meal 70–140 mg/dL', 'Other times 70–180 mg/dL'];
  await expect(button(page, ['Target range', ...targets].join(', '))).toBeVisible();

  await backToTab(page, 'Logs');
  await expect(page).toHaveURL('/');
  await page.reload();
  await expect(readingRows(page)).toContainText(['In range', 'High', 'In range', 'High', 'In range']);

  await openTab(page, 'Charts');
  await expect(page.getByTestId('stat-inRange')).toHaveText('In range60%');
  await expect(page.getByTestId('share-high')).toContainText('2 readings');
  for (const entry of ['Before meal (target 70–95)', 'After meal (target 70–140)', 'every line: 70–95 mg/dL']) {
    await expect(page.getByText(entry).first()).toBeVisible();
  }

  await openTab(page, 'Reports');
  await button(page, 'Preview').click();
  const report = page.getByTitle('Glucose report').contentFrame();
  await expect(report.getByText(targets.join(' · '))).toBeVisible();
  await expect(report.getByRole('row', { name: /^All readings/ })).toContainText('0% (0)60% (3)40% (2)');
  await expect(report.locator('.log td.glucose')).toHaveText([
    '95 mg/dL',
    '104 mg/dL ▲ High',
    '104 mg/dL',
    '141 mg/dL ▲ High',
    '141 mg/dL',
  ]);
  await button(page, 'Close').click();

  await openTab(page, 'Logs');
  await button(page, 'Add reading').click();
  await textbox(page, /^Glucose/).fill('104');
  const editor = page.getByRole('dialog');
  await radio(page, 'Before lunch').click();
  await expect(editor.getByText('High', { exact: true })).toBeVisible();
  await radio(page, 'After lunch').click();
  await expect(editor.getByText('In range', { exact: true })).toBeVisible();
});

test('the Target form saves to its own person, not to the active one', async ({ page }) => {
  const [mum, dad] = [madeUpProfile({ name: 'Mum' }), madeUpProfile({ name: 'Dad' }, 2)];
  await openWith(page, { profiles: [mum, dad] }, `/settings/target?profileId=${dad.id}`);
  await expect(page.getByRole('heading', { name: 'Dad' })).toBeVisible();
  await textbox(page, /^Upper/).fill('150');
  await button(page, 'Save').click();
  await openMore(page, 'Settings');
  await expect(button(page, 'Target range, 70–180 mg/dL')).toBeVisible();
  await page.goto(`/settings/target?profileId=${dad.id}`);
  await expect(textbox(page, /^Upper/)).toHaveValue('150');
});

test('a range by meal can be switched off again, whatever its fields hold', async ({ page }) => {
  const profile = madeUpProfile({ mealTargets: { bedtime: { targetLowMgdl: 90, targetHighMgdl: 150 } } });
  await openWith(page, { profiles: [profile] });
  await openMore(page, 'Settings', /^Target range, Bedtime 90–150/);
  await textbox(page, /^Bedtime, Lower/).fill('');
  await page.getByRole('switch', { name: 'Own range at bedtime' }).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Target range, 70–180 mg/dL')).toBeVisible();
});
