import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UpdateOffer } from '@/components/browser/UpdateOffer';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useSyncNow, useSyncStatus } from '@/hooks/sync/use-sync';
import { useMomentText } from '@/hooks/ui/use-moment-text';

const TONES = { idle: 'inRange', syncing: 'ink', slow: 'high', error: 'high' } as const;

export function SyncStatusCard(): ReactNode {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const { isBusy, run } = useSyncNow();
  const momentText = useMomentText();
  return (
    <Card title={t('account.sync.status')}>
      <View>
        <Text variant="figure" role="status" tone={TONES[status.state]}>
          {t(`account.sync.${status.state}`)}
        </Text>
        <Text variant="small" tone="muted">
          {status.state === 'idle'
            ? t('account.sync.lastAt', { when: momentText(status.syncedAt) })
            : t('account.sync.keptHere')}
        </Text>
      </View>
      {status.state === 'error' && <Banner kind="warning" message={status.message} />}
      <UpdateOffer onlyIfNeeded />
      <Button glyph={RefreshCw} label={t('account.sync.now')} busy={isBusy} onPress={run} />
    </Card>
  );
}
