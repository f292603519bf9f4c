import type { ReactNode } from 'react';

import { LockSettings } from '@/components/lock/LockSettings';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/src/i18n';

export default function LockRoute(): ReactNode {
  return (
    <Screen title={t('settings.links.lock')}>
      <LockSettings />
    </Screen>
  );
}
