import { anEmail, signedIn, PASSWORD, signInFromOnboarding, signOut, submitSignIn, test } from './support/account';
import {
  addReading,
  backToTab,
  button,
  expect,
  expectAccessible,
  goOffline,
  openMore,
  readingRows,
  textbox,
} from './support/app';

test('acceptance 10: a reading added on one device appears on the other within 30 s', async ({
  page,
  secondDevice,
}) => {
  const email = await signedIn(page);
  await signInFromOnboarding(secondDevice, email);
  await expect(readingRows(secondDevice)).toHaveCount(1);

  await backToTab(page, 'Logs');
  await addReading(page, '143');
  await expect(readingRows(secondDevice).filter({ hasText: '143' })).toBeVisible({ timeout: 30_000 });

  await goOffline(secondDevice);
  await addReading(secondDevice, '88');
  await secondDevice.context().setOffline(false);
  await expect(readingRows(page)).toHaveCount(3, { timeout: 30_000 });
});

test('a new device waits for its profiles through a slow, failing server and makes no extra one', async ({
  page,
  secondDevice,
  faults,
}) => {
  const email = await signedIn(page);
  Object.assign(faults, { delayMs: 1500, status: 500 });
  await signInFromOnboarding(secondDevice, email);
  await expect(secondDevice.getByText('Fetching your logbook')).toBeVisible();
  await expect(secondDevice.getByText('The server had a problem')).toBeVisible();
  faults.status = undefined;
  await button(secondDevice, 'Try again').click();
  await expect(readingRows(secondDevice)).toHaveCount(1);
  await openMore(secondDevice, /^Profiles/);
  await expect(secondDevice.getByRole('radio')).toHaveCount(1);
});

test('a 401 returns to sign-in, and what was queued is sent afterwards', async ({ page, secondDevice, faults }) => {
  const email = await signedIn(page);
  await expectAccessible(page);
  faults.status = 500;
  await button(page, 'Sync now').click();
  await expect(page.getByText('Not synced', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await backToTab(page, 'Logs');
  await addReading(page, '143');

  faults.status = 401;
  await expect(page.getByText('You were signed out')).toBeVisible({ timeout: 30_000 });
  await expect(textbox(page, 'E-mail')).toHaveValue(email);
  faults.status = undefined;
  await submitSignIn(page, email);
  await expect(readingRows(page)).toHaveCount(2);
  await signInFromOnboarding(secondDevice, email);
  await expect(readingRows(secondDevice)).toHaveCount(2);
});

test('sign-in names what is wrong, and sends no password over plain http', async ({ page, baseURL }) => {
  await page.goto('/sign-in');
  await expect(textbox(page, 'Server address')).toHaveValue(baseURL!);
  await submitSignIn(page, anEmail());
  await expect(page.getByText('The e-mail address or password is wrong.')).toBeVisible();

  const sent: string[] = [];
  await page.route('**/auth/*', (route) => (sent.push(route.request().url()), route.abort()));
  await textbox(page, 'Server address').fill('http://logbook.invalid');
  await submitSignIn(page, anEmail());
  await expect(page.getByText('Use an https:// address.')).toBeVisible();
  await submitSignIn(page, 'no address', { isNew: true, password: 'short' });
  await expect(page.getByText('Use at least 8 characters.')).toBeVisible();
  await expectAccessible(page);
  expect(sent).toEqual([]);
});

for (const [choice, arrives] of [
  ['Add to this account', true],
  ['Remove from this device', false],
] as const) {
  test(`a different account asks first: ${choice}`, async ({ page, secondDevice }) => {
    await signedIn(page);
    await signOut(page);
    await button(page, 'Sign in').click();
    const email = anEmail();
    await submitSignIn(page, email, { isNew: true });
    await expect(page.getByText('The logbook belongs to another account')).toBeVisible();
    await expectAccessible(page);
    await button(page, choice).click();
    if (!arrives) await button(page, 'Remove').click();
    await expect(arrives ? page.getByText('Up to date') : button(page, 'Start logging')).toBeVisible();

    await signInFromOnboarding(secondDevice, email);
    await expect(arrives ? readingRows(secondDevice) : secondDevice.getByText('has no profile yet')).toBeVisible();
  });
}

test('deleting the account keeps the logbook on the device', async ({ page }) => {
  const email = await signedIn(page);
  await button(page, 'Delete account').click();
  await page.getByLabel('Password', { exact: true }).fill('wrong');
  await button(page, 'Delete for good').click();
  await expect(page.getByText('That password is wrong.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Delete for good').click();
  await expect(page.getByText('Sync is off')).toBeVisible();
  await button(page, 'Sign in').click();
  await submitSignIn(page, email);
  await expect(page.getByText('The e-mail address or password is wrong.')).toBeVisible();
  await backToTab(page, 'Logs');
  await expect(readingRows(page)).toHaveCount(1);
});
