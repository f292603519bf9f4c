import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { NamesakesOffer } from '@/components/profiles/NamesakesOffer';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCopies } from '@/hooks/backup/use-copies';
import { useMayHaveConflicts } from '@/hooks/sync/use-conflicts';
import { useNotices } from '@/hooks/sync/use-notices';
import { useSyncTrouble } from '@/hooks/sync/use-sync';

import { ConflictCard } from './ConflictCard';
import { FetchingNotice } from './FetchingNotice';

function SyncLine(): ReactNode {
  const { t } = useTranslation();
  const trouble = useSyncTrouble();
  if (!trouble) return null;
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(trouble === 'expired' ? '/sign-in' : '/settings/sync')}
      className="min-h-11 flex-row items-center gap-2 active:opacity-60"
    >
      <Icon glyph={CloudOff} tone="muted" size={20} />
      <Text variant="small" tone="muted" className="flex-1">
        {t(`account.safekeeping.line.${trouble}`)}
      </Text>
    </Pressable>
  );
}

/** For the top of Logs: whether sync is in trouble, and what happened to the logbook unasked. */
export const LogbookNotices = memo(function LogbookNotices(): ReactNode {
  const { t } = useTranslation();
  const notices = useNotices();
  const mayHaveConflicts = useMayHaveConflicts();
  const { copies } = useCopies();
  return (
    <>
      <SyncLine />
      <FetchingNotice />
      {mayHaveConflicts && <ConflictCard />}
      <NamesakesOffer />
      {copies.some(({ holds }) => holds === 'unsent') && (
        <Banner
          message={t('account.safekeeping.copies.waiting')}
          action={{ label: t('account.safekeeping.copies.review'), run: () => router.navigate('/settings/backup') }}
        />
      )}
      {notices.map(({ message, dismiss }, index) => (
        <Banner
          key={index}
          message={message}
          action={{ label: t('account.safekeeping.notice.dismiss'), run: dismiss }}
        />
      ))}
    </>
  );
});
