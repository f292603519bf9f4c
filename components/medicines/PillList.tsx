import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import PillGlyph from 'lucide-react-native/icons/tablets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { usePills, useSilentTimes } from '@/hooks/medicines/use-pills';
import { useRecurrenceText } from '@/hooks/reminders/use-reminders';
import { useToday } from '@/hooks/ui/use-clock';
import { useFormat } from '@/hooks/ui/use-format';
import { hasEnded } from '@/src/domain/reminders/recurrence';
import { minuteFromText } from '@/src/domain/time/wall-clock';
import { pillText } from '@/src/i18n/phrases';
import type { Pill } from '@/src/validators/records';

export function PillList({ profileId }: { profileId: string }): ReactNode {
  const { t } = useTranslation();
  const pills = usePills(profileId);
  const format = useFormat();
  const today = useToday();
  const silentTimesOf = useSilentTimes();
  const recurrenceText = useRecurrenceText();
  if (pills.length === 0)
    return <Notice glyph={PillGlyph} title={t('pills.empty.title')} body={t('pills.empty.body')} />;

  function detailsOf(pill: Pill): string[] {
    if (!pill.active) return [t('pills.paused')];
    if (pill.times.length === 0) return [t('pills.noTimes')];
    const silent = silentTimesOf(pill);
    const times = pill.times.map((text) => {
      const time = format.time(minuteFromText(text));
      return silent.includes(text) ? t('pills.timeOff', { time }) : time;
    });
    return [hasEnded(pill, today) ? t('pills.ended') : times.join(', '), recurrenceText(pill)];
  }

  return (
    <Card flush>
      {pills.map((pill) => {
        const params = { id: pill.id, profileId };
        return (
          <Row
            key={pill.id}
            glyph={PillGlyph}
            title={pillText(pill)}
            details={detailsOf(pill)}
            onPress={() => router.navigate({ pathname: '/pills/edit', params })}
            control={
              <IconButton
                glyph={CalendarCheck}
                tone="secondary"
                label={t('doses.history.open', { name: pillText(pill) })}
                onPress={() => router.navigate({ pathname: '/pills/history', params })}
              />
            }
          />
        );
      })}
    </Card>
  );
}
