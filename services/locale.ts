import { getCalendars, getLocales } from 'expo-localization';

import { unitsForRegion } from '@/src/domain/profiles/region-defaults';
import { createFormatter, type Formatter } from '@/src/i18n/formatter';
import { type Language, languageFor } from '@/src/i18n/languages';

const locales = getLocales();
const [locale] = locales;
const [calendar] = getCalendars();

export const deviceLanguage = languageFor(locales.map(({ languageTag }) => languageTag));

/** The device's own habits for its own language. Another language names its own months, in the device's region. */
export function formatterFor(language: Language): Formatter {
  const isOwn = language === languageFor([locale.languageTag]);
  const tag = isOwn ? locale.languageTag : [language, locale.regionCode].filter(Boolean).join('-');
  return createFormatter(tag, calendar.uses24hourClock, language);
}

/** In the app's language. It stays the same object when that changes. */
export const format = formatterFor('en');
export const language = locale.languageCode ?? 'en';
export const regionUnits = unitsForRegion(locale.regionCode);
/** 0 is Sunday; the library counts from 1. */
export const firstWeekday = (calendar.firstWeekday ?? 2) - 1;
