import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { ScreenFrame } from '@/components/ui/Screen';
import { t } from '@/src/i18n';

import { DocumentView } from './DocumentView';

export function ReportPreview({ html, onClose }: { html: string; onClose(): void }): ReactNode {
  const title = t('reports.previewTitle');
  const close = <IconButton label={t('common.close')} glyph={X} tone="onPrimary" onPress={onClose} />;
  return (
    <Overlay label={title} onClose={onClose}>
      <ScreenFrame kind="root" title={title} headerEnd={close} holdsList wide>
        <DocumentView label={t('reports.document.title')} html={html} />
      </ScreenFrame>
    </Overlay>
  );
}
