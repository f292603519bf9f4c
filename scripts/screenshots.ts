// Retakes the README's pictures from the demo data: npx tsx scripts/screenshots.ts
import { withWebApp } from '@/bench/browser';

import { demoRecords } from './demo-records';

const SETTLE_MS = 800;
const PAPER = { width: 720, height: 960 };

void withWebApp(async (openWith) => {
  const page = await openWith(demoRecords());
  await page.addInitScript('navigator.storage.persisted = async () => true');
  async function take(name: string): Promise<void> {
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `docs/images/${name}.png` });
  }
  await page.goto('/');
  await take('logs');
  await page.getByRole('button', { name: 'Add reading' }).click();
  await page.getByRole('textbox', { name: /^Glucose/ }).fill('112');
  await take('editor');
  await page.goto('/sheet');
  await take('sheet');
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/charts');
  await take('charts');

  await page.goto('/reports');
  await page.getByRole('button', { name: 'Preview' }).click();
  await page.frameLocator('iframe').getByRole('heading', { level: 1 }).waitFor();
  const report = await page.locator('iframe').getAttribute('srcdoc');
  await page.goto('about:blank');
  await page.setContent(report ?? '');
  await page.setViewportSize(PAPER);
  await page.emulateMedia({ media: 'print', colorScheme: 'light' });
  await take('report');
});
