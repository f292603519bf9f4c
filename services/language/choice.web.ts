const KEY = 'glucose-log-language';

export const readChoice = async (): Promise<string | null> => localStorage.getItem(KEY);
export const storeChoice = async (choice: string): Promise<void> => localStorage.setItem(KEY, choice);

/** Screen readers and the choice of a font go by the page's language, and an installed app's shortcuts by its manifest. */
export function announceLanguage(language: string): void {
  document.documentElement.lang = language;
  document.querySelector('link[rel=manifest]')?.setAttribute('href', `/manifest.${language}.json`);
}
