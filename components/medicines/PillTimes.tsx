import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OpenPageNote } from '@/components/browser/OpenPageNote';
import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { timeProblems, type TimeRow } from '@/src/validators/medicines/pill-form';
import { MAX_LABEL_LENGTH, MAX_PILL_TIMES } from '@/src/validators/records';

interface Props {
  times: readonly TimeRow[];
  /** Each time has an amount of its own. */
  hasDoses: boolean;
  showsProblems: boolean;
  onChange(times: TimeRow[]): void;
}

const USUAL_TIMES = ['08:00', '20:00', '13:00', '22:00'];

export function PillTimes({ times, hasDoses, showsProblems, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const freeTime = USUAL_TIMES.find((time) => !times.some((row) => row.time === time)) ?? '12:00';
  const add = (): void => onChange([...times, { time: freeTime, dose: '', isSilent: false }]);
  const change = (index: number, fields: Partial<TimeRow>): void =>
    onChange(times.map((row, at) => (at === index ? { ...row, ...fields } : row)));
  const errors = showsProblems ? timeProblems(times).map((key) => (key ? t(key) : undefined)) : [];
  return (
    <>
      {times.map(({ time, dose, isSilent }, index) => (
        <View key={index} className="flex-row items-start gap-2">
          <View className="flex-1 gap-2">
            <DateTimeField
              mode="time"
              label={t('pills.time', { number: index + 1 })}
              value={time}
              error={errors[index]}
              hint={isSilent ? t('pills.timeOffHint') : undefined}
              onChange={(changed) => change(index, { time: changed })}
            />
            {hasDoses && (
              <TextField
                label={t('pills.doseOfTime', { number: index + 1 })}
                maxLength={MAX_LABEL_LENGTH}
                value={dose}
                onChangeText={(text) => change(index, { dose: text })}
              />
            )}
          </View>
          <View className="pt-6">
            <IconButton
              glyph={X}
              label={t('pills.removeTime', { number: index + 1 })}
              onPress={() => onChange(times.filter((_, at) => at !== index))}
            />
          </View>
        </View>
      ))}
      {times.length > 0 && <OpenPageNote />}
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
