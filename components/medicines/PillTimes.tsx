import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { timeProblems } from '@/src/validators/medicines/pill-form';
import { MAX_PILL_TIMES } from '@/src/validators/records';

interface Props {
  times: readonly string[];
  /** Those whose reminder is switched off. */
  silentTimes: readonly string[];
  showsProblems: boolean;
  onChange(times: string[]): void;
}

const USUAL_TIMES = ['08:00', '20:00', '13:00', '22:00'];

export function PillTimes({ times, silentTimes, showsProblems, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const add = (): void => onChange([...times, USUAL_TIMES.find((time) => !times.includes(time)) ?? '12:00']);
  const errors = showsProblems ? timeProblems(times).map((key) => (key ? t(key) : undefined)) : [];
  return (
    <>
      {times.map((time, index) => (
        <View key={index} className="flex-row items-start gap-2">
          <DateTimeField
            mode="time"
            className="flex-1"
            label={t('pills.time', { number: index + 1 })}
            value={time}
            error={errors[index]}
            hint={silentTimes.includes(time) ? t('pills.timeOffHint') : undefined}
            onChange={(changed) => onChange(times.map((each, at) => (at === index ? changed : each)))}
          />
          <View className="pt-6">
            <IconButton
              glyph={X}
              label={t('pills.removeTime', { number: index + 1 })}
              onPress={() => onChange(times.filter((_, at) => at !== index))}
            />
          </View>
        </View>
      ))}
      {times.length === 0 && (
        <Text variant="small" tone="muted">
          {t('pills.timesHint')}
        </Text>
      )}
      <Button
        kind="secondary"
        glyph={Plus}
        label={t('pills.addTime')}
        disabled={times.length >= MAX_PILL_TIMES}
        onPress={add}
      />
    </>
  );
}
