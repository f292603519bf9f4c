import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const action = { label: t('common.notFound.home'), run: () => router.dismissTo('/') };
  return (
    <Screen title={t('common.appName')}>
      <Notice glyph={SearchX} title={t('common.notFound.title')} body={t('common.notFound.body')} action={action} />
    </Screen>
  );
}
