import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { type PhoneCopy, useCopyTrouble, usePhoneCopy } from '@/hooks/phone-copy/use-phone-copy';

import { ArrivedCopies } from './ArrivedCopies';

function OwnCopyCard({ phoneCopy }: { phoneCopy: PhoneCopy }): ReactNode {
  const { t } = useTranslation();
  const trouble = useCopyTrouble(phoneCopy);
  const retry = { label: t('common.tryAgain'), run: () => void phoneCopy.flush() };
  return (
    <Card title={t('settings.phoneCopy.title')}>
      <Text variant="small">{t('settings.phoneCopy.about')}</Text>
      {trouble && (
        <Banner
          kind="warning"
          message={t(`settings.phoneCopy.${trouble}`)}
          action={trouble === 'failed' ? retry : undefined}
        />
      )}
    </Card>
  );
}

/** For the backup screen. A browser shows nothing. */
export function PhoneCopyCards(): ReactNode {
  const phoneCopy = usePhoneCopy();
  if (!phoneCopy) return null;
  return (
    <>
      <ArrivedCopies phoneCopy={phoneCopy} mayErase />
      <OwnCopyCard phoneCopy={phoneCopy} />
    </>
  );
}
