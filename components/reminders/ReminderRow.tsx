import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Droplet from 'lucide-react-native/icons/droplet';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Pill from 'lucide-react-native/icons/tablets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Toggle } from '@/components/ui/Toggle';
import { useRecurrenceText, useReminderSwitch } from '@/hooks/reminders/use-reminders';
import { useFormat } from '@/hooks/ui/use-format';
import type { ListedReminder } from '@/src/domain/reminders/listing';
import { dayOf, minuteFromText, minuteOfDay } from '@/src/domain/time/wall-clock';
import { dayText, pillText } from '@/src/i18n/phrases';
import { reminderTitle } from '@/src/i18n/reminders/title-text';

export const REMINDER_GLYPHS = { medicine: Pill, doctor: Stethoscope, measure: Droplet, other: Bell };

export function ReminderRow({
  alarm,
  dose = '',
  isOn: enabled,
  isPaused: isPillPaused,
  nextWallTime,
  snoozeWallTime,
  today,
}: Omit<ListedReminder, 'key'> & { today: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const setEnabled = useReminderSwitch();
  const recurrenceText = useRecurrenceText();
  const { id, profileId, type } = alarm;
  const title = pillText({ name: reminderTitle(alarm), dose });
  const time = format.time(minuteFromText(alarm.time));

  function nextText(): string {
    if (snoozeWallTime !== undefined)
      return t('reminders.snoozedUntil', { time: format.time(minuteOfDay(snoozeWallTime)) });
    if (isPillPaused) return t('reminders.pillPaused');
    if (nextWallTime === undefined) return t('reminders.passed');
    if (!enabled) return t('reminders.off');
    const next = { day: dayText(dayOf(nextWallTime), today, format), time: format.time(minuteOfDay(nextWallTime)) };
    return t(next.time === time ? 'reminders.next' : 'reminders.nextAfterClockChange', next);
  }

  // A pill's reminders follow the pill, so they are edited there.
  const edit = (): void =>
    router.navigate({ pathname: type === 'medicine' ? '/pills/edit' : '/reminders/edit', params: { id, profileId } });
  const canFire = (nextWallTime ?? snoozeWallTime) !== undefined;
  return (
    <View testID="reminder" className="px-4 pb-2">
      <Card flush>
        <Row
          glyph={REMINDER_GLYPHS[type]}
          title={title}
          details={[`${time} · ${recurrenceText(alarm)}`, nextText()]}
          onPress={edit}
          control={
            canFire && (
              <Toggle
                bare
                label={t('reminders.switch', { title, time })}
                isOn={enabled}
                onChange={(isOn) => setEnabled(alarm, isOn)}
              />
            )
          }
        />
      </Card>
    </View>
  );
}
