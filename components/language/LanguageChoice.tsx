import Languages from 'lucide-react-native/icons/languages';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { type Option, Segments } from '@/components/ui/Choices';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { useLanguage, useLanguageChoice } from '@/hooks/language/use-language';
import { type Language, LANGUAGE_TAGS, LANGUAGES } from '@/src/i18n/languages';

export const LANGUAGE_OPTIONS: Option<Language>[] = LANGUAGE_TAGS.map((value) => ({
  value,
  label: LANGUAGES[value].name,
}));

/** The icon and the languages' own names lead a person who cannot read the present one. */
export function LanguageChoice(): ReactNode {
  const { t } = useTranslation();
  const [language, choose] = [useLanguage(), useLanguageChoice()];
  const [isOpen, setIsOpen] = useState(false);
  const title = t('settings.language');
  function change(chosen: Language): void {
    setIsOpen(false);
    choose(chosen);
  }
  return (
    <Card flush>
      <Row glyph={Languages} title={title} details={[LANGUAGES[language].name]} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog title={title} onClose={() => setIsOpen(false)}>
          <Segments paired label={title} options={LANGUAGE_OPTIONS} value={language} onChange={change} />
        </Dialog>
      )}
    </Card>
  );
}
