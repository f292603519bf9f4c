import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Banner } from '@/components/ui/Banner';

/** For wherever a time is set to ring. */
export function OpenPageNote(): ReactNode {
  const { t } = useTranslation();
  return Platform.OS === 'web' && <Banner message={t('browser.remindersNeedPage')} />;
}
