import { madeUpProfile } from '@/scripts/made-up-readings';
import { button, expect, openWith, radio, test } from './support/app';
test('shots', async ({ page }) => {
  const choose = async (content) => {
    const c = page.waitForEvent('filechooser');
    await button(page, /^Choose (another )?file$/).click();
    await (await c).setFiles({ name: 'log.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
    await page.waitForTimeout(1200);
  };
  const shot = async (n, h = 740) => {
    await page.setViewportSize({ width: 360, height: h });
    await page.waitForTimeout(400);
    await page.screenshot({ path: `/tmp/csv-shots/${n}.png` });
    await page.setViewportSize({ width: 360, height: 740 });
  };
  await page.setViewportSize({ width: 360, height: 740 });
  await openWith(page, { profiles: [madeUpProfile({ glucoseUnit: 'mmol' })] }, '/settings/import');
  await choose(
    `Mum's sugars;;;;;\nDate;Before breakfast;Insulin (units);Pre-gym;Bedtime;During the night\nMarch 2026;;;;;\n14.03.2026;6,1;12;7,4;7,7;3,2\nnew strips from here;;;;;\n15.03.2026;5,9;10;HI;8,1;x`,
  );
  await shot('1');
  await button(page, /^Pre-gym/).click();
  await shot('2');
  await button(page, 'It holds something else').click();
  await shot('3');
  await button(page, 'Cancel').click();
  await button(page, 'Use these columns').click();
  await page.waitForTimeout(800);
  await shot('4');
  await shot('long', 1900);
  await page.emulateMedia({ colorScheme: 'dark' });
  await choose('Qui;Jour;Heure;Taux\nMamie;31 déc.;7:05;1,12\nPapi;31 déc.;7:10;2,01\nMamie;31 déc.;6:30;1,40');
  await shot('5');
  await radio(page, 'Mamie').click();
  await shot('6');
  await radio(page, '2024').click();
  await shot('7');
  await radio(page, /^12-hour/).click();
  await shot('8');
  await page.addStyleTag({ content: 'html{font-size:200%}' });
  await shot('9');
  expect(1).toBe(1);
});
