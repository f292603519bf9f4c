import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/src/i18n';

export function NotFoundScreen(): ReactNode {
  const action = { label: t('common.notFound.home'), run: () => router.dismissTo('/') };
  return (
    <Screen title={t('common.appName')}>
      <Notice glyph={SearchX} title={t('common.notFound.title')} body={t('common.notFound.body')} action={action} />
    </Screen>
  );
}
