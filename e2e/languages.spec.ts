import { SCREEN_PATHS } from '@/__tests__/support/screens';
import { demoRecords } from '@/scripts/demo-records';
import { en } from '@/src/i18n/en';
import { es } from '@/src/i18n/es';
import { LANGUAGE_TAGS, LANGUAGES } from '@/src/i18n/languages';
import { pt } from '@/src/i18n/pt';

import { button, expect, expectAccessible, openTab, openWith, radio, readingRows, test, textbox } from './support/app';
import { clippedText, englishIn, shownText } from './support/language';
import { watchNotifications } from './support/notifications';

const startingWith = (text: string) => new RegExp(`^${text.split(/ ?[({]/)[0]}`);

test.describe('on an es-MX device', () => {
  test.use({ locale: 'es-MX' });

  test('acceptance 32: the whole way to a report shows no English, and the report can be in English', async ({
    page,
  }) => {
    const expectNoEnglish = async (where = page) => expect(englishIn(await shownText(where), 'es', es)).toEqual([]);
    const notifications = await watchNotifications(page);
    const scripts: string[] = [];
    page.on('request', (request) => scripts.push(request.url()));
    await page.goto('/');
    await textbox(page, es.profiles.name).fill('Lucía');
    await expect(page.locator('html')).toHaveAttribute('lang', 'es');
    await expectNoEnglish();
    const fetched = await Promise.all(
      scripts.filter((url) => url.endsWith('.js')).map(async (url) => (await page.request.get(url)).text()),
    );
    const hasFetched = ({ profiles }) => fetched.join().includes(`start:'${profiles.onboarding.start}'`);
    expect([es, en].map(hasFetched)).toEqual([true, false]);
    await button(page, es.profiles.onboarding.start).click();

    await button(page, es.readings.add).click();
    await textbox(page, startingWith(es.readings.editor.glucose)).fill('126');
    await expectNoEnglish();
    await button(page, es.common.save).click();
    await expect(readingRows(page)).toHaveCount(1);
    await expect(page).toHaveURL('/');
    await expectNoEnglish();

    await page.goto('/pills/edit');
    await textbox(page, es.pills.name).fill('Metformina');
    await button(page, es.pills.addTime).click();
    await page.getByLabel(startingWith(es.pills.time)).fill('08:30');
    await expectNoEnglish();
    await button(page, es.common.save).click();
    await expect(button(page, es.common.save)).toHaveCount(0);
    await page.goto('/');
    await expect(readingRows(page)).toHaveCount(1);
    await expect
      .poll(() => page.clock.fastForward('05:00').then(notifications))
      .toMatchObject([{ title: 'Metformina' }]);
    await expect(button(page, es.reminders.button.skip)).toBeVisible();
    await expectNoEnglish();
    await button(page, es.reminders.button.taken).click();

    await page.goto('/settings/import');
    const chooser = page.waitForEvent('filechooser');
    await button(page, es.csv.import.choose).click();
    const rows =
      'Fecha,Hora,Glucosa (mg/dL),Momento\n2026-03-13,07:00,110,En ayunas\n2026-03-13,22:00,900,Al acostarse';
    await (await chooser).setFiles({ name: 'datos.csv', mimeType: 'text/csv', buffer: Buffer.from(rows) });
    const importing = button(page, es.csv.import.readings_one.replace('{{shown}}', '1'));
    await expect(importing).toBeVisible();
    await expectNoEnglish();
    await importing.click();
    await expect(page.getByText(es.csv.import.result.replace(/{{.*?}}/g, '1'))).toBeVisible();
    await expectNoEnglish();

    async function previewed() {
      await button(page, es.reports.action.preview).click();
      const report = await (await page.locator('iframe[srcdoc]').elementHandle()).contentFrame();
      await expect(report.getByRole('heading', { level: 1 })).toBeVisible();
      const result = [await shownText(report), await report.getByRole('img').first().getAttribute('src')];
      await page.keyboard.press('Escape');
      return result;
    }
    await page.goto('/reports');
    const [spanish, spanishChart] = await previewed();
    expect([englishIn(spanish, 'es', es), spanish]).toEqual([
      [],
      expect.stringContaining(es.readings.period.before_breakfast),
    ]);
    await radio(page, 'English').click();
    const [english, englishChart] = await previewed();
    expect(english).toMatch(/Glucose report: Lucía.*Before breakfast.*1 of 1 dose taken/s);
    expect([english.includes(es.readings.period.before_breakfast), englishChart === spanishChart]).toEqual([
      false,
      false,
    ]);
    await expectNoEnglish();
  });

  test('a choice on Welcome keeps what was typed, and stays on the device', async ({ page }) => {
    await page.goto('/');
    await textbox(page, es.profiles.name).fill('Lucía');
    await button(page, startingWith(es.settings.language)).click();
    await expectAccessible(page);
    await radio(page, 'Português').click();
    await button(page, pt.profiles.onboarding.start).click();
    await expect(page.getByText(pt.readings.empty.title)).toBeVisible();

    await page.reload();
    await openTab(page, pt.common.tabs.more);
    await button(page, pt.settings.title).click();
    await button(page, startingWith(pt.settings.language)).click();
    await radio(page, 'English').click();
    await button(page, 'Back').click();
    await openTab(page, 'Logs');
    await expect(page.getByText('No readings yet')).toBeVisible();
    await expect(button(page, 'Lucía, switch profile')).toBeVisible();
  });

  test('a dead link is explained in the browser’s language', async ({ page }) => {
    await page.goto('/media/gone');
    await expect(page.getByRole('heading')).toHaveText(es.system.endedLink.title);
  });
});

for (const language of LANGUAGE_TAGS.filter((tag) => tag !== 'en')) {
  test.describe(`in ${language}`, () => {
    test.use({ locale: language });

    test('no screen shows English, and nothing leaves 360 px at 200% text', async ({ page }) => {
      test.slow();
      const [catalogue, records] = [await LANGUAGES[language].load(), demoRecords()];
      const typed = JSON.stringify([records.profiles, records.pills].flat().map(({ name, dose }) => [name, dose]));
      const notes = [...new Set(records.readings.map(({ note }) => note))].join(' ');
      await page.addInitScript(() =>
        addEventListener('readystatechange', () => (document.documentElement.style.fontSize = '32px'), true),
      );
      await openWith(page, records);
      for (const path of SCREEN_PATHS) {
        await page.goto(path);
        await expect(page.getByRole('heading', { level: 1 }).last()).toBeInViewport();
        await expect(page.getByLabel(catalogue.common.loading)).toHaveCount(0);
        if (process.env.SHOTS)
          await page.screenshot({
            path: `${process.env.SHOTS}/${language}${path.split('?')[0].replaceAll('/', '_')}.png`,
          });
        const english = englishIn(await shownText(page), language, catalogue, `${typed} ${notes}`);
        expect.soft([path, english, await clippedText(page)]).toEqual([path, [], []]);
      }
    });
  });
}
