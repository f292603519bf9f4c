import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useDoseActions, useDueHeading, useRecentDoses, useSnoozeTimeText } from '@/hooks/medicines/use-doses';
import { useActiveProfile } from '@/hooks/profiles/use-profiles';
import { useWallNow } from '@/hooks/ui/use-clock';
import { useFormat } from '@/hooks/ui/use-format';
import { type AgendaEntry, agendaOf, awaitingAnswer } from '@/src/domain/medicines/agenda';
import { countDoses } from '@/src/domain/medicines/doses';
import { dayOf } from '@/src/domain/time/wall-clock';
import { pillText } from '@/src/i18n/phrases';
import { doseCountText } from '@/src/i18n/schedule-text';

/** More would push the readings off a small phone. */
const MOST_SHOWN = 2;

function DueEntry({ entry }: { entry: AgendaEntry }): ReactNode {
  const { t } = useTranslation();
  const actions = useDoseActions();
  const heading = useDueHeading()(entry);
  const { items } = entry;
  const snoozeTime = useSnoozeTimeText()(items[0]);
  return (
    <View testID="due" role="group" aria-label={heading} className="gap-2 pt-3">
      <View>
        <Text variant="label" tone="muted">
          {heading}
        </Text>
        <Text variant="strong">{items.map(pillText).join(', ')}</Text>
        {snoozeTime && <Text variant="small">{t('reminders.snoozedUntil', { time: snoozeTime })}</Text>}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          grow
          kind="secondary"
          label={t('reminders.button.taken')}
          onPress={() => actions.answer(items, 'taken')}
        />
        <Button kind="quiet" label={t('reminders.button.skip')} onPress={() => actions.answer(items, 'skipped')} />
        {/* A phone has Snooze on the notification. */}
        {Platform.OS === 'web' && !snoozeTime && (
          <Button kind="quiet" label={t('doses.snooze')} onPress={() => actions.snooze(items)} />
        )}
      </View>
    </View>
  );
}

/** For Logs' summary card: everyone's doses that wait for an answer, and the way to Today. */
export const DueDoses = memo(function DueDoses({ className }: { className: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const recent = useRecentDoses();
  const activeId = useActiveProfile().id;
  const wallNow = useWallNow();
  const today = dayOf(wallNow);
  const doses = recent.status === 'ready' ? recent.data : [];
  const counts = countDoses(doses.filter(({ wallTime }) => dayOf(wallTime) === today));
  const waiting = agendaOf(awaitingAnswer(doses, wallNow));
  if (recent.status !== 'error' && counts.due + waiting.length === 0) return null;

  // The latest of the active person's, and then, while there is room, of the others'.
  const own = waiting.filter(({ profileId }) => profileId === activeId).slice(-MOST_SHOWN);
  const others = waiting.filter(({ profileId }) => profileId !== activeId);
  const shown = [...own, ...others.slice(Math.max(0, others.length + own.length - MOST_SHOWN))];
  const hidden = waiting.filter((entry) => !shown.includes(entry)).flatMap(({ items }) => items).length;
  const details = [
    recent.status === 'error' && recent.message,
    counts.due > 0 && doseCountText(counts, format),
    hidden > 0 && t('doses.moreDue', { count: hidden }),
  ].filter(Boolean);
  const summary = [t('doses.openToday'), details.join(', ')].filter(Boolean).join(': ');
  return (
    <View className={className}>
      {shown.map((entry) => (
        <DueEntry key={entry.key} entry={entry} />
      ))}
      <Pressable
        role="button"
        aria-label={summary}
        onPress={() => router.navigate('/today')}
        className="min-h-11 flex-row items-center gap-2 py-2 active:opacity-60"
      >
        <Text variant="small" tone="secondary" className="flex-1 font-bold">
          {summary}
        </Text>
        <Icon glyph={ChevronRight} tone="secondary" />
      </Pressable>
    </View>
  );
});
