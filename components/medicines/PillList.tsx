import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import PillGlyph from 'lucide-react-native/icons/tablets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { usePills } from '@/hooks/medicines/use-pills';
import { useRecurrenceText } from '@/hooks/reminders/use-reminders';
import { useWallNow } from '@/hooks/ui/use-clock';
import { useFormat } from '@/hooks/ui/use-format';
import { type Medicine, stateAt } from '@/src/domain/medicines/medicine';
import { hasEnded } from '@/src/domain/reminders/recurrence';
import { dayOf, minuteFromText } from '@/src/domain/time/wall-clock';
import { medicineText } from '@/src/i18n/medicines/dose-text';

import { TakeNow } from './TakeNow';

export function PillList({ profileId }: { profileId: string }): ReactNode {
  const { t } = useTranslation();
  const pills = usePills(profileId);
  const format = useFormat();
  const wallNow = useWallNow();
  const today = dayOf(wallNow);
  const recurrenceText = useRecurrenceText();
  if (pills.length === 0)
    return <Notice glyph={PillGlyph} title={t('pills.empty.title')} body={t('pills.empty.body')} />;

  function detailsOf(pill: Medicine): string[] {
    if (!pill.active) return [t('pills.paused')];
    if (pill.times.length === 0) return [t('pills.noTimes')];
    const times = pill.times.map((text) => {
      const time = format.time(minuteFromText(text));
      return pill.silentTimes.includes(text) ? t('pills.timeOff', { time }) : time;
    });
    return [hasEnded(pill, today) ? t('pills.ended') : times.join(', '), recurrenceText(pill)];
  }

  return pills.map((medicine) => {
    const pill = stateAt(medicine, Infinity);
    const params = { id: pill.id, profileId };
    const coming = medicine.changes.findLast(({ from }) => dayOf(from + 1) > today);
    const starts = coming ? [t('pills.startsOn', { date: format.dateWithWeekday(dayOf(coming.from + 1)) })] : [];
    return (
      <Card key={pill.id} flush>
        <Row
          glyph={PillGlyph}
          title={medicineText(pill)}
          details={[...detailsOf(pill), ...starts]}
          onPress={() => router.navigate({ pathname: '/pills/edit', params })}
          control={
            <IconButton
              glyph={CalendarCheck}
              tone="secondary"
              label={t('doses.history.open', { name: medicineText(pill) })}
              onPress={() => router.navigate({ pathname: '/pills/history', params })}
            />
          }
        />
        {stateAt(medicine, wallNow + 1).active && <TakeNow medicine={medicine} />}
      </Card>
    );
  });
}
