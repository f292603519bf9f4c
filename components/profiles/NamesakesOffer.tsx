import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useNamesakes } from '@/hooks/profiles/use-namesakes';

import { MergeDialog } from './MergeDialog';

export function NamesakesOffer(): ReactNode {
  const { t } = useTranslation();
  const namesakes = useNamesakes();
  const [isAsking, setIsAsking] = useState(false);
  if (!namesakes) return null;
  const { name } = namesakes.older;
  function keepApart(): void {
    setIsAsking(false);
    namesakes?.keepApart();
  }
  return (
    <>
      <Banner
        message={t('profiles.merge.namesakes', { name })}
        action={{ label: t('profiles.merge.review'), run: () => setIsAsking(true) }}
      />
      {isAsking && (
        <MergeDialog pair={namesakes} name={name} onClose={() => setIsAsking(false)}>
          <Button kind="secondary" label={t('profiles.merge.keepApart')} onPress={keepApart} />
        </MergeDialog>
      )}
    </>
  );
}
