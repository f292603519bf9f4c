import { deviceLanguage, format, formatterFor } from '@/services/locale';
import { createSignal } from '@/services/signal';
import { loadLanguage, switchTextTo } from '@/src/i18n';
import { type Language, LANGUAGE_TAGS } from '@/src/i18n/languages';

import { announceLanguage, readChoice, storeChoice } from './choice';

const FOLLOWS_DEVICE = 'device';
const RETRY_MS = 2000;

/** Null until its text has been loaded. */
export const appLanguage = createSignal<Language | null>(null);

function switchTo(language: Language): void {
  Object.assign(format, formatterFor(language));
  switchTextTo(language);
  announceLanguage(language);
  appLanguage.set(language);
}

async function start(): Promise<void> {
  const choice = await readChoice().catch(() => null);
  const language = LANGUAGE_TAGS.find((tag) => tag === choice) ?? deviceLanguage;
  try {
    await loadLanguage(language);
    switchTo(language);
  } catch {
    // A browser lost its connection, and without text there is nothing to tell that with.
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS)).then(start);
  }
}

let started: Promise<void> | undefined;
export const startLanguage = (): Promise<void> => (started ??= start());

/** Choosing the device's own language goes back to following the device. */
export async function chooseLanguage(language: Language): Promise<void> {
  await loadLanguage(language);
  await storeChoice(language === deviceLanguage ? FOLLOWS_DEVICE : language);
  switchTo(language);
}
