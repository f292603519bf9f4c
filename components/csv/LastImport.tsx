import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import type { ImportSummary } from '@/hooks/csv/use-csv-import';
import { useFormat } from '@/hooks/ui/use-format';
import { addedText } from '@/src/i18n/phrases';

interface Props {
  last: ImportSummary;
  isBusy: boolean;
  onUndo(): void;
}

export function LastImport({ last, isBusy, onUndo }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [isConfirming, setIsConfirming] = useState(false);
  const facts = {
    readings: addedText(last, format),
    file: last.fileName,
    date: format.date(last.day),
  };
  return (
    <Card title={t('csv.last.title')}>
      <Text>{t('csv.last.what', facts)}</Text>
      <Button
        kind="danger"
        glyph={Undo}
        label={t('csv.last.undo')}
        disabled={isBusy}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('csv.last.confirmTitle')}
          body={t('csv.last.confirmBody', facts)}
          confirmLabel={t('csv.last.confirm')}
          onClose={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            onUndo();
          }}
        />
      )}
    </Card>
  );
}
