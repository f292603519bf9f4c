import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useIsStillFetching } from '@/hooks/sync/use-sync';

/** For every screen that would pass part of the logbook off as the whole. */
export function FetchingNotice(): ReactNode {
  const { t } = useTranslation();
  return useIsStillFetching() && <Banner message={t('sync.fetching')} />;
}
