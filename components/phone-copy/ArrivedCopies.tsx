import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RestoreDialog } from '@/components/backup/RestoreDialog';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { type ArrivedCopy, type PhoneCopy, useArrivedCopies, useArrivedCopy } from '@/hooks/phone-copy/use-phone-copy';
import { useMomentText } from '@/hooks/ui/use-moment-text';

interface Props {
  phoneCopy: PhoneCopy;
  mayErase?: boolean;
}

function ArrivedCard({ phoneCopy, mayErase, copy }: Props & { copy: ArrivedCopy }): ReactNode {
  const { t } = useTranslation();
  const momentText = useMomentText();
  const { open, opened, erase, isGone, isBusy, failure } = useArrivedCopy(phoneCopy, copy);
  const [isAsking, setIsAsking] = useState(false);
  if (isGone) return null;
  return (
    <Card title={t('settings.phoneCopy.arrived.title')}>
      <Text>
        {copy.savedAt === null
          ? t('settings.phoneCopy.arrived.unreadable')
          : t('settings.phoneCopy.arrived.about', { names: copy.names.join(', '), when: momentText(copy.savedAt) })}
      </Text>
      {failure !== null && <Banner kind="error" message={failure} />}
      <Button label={t('settings.phoneCopy.arrived.restore')} busy={isBusy} onPress={open} />
      {mayErase && (
        <Button
          kind="danger"
          label={t('settings.phoneCopy.arrived.erase')}
          disabled={isBusy}
          onPress={() => setIsAsking(true)}
        />
      )}
      {opened && <RestoreDialog {...opened} />}
      {isAsking && (
        <ConfirmDialog
          title={t('settings.phoneCopy.arrived.eraseTitle')}
          body={t('settings.phoneCopy.arrived.eraseBody')}
          confirmLabel={t('common.delete')}
          onClose={() => setIsAsking(false)}
          onConfirm={() => {
            setIsAsking(false);
            erase();
          }}
        />
      )}
    </Card>
  );
}

/** Offers each logbook that came with the phone's backup, until it is restored or erased. */
export function ArrivedCopies(props: Props): ReactNode {
  const { t } = useTranslation();
  const copies = useArrivedCopies(props.phoneCopy);
  if (copies.status === 'loading') return null;
  if (copies.status === 'ready') return copies.data.map((copy) => <ArrivedCard key={copy.id} copy={copy} {...props} />);
  const retry = { label: t('common.tryAgain'), run: copies.retry };
  return <Banner kind="error" message={t('settings.phoneCopy.arrived.unreadable')} action={retry} />;
}
