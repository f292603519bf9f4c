import './plural-rules';

import { createInstance, type i18n as Translation, type ParseKeys, type TFunction, type TOptions } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { BUILT_IN } from './built-in';
import type { en } from './en';
import { type Language, LANGUAGES } from './languages';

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
  fallbackLng: false,
  resources: { ...BUILT_IN },
  initAsync: false,
  interpolation: { escapeValue: false },
});

export async function loadLanguage(language: Language): Promise<void> {
  if (!i18n.hasResourceBundle(language, 'translation')) {
    i18n.addResourceBundle(language, 'translation', await LANGUAGES[language].load());
  }
}

/** For a loaded language. Keeps each text that has no blanks: i18next's lookup is slow, and a report's rows repeat it. */
export function translatorOf(language: Language): TFunction {
  const translate = i18n.getFixedT(language);
  const plainTexts = new Map<TextKey, string>();
  return ((key: TextKey, options?: TOptions) => {
    if (options) return translate(key, options as never);
    if (!plainTexts.has(key)) plainTexts.set(key, translate(key));
    return plainTexts.get(key);
  }) as TFunction;
}

/** For components that are drawn in another language than the app's. */
export const translationIn = (language: Language): Translation => i18n.cloneInstance({ lng: language });

let translator = translatorOf('en');

/** In the app's language, for code outside components, which use `useTranslation`. */
export const t = ((key: TextKey, options?: TOptions) => translator(key, options as never)) as TFunction;

/** The language must be loaded. */
export function switchTextTo(language: Language): void {
  translator = translatorOf(language);
  void i18n.changeLanguage(language);
}
