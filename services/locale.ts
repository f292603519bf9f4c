import { getCalendars, getLocales } from 'expo-localization';

import { unitsForRegion } from '@/src/domain/profiles/region-defaults';
import { createFormatter } from '@/src/i18n/formatter';

const [locale] = getLocales();
const [calendar] = getCalendars();

export const format = createFormatter(locale.languageTag, calendar.uses24hourClock);
export const language = locale.languageCode ?? 'en';
export const regionUnits = unitsForRegion(locale.regionCode);
/** 0 is Sunday; the library counts from 1. */
export const firstWeekday = (calendar.firstWeekday ?? 2) - 1;
