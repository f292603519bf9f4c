import Droplet from 'lucide-react-native/icons/droplet';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useCallback, useState } from 'react';
import { FlatList, ScrollView, View } from 'react-native';

import { ReminderWarning } from '@/components/reminders/ScheduleBanners';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Pending } from '@/components/ui/Pending';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/use-clock';
import { useFormat } from '@/hooks/use-format';
import { type LogItem, useLogs } from '@/hooks/use-logs';
import { useReadingActions } from '@/hooks/use-reading-actions';
import { t } from '@/src/i18n';
import { dayText, shareText } from '@/src/i18n/phrases';
import type { Profile, Reading } from '@/src/validators/records';

import { SwipeableReading } from './SwipeableReading';

const keyOf = (item: LogItem): string => (item.kind === 'day' ? String(item.day) : item.reading.id);
const SCREENS_HELD = 5;

export function LogList({ profile }: { profile: Profile }): ReactNode {
  const logs = useLogs(profile.id);
  const actions = useReadingActions(profile);
  const today = useToday();
  const format = useFormat();
  const [menuReading, setMenuReading] = useState<Reading | null>(null);

  const renderItem = useCallback(
    ({ item }: { item: LogItem }) =>
      item.kind === 'day' ? (
        <Text variant="label" tone="muted" heading={2} className="px-5 pb-2 pt-3">
          {dayText(item.day, today, format)}
        </Text>
      ) : (
        <SwipeableReading reading={item.reading} profile={profile} actions={actions} onMenu={setMenuReading} />
      ),
    [today, format, profile, actions],
  );

  if (logs.status !== 'ready' || logs.data.items.length === 0) {
    return (
      <ScrollView contentContainerClassName="grow">
        <ReminderWarning />
        <View className="grow p-4">
          {logs.status === 'ready' ? (
            <Notice glyph={Droplet} title={t('readings.empty.title')} body={t('readings.empty.body')} />
          ) : (
            <Pending state={logs} />
          )}
        </View>
      </ScrollView>
    );
  }

  const closeMenu = (): void => setMenuReading(null);
  return (
    <>
      {/* FlashList measures its first screen over several passes, which slows every launch. */}
      <FlatList
        data={logs.data.items}
        renderItem={renderItem}
        keyExtractor={keyOf}
        windowSize={SCREENS_HELD}
        onEndReached={logs.data.loadMore}
        onEndReachedThreshold={1.5}
        ListHeaderComponent={ReminderWarning}
      />
      {menuReading && (
        <Dialog title={shareText(menuReading, profile, format)} onClose={closeMenu}>
          {/* iOS presents the share sheet on this dialog, so the dialog must outlast it. */}
          <Button
            kind="secondary"
            glyph={Share2}
            label={t('common.share')}
            onPress={() => void actions.share(menuReading).then(closeMenu)}
          />
          <Button
            kind="danger"
            glyph={Trash}
            label={t('common.delete')}
            onPress={() => {
              closeMenu();
              actions.remove(menuReading);
            }}
          />
        </Dialog>
      )}
    </>
  );
}
