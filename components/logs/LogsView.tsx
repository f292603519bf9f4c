import { router } from 'expo-router';
import Droplet from 'lucide-react-native/icons/droplet';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Pending } from '@/components/ui/Pending';
import { type Logs, useLogs } from '@/hooks/logs/use-logs';
import type { Profile } from '@/src/validators/records';

import { LogList } from './LogList';
import { LogsHeader } from './LogsHeader';
import { SidePane, useHasSidePane } from './SidePane';

// Opening and closing the editor renders the tab again, with the same readings.
const LoadedLogs = memo(function LoadedLogs({ profile, logs }: { profile: Profile; logs: Logs }): ReactNode {
  const { t } = useTranslation();
  const { rows, latest, week, loadMore } = logs;
  const summary = latest && { latest, week };
  const header = <LogsHeader profile={profile} summary={summary} />;
  const isBeside = useHasSidePane() && summary !== undefined;
  const empty = (
    <Notice
      glyph={Droplet}
      title={t('readings.empty.title')}
      body={t('readings.empty.body')}
      action={{ label: t('readings.import'), run: () => router.navigate('/settings/import') }}
    />
  );
  return (
    <SidePane side={isBeside && header}>
      <LogList profile={profile} rows={rows} loadMore={loadMore} header={isBeside ? undefined : header} empty={empty} />
    </SidePane>
  );
});

export function LogsView({ profile }: { profile: Profile }): ReactNode {
  const logs = useLogs(profile);
  if (logs.status === 'ready') return <LoadedLogs profile={profile} logs={logs.data} />;
  return (
    <ScrollView contentContainerClassName="grow p-4">
      <Pending state={logs} />
    </ScrollView>
  );
}
