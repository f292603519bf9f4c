import {
  addReading,
  backToTab,
  button,
  expect,
  onboard,
  openMore,
  openTab,
  radio,
  readingRows,
  test,
  textbox,
} from './support/app';

test('acceptance 1: a reading typed in mg/dL shows in mmol/L after the unit is switched', async ({ page }) => {
  await onboard(page);
  await addReading(page, '126', 'Before breakfast');
  await expect(readingRows(page)).toContainText(['126 mg/dL']);
  await expect(readingRows(page)).toContainText(['Before breakfast']);

  await openMore(page, 'Settings');
  await radio(page, 'mmol/L').click();
  await backToTab(page, 'Logs');
  await expect(readingRows(page)).toContainText(['7.0 mmol/L']);
  await expect(page).toHaveURL('/');

  await page.reload();
  await expect(readingRows(page)).toContainText(['7.0 mmol/L']);
});

test('acceptance 2: 700 mg/dL is blocked with the range', async ({ page }) => {
  await onboard(page);
  await button(page, 'Add reading').click();
  await textbox(page, /^Glucose/).fill('700');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a value from 20 to 600 mg/dL.');

  await page.goto('/');
  await expect(page.getByText('No readings yet')).toBeVisible();
});

test('acceptance 3: readings of one profile do not show for another', async ({ page }) => {
  await onboard(page, 'A');
  await openMore(page, 'Profiles');
  for (const name of ['C', 'B']) {
    await button(page, 'Add profile').click();
    await textbox(page, 'Name').fill(name);
    await button(page, 'Save').click();
    await expect(radio(page, new RegExp(`^${name},`))).toBeChecked();
  }
  await backToTab(page, 'Logs');
  await addReading(page, '100', 'Bedtime');
  await addReading(page, '120', 'Bedtime');
  await expect(readingRows(page)).toHaveCount(2);

  await button(page, 'B, switch profile').click();
  await radio(page, /^A,/).click();
  await expect(page.getByText('No readings yet')).toBeVisible();
  await openTab(page, 'Charts');
  await expect(page.getByText('Bedtime: Not enough data')).toBeVisible();
  await expect(page.getByTestId('stat-average')).toHaveCount(0);
});

test('acceptance 4: the histogram shows the mean of each period', async ({ page }) => {
  await onboard(page);
  await addReading(page, '100', 'Before breakfast');
  await addReading(page, '120', 'Before breakfast');
  await addReading(page, '140', 'Bedtime');
  await openTab(page, 'Charts');
  await radio(page, 'Month').click();
  await expect(page.getByTestId('bar-before_breakfast')).toHaveText('Before breakfast · 2 readings110');
  await expect(page.getByTestId('bar-bedtime')).toHaveText('Bedtime · 1 reading140');
  await expect(page.getByTestId('stat-average')).toHaveText('Average120');
});
