import type { en } from './en';

/** The English catalogue's keys, with each language's own plural forms. A test checks those, and the placeholders. */
type Translated<English> = English extends string
  ? string
  : English extends readonly (infer Item)[]
    ? readonly Translated<Item>[]
    : { [Key in keyof English as Key extends `${string}_one` ? never : Key]: Translated<English[Key]> } & {
        [form: `${string}_${Intl.LDMLPluralRule}`]: unknown;
      };

export type Catalogue = Translated<typeof en>;

interface Offered {
  /** In the language itself. */
  name: string;
  load(): Promise<Catalogue>;
}

/** Each has a folder beside this file, named by its language tag. */
export const LANGUAGES = {
  en: { name: 'English', load: async () => (await import('./en')).en },
  es: { name: 'Español', load: async () => (await import('./es')).es },
  pt: { name: 'Português', load: async () => (await import('./pt')).pt },
  'zh-Hans': { name: '简体中文', load: async () => (await import('./zh-Hans')).zhHans },
} satisfies Record<string, Offered>;

export type Language = keyof typeof LANGUAGES;
export const LANGUAGE_TAGS = Object.keys(LANGUAGES) as Language[];

const baseOf = (tag: string): string => tag.trim().split(/[-_;]/)[0].toLowerCase();

/** The first of a person's languages that the app has. */
export function languageFor(preferredTags: readonly string[]): Language {
  const offered = preferredTags.map((tag) => LANGUAGE_TAGS.find((language) => baseOf(language) === baseOf(tag)));
  return offered.find(Boolean) ?? 'en';
}
