import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HealthSettings } from '@/components/shell/LaterScreens';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useHealthStore } from '@/hooks/health/use-health';

export default function HealthRoute(): ReactNode {
  const { t } = useTranslation();
  const health = useHealthStore();
  return (
    <Screen title={t('settings.links.health')}>
      {health && <HealthSettings health={health} />}
      {health === null && (
        <Notice glyph={HeartPulse} title={t('device.health.missing.title')} body={t('device.health.missing.body')} />
      )}
    </Screen>
  );
}
