import { createAccount, PASSWORD, signInFromOnboarding, submitSignIn, test } from './support/account';
import { button, expect, expectAccessible, openWith, radio } from './support/app';
import { aReading, PROFILE } from '../__tests__/support/records';

const shot = async (page, name) => process.env.SHOTS && page.screenshot({ path: `${process.env.SHOTS}/${name}.png` });

test('changing the password signs out the other device, which takes the new one', async ({ page, secondDevice }) => {
  await openWith(page, { profiles: [PROFILE] }, '/settings/sync');
  const email = await createAccount(page);
  await signInFromOnboarding(secondDevice, email);
  await expect(secondDevice.getByText('No readings yet')).toBeVisible();

  await button(page, 'Change password').click();
  const [current, next] = ['Current password', 'New password'].map((label) => page.getByLabel(label, { exact: true }));
  await current.fill('not this one');
  await next.fill('short');
  await button(page, 'Save').click();
  await expect(page.getByText('Use at least 8 characters.')).toBeVisible();
  await next.fill('battery staple');
  await button(page, 'Save').click();
  await expect(page.getByText('The current password is wrong.')).toBeVisible();
  await expectAccessible(page);
  await shot(page, 'password');
  await current.fill(PASSWORD);
  await button(page, 'Save').click();
  await expect(page.getByText('Password changed')).toBeVisible();
  await button(page, 'Sync now').click();
  await expect(page.getByText('Up to date')).toBeVisible();
  await shot(page, 'sync');

  await secondDevice.goto('/settings/sync');
  await expect(
    secondDevice
      .getByText(/You were signed out/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
  await secondDevice.goto('/sign-in');
  await submitSignIn(secondDevice, email, { password: 'battery staple' });
  await expect(secondDevice.getByText('Signed in', { exact: true })).toBeVisible();
});

test('a link is listed and withdrawn, and the doctor then sees a plain page', async ({
  page,
  secondDevice: doctor,
}) => {
  const yesterday = new Date(Date.now() - 86_400_000).toISOString().slice(0, 10);
  await openWith(page, { profiles: [PROFILE], readings: [aReading(`${yesterday} 08:00`)] }, '/settings/sync');
  await createAccount(page);
  await button(page, 'Report links').click();
  await expect(page.getByText('No report links')).toBeVisible();
  await button(page, 'Open Reports').click();
  await radio(page, 'CSV').click();
  const upload = page.waitForRequest(/\/media\?/);
  await button(page, 'Get a link').click();
  expect(new URL((await upload).url()).searchParams.get('profileId')).toBe(PROFILE.id);
  const link = await page.getByText(/\/media\//).innerText();

  await page.route('**/links', (route) => (route.request().isNavigationRequest() ? route.fallback() : route.abort()));
  await page.goto('/settings/links');
  await expect(page.getByText(/could not be reached/)).toBeVisible();
  await page.unroute('**/links');
  await button(page, 'Try again').click();
  await expect(page.getByText(/^Made .* Works until/)).toBeVisible();
  await expect(page.getByText(/\/media\//)).toBeVisible();
  await expect(button(page, 'Share link')).toBeVisible();
  await expectAccessible(page);
  await shot(page, 'links');
  await page.addStyleTag({ content: 'html { font-size: 32px }' });
  await page.emulateMedia({ colorScheme: 'dark' });
  await shot(page, 'links-large');

  await button(page, /^Withdraw .*\.csv$/).click();
  await page.route('**/links/*', (route) => route.abort(), { times: 1 });
  await button(page, 'Withdraw').click();
  await expect(page.getByRole('dialog').getByText(/could not be reached/)).toBeVisible();
  expect((await doctor.request.get(link)).status()).toBe(200);
  await button(page, 'Withdraw').click();
  await expect(page.getByText('No report links')).toBeVisible();

  await doctor.goto(link);
  await expect(doctor.getByRole('heading', { name: 'This link no longer works' })).toBeVisible();
  await expectAccessible(doctor);
  await shot(doctor, 'ended');
});
