import { readdirSync } from 'node:fs';

import { unitsOf } from '@/src/domain/medicines/amounts';
import { loadLanguage, translatorOf } from '@/src/i18n';
import { en } from '@/src/i18n/en';
import { LANGUAGE_TAGS, languageFor, LANGUAGES } from '@/src/i18n/languages';

const PLURAL = /_(one|two|few|many|other)$/;

const textsOf = (catalogue, prefix = ''): [string, string][] =>
  Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : textsOf(value, `${prefix}${key}.`),
  );
const blanksIn = (text: string) => [...new Set(text.match(/{{.*?}}/g))].sort();

/** Spanish and Portuguese have one more form, for whole millions, which no count here reaches. */
const formsOf = (language: string) =>
  new Set(Array.from({ length: 1000 }, (_, count) => new Intl.PluralRules(language).select(count)));

function faultsOf(language: string, catalogue): string[] {
  const [english, texts] = [new Map(textsOf(en)), new Map(textsOf(catalogue))];
  const forms = [...formsOf(language)];
  const wanted = new Map();
  for (const key of english.keys()) {
    const stem = key.replace(PLURAL, '');
    if (stem === key) wanted.set(key, [english.get(key)]);
    // A singular may leave its number out, as the English one does.
    else
      for (const form of forms)
        wanted.set(`${stem}_${form}`, [english.get(`${stem}_other`), english.get(`${stem}_${form}`)]);
  }
  const faultOf = ([key, sources]) => {
    if (!texts.get(key)) return `${key} is missing`;
    const hasBlanksOf = (source) =>
      source !== undefined && String(blanksIn(source)) === String(blanksIn(texts.get(key)));
    return sources.some(hasBlanksOf) ? [] : `${key} has other placeholders`;
  };
  const unknown = [...texts.keys()].filter((key) => !wanted.has(key)).map((key) => `${key} is unknown`);
  return [...[...wanted].flatMap(faultOf), ...unknown];
}

describe.each(LANGUAGE_TAGS)('%s', (language) => {
  test('has every key, plural form and placeholder', async () => {
    expect(faultsOf(language, await LANGUAGES[language].load())).toEqual([]);
  });

  test('picks a plural form for any count', async () => {
    await loadLanguage(language);
    for (const count of [0, 1, 2, 11, 150_000]) {
      expect(translatorOf(language)('readings.count', { count, shown: 'N' })).toMatch(/^N ?\p{L}/u);
    }
  });
});

test('the check finds a missing key, plural form and placeholder', () => {
  const { count_one: _, ...readings } = en.readings;
  const { title: __, ...profiles } = { ...en.profiles, deleteTitle: 'Delete?' };
  expect(faultsOf('en', { ...en, readings, profiles }).sort()).toEqual([
    'profiles.deleteTitle has other placeholders',
    'profiles.title is missing',
    'readings.count_one is missing',
  ]);
});

test('each language’s folder has its line', () => {
  const folders = readdirSync('src/i18n', { recursive: true }).filter((path) => path.endsWith('system.json'));
  expect(folders.map((path) => path.split(/[\\/]/)[0]).sort()).toEqual([...LANGUAGE_TAGS].sort());
});

test.each([
  [['es-MX', 'en-US'], 'es'],
  [['de-DE', ' pt-PT;q=0.8'], 'pt'],
  [['zh-Hant-TW'], 'zh-Hans'],
  [['de-DE'], 'en'],
  [[], 'en'],
])('a device that prefers %j gets %s', (tags, language) => expect(languageFor(tags)).toBe(language));

test.each(LANGUAGE_TAGS)('a dose typed in %s counts as units of insulin', async (language) => {
  await loadLanguage(language);
  const dose = translatorOf(language)('doses.units', { count: 10, shown: '10' });
  expect(unitsOf({ dose, amount: null })).toBe(10);
});

test('no Spanish full stop follows a time, which may itself end in “p.m.”', async () => {
  const texts = textsOf(await LANGUAGES.es.load());
  expect(texts.filter(([, text]) => /{{(time|when|next|reading)}}\./.test(text))).toEqual([]);
});
