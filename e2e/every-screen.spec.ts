import { SCREEN_PATHS } from '@/__tests__/support/screens';
import { demoRecords } from '@/scripts/demo-records';

import { expect, expectAccessible, openWith, test } from './support/app';
import { clippedText } from './support/language';

for (const path of ['/onboarding', '/nowhere', ...SCREEN_PATHS]) {
  test(`${path} passes axe, and nothing leaves a 360 px screen at 200% text`, async ({ page }) => {
    await page.addInitScript(() =>
      addEventListener('readystatechange', () => (document.documentElement.style.fontSize = '32px'), true),
    );
    await openWith(page, path === '/onboarding' ? {} : demoRecords(), path);
    await expect(page.getByRole('heading', { level: 1 }).last()).toBeInViewport();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await expectAccessible(page);
    if (process.env.SHOTS)
      await page.screenshot({ path: `${process.env.SHOTS}/${path.split('?')[0].replaceAll('/', '_')}.png` });

    expect(await clippedText(page)).toEqual([]);
  });
}
