import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { usePillMergeOffer } from '@/hooks/medicines/use-pills';
import { useFormat } from '@/hooks/ui/use-format';
import { type Medicine, stateAt } from '@/src/domain/medicines/medicine';
import { medicineText, scheduleText } from '@/src/i18n/medicines/dose-text';

/** For one pill that was added on two devices, or under two profiles that are now one. */
export function PillMergeOffer(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const offer = usePillMergeOffer();
  const [isAsking, setIsAsking] = useState(false);
  if (!offer) return null;
  const { name } = offer.staying;
  const describe = (state: Medicine): string =>
    `${medicineText(state)} · ${state.active ? scheduleText(state, format) : t('pills.paused')}`;
  const settle = (isSame: boolean) => (): void => {
    setIsAsking(false);
    offer.settle(isSame);
  };
  return (
    <>
      <Banner
        message={t('pills.merge.found', { name })}
        action={{ label: t('pills.merge.review'), run: () => setIsAsking(true) }}
      />
      {isAsking && (
        <Dialog title={t('pills.merge.title')} onClose={() => setIsAsking(false)}>
          {[offer.staying, offer.going].map((pill) => (
            <Text key={pill.id}>{describe(stateAt(pill, Infinity))}</Text>
          ))}
          <Text variant="small" tone="muted">
            {t('pills.merge.result')}
          </Text>
          <Text variant="strong">{describe(offer.result)}</Text>
          <Button label={t('pills.merge.merge')} onPress={settle(true)} />
          <Button kind="secondary" label={t('pills.merge.keep')} onPress={settle(false)} />
        </Dialog>
      )}
    </>
  );
}
