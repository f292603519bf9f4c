import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { button, radio } from './app';

/** Leaves the app for the report that the Reports tab is set to, and prints it on Letter, the shorter paper. */
export async function printReport(page: Page) {
  await radio(page, 'HTML').click();
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, 'Share').click()]);
  const body = await readFile(await file.path());
  await page.route('**/saved.html', (route) => route.fulfill({ contentType: 'text/html', body }));
  await page.goto('/saved.html');
  await page.setViewportSize({ width: 720, height: 960 });
  await page.emulateMedia({ media: 'print' });
  const pdf = await page.pdf({ format: 'Letter' });
  return { pdf, pageCount: pdf.toString('latin1').match(/\/Type \/Page\b/g).length };
}
