import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { QuietLine } from '@/components/ui/QuietLine';
import { useUpdate } from '@/hooks/browser/use-update';

/** With `onlyIfNeeded`, it waits for sync to say that the app is too old. */
export function UpdateOffer({ onlyIfNeeded }: { onlyIfNeeded?: boolean }): ReactNode {
  const { t } = useTranslation();
  const update = useUpdate();
  if (update?.isNeededToSync) {
    const action = { label: t('browser.update.apply'), run: update.apply };
    return <Banner kind="warning" message={t('browser.update.needed')} action={action} />;
  }
  if (!update || onlyIfNeeded) return null;
  return <QuietLine glyph={CircleArrowUp} text={t('browser.update.ready')} onPress={update.apply} />;
}
