import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Pending } from '@/components/ui/Pending';
import { Text } from '@/components/ui/Text';
import { useDueTimeText, usePillDoses } from '@/hooks/medicines/use-doses';
import { useToday, useWallNow } from '@/hooks/ui/use-clock';
import { useFormat } from '@/hooks/ui/use-format';
import { countDoses, doseKey, dueBy } from '@/src/domain/medicines/doses';
import { type Medicine, stateAt } from '@/src/domain/medicines/medicine';
import { dayOf, firstDayOfMonth, monthOf } from '@/src/domain/time/wall-clock';
import { medicineText } from '@/src/i18n/medicines/dose-text';
import type { Profile } from '@/src/validators/records';

import { DoseProgress } from './DoseProgress';
import { DoseRow } from './DoseRow';
import { Stepper } from './Stepper';

/** One pill's doses, a month at a time, newest first. */
export function PillHistory({ pill, profile }: { pill: Medicine; profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const timeText = useDueTimeText();
  const today = useToday();
  const wallNow = useWallNow();
  const [month, setMonth] = useState(monthOf(today));
  const loaded = usePillDoses(pill, { firstDay: firstDayOfMonth(month), lastDay: firstDayOfMonth(month + 1) - 1 });
  const { due = [], extras = [] } = loaded.status === 'ready' ? loaded.data : {};
  const doses = dueBy(due, wallNow);
  const when = (wallTime: number): string =>
    `${format.weekday(dayOf(wallTime))}, ${format.dayAndMonth(dayOf(wallTime))}, ${timeText(wallTime)}`;
  return (
    <List
      data={[...doses, ...extras].sort((a, b) => b.wallTime - a.wallTime)}
      keyExtractor={(dose) => (dose.record?.dueWallTime === null ? dose.record.id : doseKey(dose))}
      renderItem={({ item }) => (
        <View className="px-4 pb-2">
          <Card flush>
            <DoseRow dose={item} when={when(item.wallTime)} showsWhen />
          </Card>
        </View>
      )}
      ListHeaderComponent={
        <View className="gap-2 px-4 pb-3 pt-4">
          <View>
            <Text variant="label" tone="muted">
              {t('readings.editor.forProfile', { name: profile.name })}
            </Text>
            <Text variant="title">{medicineText(stateAt(pill, Infinity))}</Text>
          </View>
          <Stepper
            title={format.monthAndYear(firstDayOfMonth(month))}
            previousLabel={t('doses.history.previous')}
            nextLabel={t('doses.history.next')}
            isLatest={month >= monthOf(today)}
            onStep={(by) => setMonth(month + by)}
          />
          <DoseProgress counts={countDoses(doses)} />
        </View>
      }
      ListEmptyComponent={
        <View className="px-4">
          {loaded.status === 'ready' ? (
            <Notice glyph={CalendarCheck} title={t('doses.history.emptyTitle')} body={t('doses.history.emptyBody')} />
          ) : (
            <Pending state={loaded} />
          )}
        </View>
      }
    />
  );
}
