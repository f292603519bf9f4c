import { expect, test } from './support/app';

test('an uncaught error is noticed in any page of any context', async ({ page, context, browser, uncaughtErrors }) => {
  const elsewhere = await browser.newPage();
  await page.evaluate(() => void setTimeout(() => JSON.parse('')));
  await (await context.newPage()).evaluate(() => void Promise.reject(new Error('second tab')));
  await elsewhere.evaluate(() => void Promise.reject(new Error('other device')));
  await expect.poll(() => uncaughtErrors).toHaveLength(3);
  await elsewhere.close();
  uncaughtErrors.length = 0;
});
