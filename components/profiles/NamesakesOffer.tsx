import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useMergeOffer } from '@/hooks/profiles/use-namesakes';
import { useFormat } from '@/hooks/ui/use-format';
import { targetTexts } from '@/src/i18n/glucose-text';

export function NamesakesOffer(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const offer = useMergeOffer();
  const [isAsking, setIsAsking] = useState(false);
  if (!offer) return null;
  const facts = { name: offer.older.name, target: targetTexts(offer.older, format).join(', ') };
  const choose = (act: () => void) => (): void => {
    setIsAsking(false);
    act();
  };
  return (
    <>
      <Banner
        message={t('account.safekeeping.namesakes.found', facts)}
        action={{ label: t('account.safekeeping.namesakes.review'), run: () => setIsAsking(true) }}
      />
      {isAsking && (
        <Dialog title={t('account.safekeeping.namesakes.title', facts)} onClose={() => setIsAsking(false)}>
          <Text>{t('account.safekeeping.namesakes.body', facts)}</Text>
          <Button label={t('account.safekeeping.namesakes.merge')} onPress={choose(offer.merge)} />
          <Button kind="secondary" label={t('account.safekeeping.namesakes.keep')} onPress={choose(offer.keepApart)} />
        </Dialog>
      )}
    </>
  );
}
