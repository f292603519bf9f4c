// Retakes the README's pictures from the demo data: npx tsx scripts/screenshots.ts
import { withWebApp } from '@/bench/browser';

import { demoRecords } from './demo-records';

const SETTLE_MS = 800;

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
  await page.goto('/charts');
  await take('charts');
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/reports');
  await take('reports');
});
