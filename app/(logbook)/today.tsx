import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DayAgenda } from '@/components/shell/LaterScreens';
import { Screen } from '@/components/ui/Screen';
import { dayFromText } from '@/src/domain/time/wall-clock';
import { isUsableDate } from '@/src/validators/reminders/recurrence-form';

export default function TodayRoute(): ReactNode {
  const { t } = useTranslation();
  const date = String(useLocalSearchParams().date);
  return (
    <Screen title={t('doses.today')} holdsList>
      <DayAgenda firstShown={isUsableDate(date) ? dayFromText(date) : undefined} />
    </Screen>
  );
}
