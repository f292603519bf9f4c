import { type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { FormatContext } from '@/hooks/ui/use-format';
import { translationIn } from '@/src/i18n';
import type { Formatter } from '@/src/i18n/formatter';

/** Draws its children in the formatter's language, which must be loaded. */
export function InLanguage({ format, children }: { format: Formatter; children: ReactNode }): ReactNode {
  const translation = useMemo(() => translationIn(format.language), [format]);
  return (
    <I18nextProvider i18n={translation}>
      <FormatContext value={format}>{children}</FormatContext>
    </I18nextProvider>
  );
}
