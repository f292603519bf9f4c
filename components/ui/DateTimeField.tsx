import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, Pressable, View } from 'react-native';

import { useFormat } from '@/hooks/ui/use-format';
import { usePalette, useScheme } from '@/hooks/ui/use-theme';
import { dayFromText, dayOf, dayToText, minuteFromText, minuteOfDay, minuteToText } from '@/src/domain/time/wall-clock';

import { Field, type FieldProps, inputBox } from './Field';
import { memoControl } from './memo-control';
import { Text } from './Text';

export interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm. In the browser, a cleared input gives "". */
  value: string;
  onChange(value: string): void;
}

// The pickers are set to UTC, where a Date is a wall time and daylight saving cannot move it.
const toWallDate = (mode: DateTimeFieldProps['mode'], value: string): Date =>
  new Date(mode === 'date' ? `${value}T12:00:00Z` : `2001-01-10T${value}:00Z`);

const fromWallDate = (mode: DateTimeFieldProps['mode'], date: Date): string =>
  mode === 'date' ? dayToText(dayOf(date.getTime())) : minuteToText(minuteOfDay(date.getTime()));

export const DateTimeField = memoControl(function DateTimeField({
  mode,
  value,
  onChange,
  ...field
}: DateTimeFieldProps): ReactNode {
  const format = useFormat();
  const scheme = useScheme();
  const palette = usePalette();
  const picker = {
    mode,
    timeZoneName: 'UTC',
    value: toWallDate(mode, value),
    onValueChange: (_event: unknown, date: Date) => onChange(fromWallDate(mode, date)),
  };
  const shown = mode === 'date' ? format.date(dayFromText(value)) : format.time(minuteFromText(value));
  return (
    <Field {...field}>
      {Platform.OS === 'ios' ? (
        <View className="min-h-12 items-start justify-center">
          <DateTimePicker
            {...picker}
            accessibilityLabel={field.label}
            display="compact"
            themeVariant={scheme}
            accentColor={palette.primary}
          />
        </View>
      ) : (
        <Pressable
          role="button"
          aria-label={`${field.label}, ${shown}`}
          onPress={() => DateTimePickerAndroid.open(picker)}
          className={`${inputBox(false, Boolean(field.error))} justify-center active:opacity-70`}
        >
          <Text>{shown}</Text>
        </Pressable>
      )}
    </Field>
  );
});
