import { createInstance, type ParseKeys, type TOptions } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type TextKey = ParseKeys;

const i18n = createInstance();
// React escapes text itself, and the report escapes whatever it prints.
void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

const plainTexts = new Map<TextKey, string>();

/**
 * For code outside components, which use `useTranslation`.
 * Keeps each text that has no blanks to fill: i18next's lookup is slow, and every row of a report repeats it.
 */
export const t = ((key: TextKey, options?: TOptions) => {
  if (options) return i18n.t(key, options as never);
  if (!plainTexts.has(key)) plainTexts.set(key, i18n.t(key));
  return plainTexts.get(key);
}) as typeof i18n.t;
