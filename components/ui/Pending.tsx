import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Loaded } from '@/hooks/storage/use-store-query';

import { Notice } from './Notice';

export function Skeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {[0, 1, 2].map((index) => (
        <View key={index} className="h-16 rounded-2xl bg-divider opacity-60" />
      ))}
    </View>
  );
}

/** What shows in place of data that is still loading or could not be read. */
export function Pending({ state }: { state: Exclude<Loaded<unknown>, { status: 'ready' }> }): ReactNode {
  const { t } = useTranslation();
  if (state.status === 'loading') return <Skeleton />;
  const action = { label: t('common.tryAgain'), run: state.retry };
  return <Notice glyph={TriangleAlert} title={t('common.failure.title')} body={state.message} action={action} />;
}
