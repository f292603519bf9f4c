import { useSignal } from '@/hooks/storage/use-signal';
import { useToast } from '@/hooks/ui/use-toast';
import { appLanguage, chooseLanguage } from '@/services/language';
import type { Language } from '@/src/i18n/languages';

export const useHasLanguage = (): boolean => useSignal(appLanguage) !== null;
export const useLanguage = (): Language => useSignal(appLanguage) ?? 'en';

export function useLanguageChoice(): (language: Language) => void {
  const { showFailure } = useToast();
  return (language) => void chooseLanguage(language).catch(showFailure);
}
