import { en } from './en';
import type { Catalogue, Language } from './languages';

/** What is there before a language has been loaded. */
export const BUILT_IN: Partial<Record<Language, { translation: Catalogue }>> = { en: { translation: en } };
