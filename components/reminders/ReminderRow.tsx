import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Droplet from 'lucide-react-native/icons/droplet';
import Pill from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Toggle } from '@/components/ui/Toggle';
import { useFormat } from '@/hooks/use-format';
import { type ListedReminder, useReminderSwitch, useWeekdays } from '@/hooks/use-reminders';
import { dayFromText, dayOf, minuteFromText } from '@/src/domain/wall-clock';
import { t } from '@/src/i18n';
import { dayText } from '@/src/i18n/phrases';

const GLYPHS = { medicine: Pill, doctor: Stethoscope, measure: Droplet, other: Bell };

export function ReminderRow({
  reminder,
  isPillPaused,
  nextWallTime,
  today,
}: ListedReminder & { today: number }): ReactNode {
  const format = useFormat();
  const setEnabled = useReminderSwitch();
  const days = useWeekdays().filter(({ value }) => reminder.repeatDays.includes(value));
  const { id, profileId, pillId, title, date, enabled } = reminder;
  const time = format.time(minuteFromText(reminder.time));

  function whenText(): string {
    if (days.length === 0) return date === null ? t('reminders.repeat.once') : format.date(dayFromText(date));
    return days.length === 7 ? t('reminders.everyDay') : days.map(({ label }) => label).join(', ');
  }

  function nextText(): string {
    if (nextWallTime === undefined) return t('reminders.passed');
    if (isPillPaused) return t('reminders.pillPaused');
    return enabled
      ? t('reminders.next', { day: dayText(dayOf(nextWallTime), today, format), time })
      : t('reminders.off');
  }

  // A pill's reminders follow the pill, so they are edited there.
  const edit = (): void =>
    router.navigate({ pathname: pillId ? '/pills/edit' : '/reminders/edit', params: { id: pillId ?? id, profileId } });
  const canFire = nextWallTime !== undefined && !isPillPaused;
  return (
    <View testID="reminder" className="px-4 pb-2">
      <Card flush>
        <Row
          glyph={GLYPHS[reminder.type]}
          title={title}
          details={[`${time} · ${whenText()}`, nextText()]}
          onPress={edit}
          control={
            canFire && (
              <Toggle
                bare
                label={t('reminders.switch', { title, time })}
                isOn={enabled}
                onChange={(isOn) => setEnabled(reminder, isOn)}
              />
            )
          }
        />
      </Card>
    </View>
  );
}
