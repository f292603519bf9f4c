import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';

interface Props {
  action: 'email' | 'share';
  onChoose(fileFormat: 'pdf' | 'html'): void;
  onClose(): void;
}

/** Comes before the print dialog, which someone who asked to send a report does not expect. */
export function PdfDialog({ action, onChoose, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={t('browser.pdf.title')} onClose={onClose}>
      <Text className="mb-1">{t(`browser.pdf.${action}`)}</Text>
      <Button label={t('browser.pdf.print')} onPress={() => onChoose('pdf')} />
      <Button kind="secondary" label={t('browser.pdf.asHtml')} onPress={() => onChoose('html')} />
    </Dialog>
  );
}
