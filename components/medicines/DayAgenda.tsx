import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReminderWarning } from '@/components/reminders/ScheduleBanners';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Pending } from '@/components/ui/Pending';
import { useDay, useRecentDoses } from '@/hooks/medicines/use-doses';
import { useToday, useWallNow } from '@/hooks/ui/use-clock';
import { useFormat } from '@/hooks/ui/use-format';
import { agendaOf, awaitingAnswer } from '@/src/domain/medicines/agenda';
import { countDoses } from '@/src/domain/medicines/doses';
import { dayOf } from '@/src/domain/time/wall-clock';
import { dayText } from '@/src/i18n/phrases';

import { AgendaCard } from './AgendaCard';
import { DayExtras } from './DayExtras';
import { DoseProgress } from './DoseProgress';
import { Stepper } from './Stepper';

/** Everyone's doses and reminders, a day at a time. It opens on today, unless `firstShown` is earlier. */
export function DayAgenda({ firstShown = Infinity }: { firstShown?: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  // Infinity stays on today through midnight.
  const followingToday = (day: number): number => (day >= today ? Infinity : day);
  const [chosenDay, setChosenDay] = useState(followingToday(firstShown));
  const day = Math.min(chosenDay, today);
  const loaded = useDay(day);
  const { due: items = [], extras = [] } = loaded.status === 'ready' ? loaded.data : {};
  const recent = useRecentDoses();
  const wallNow = useWallNow();
  // What Logs counts as still due is listed here, whichever day it is from.
  const waiting = day === today && recent.status === 'ready' ? awaitingAnswer(recent.data, wallNow) : [];
  const earlier = waiting.filter(({ wallTime }) => dayOf(wallTime) < today);
  const toPills = { label: t('doses.empty.action'), run: () => router.navigate('/pills') };
  return (
    <List
      data={agendaOf([...earlier, ...items])}
      keyExtractor={({ key }) => key}
      renderItem={({ item }) => <AgendaCard entry={item} day={day} />}
      ListHeaderComponent={
        <View className="gap-2 px-4 pb-3 pt-2">
          <ReminderWarning className="pt-1" />
          <Stepper
            title={day === today ? format.dateWithWeekday(day) : dayText(day, today, format)}
            previousLabel={t('doses.previousDay')}
            nextLabel={t('doses.nextDay')}
            isLatest={day === today}
            onStep={(by) => setChosenDay(followingToday(day + by))}
          />
          <DoseProgress counts={countDoses(items.filter(({ type }) => type === 'medicine'))} />
        </View>
      }
      ListFooterComponent={<DayExtras day={day} isToday={day === today} extras={extras} />}
      ListEmptyComponent={
        <View className="px-4">
          {loaded.status === 'ready' ? (
            extras.length === 0 && (
              <Notice
                glyph={CalendarCheck}
                title={t('doses.empty.title')}
                body={t('doses.empty.body')}
                action={toPills}
              />
            )
          ) : (
            <Pending state={loaded} />
          )}
        </View>
      }
    />
  );
}
