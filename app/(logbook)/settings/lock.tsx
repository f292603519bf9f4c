import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LockSettings } from '@/components/shell/LaterScreens';
import { Screen } from '@/components/ui/Screen';

export default function LockRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.links.lock')}>
      <LockSettings />
    </Screen>
  );
}
