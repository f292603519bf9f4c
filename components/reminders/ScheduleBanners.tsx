import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';

import { OpenPageNote } from '@/components/browser/OpenPageNote';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useExactAlarms, useNotifier, useScheduleStatus } from '@/hooks/reminders/use-notifier';
import { useToday, useWallNow } from '@/hooks/ui/use-clock';
import { useFormat } from '@/hooks/ui/use-format';
import { DAY_MS, dayOf, minuteOfDay } from '@/src/domain/time/wall-clock';
import { dayText } from '@/src/i18n/phrases';

const IS_BROWSER = Platform.OS === 'web';

function useObstacle(): { message: string; action?: { label: string; run(): void } } | null {
  const { t } = useTranslation();
  const status = useScheduleStatus();
  const notifier = useNotifier();
  const exactAlarms = useExactAlarms();
  const action = { label: t('reminders.status.openSettings'), run: () => void Linking.openSettings() };
  if (status?.permission === 'silenced') return { message: t('reminders.status.silenced'), action };
  if (status?.permission === 'denied') {
    return IS_BROWSER
      ? { message: t('reminders.status.deniedInBrowser') }
      : { message: t('reminders.status.denied'), action };
  }
  if (!status?.isNeeded) return null;
  if (status.permission === 'undetermined') {
    return {
      message: t('reminders.status.ask'),
      action: { label: t('reminders.status.allow'), run: () => void notifier.askPermission() },
    };
  }
  if (status.hasFailed) {
    return {
      message: t('reminders.status.failed'),
      action: { label: t('common.tryAgain'), run: () => void notifier.refill() },
    };
  }
  if (exactAlarms?.isAllowed === false) {
    return {
      message: t('reminders.status.exact'),
      action: { label: t('reminders.status.allowExact'), run: exactAlarms.open },
    };
  }
  return null;
}

/** For screens that people see daily: shows only when a reminder that is set would not arrive. */
export function ReminderWarning({ className = 'px-4 pt-3' }: { className?: string }): ReactNode {
  const obstacle = useObstacle();
  const isNeeded = useScheduleStatus()?.isNeeded;
  if (!obstacle || !isNeeded) return null;
  return (
    <View className={className}>
      <Banner kind="warning" {...obstacle} />
    </View>
  );
}

/** Says whether reminders will arrive, and through when. */
export function ScheduleBanners(): ReactNode {
  const { t } = useTranslation();
  const status = useScheduleStatus();
  const obstacle = useObstacle();
  const exactAlarms = useExactAlarms();
  const format = useFormat();
  const today = useToday();
  const wallNow = useWallNow();
  if (obstacle) return <Banner kind="warning" {...obstacle} />;
  if (!status?.isNeeded) return null;
  if (IS_BROWSER) return <OpenPageNote />;

  const { through, hasMore } = status;
  if (hasMore && through === undefined) return <Banner kind="warning" message={t('reminders.status.crowded')} />;
  const reach = through
    ? t('reminders.status.through', {
        day: dayText(dayOf(through), today, format),
        time: format.time(minuteOfDay(through)),
      })
    : t('reminders.status.all');
  return (
    <>
      <Banner kind={through && through < wallNow + DAY_MS ? 'warning' : 'info'} message={reach} />
      {exactAlarms && <Button kind="quiet" label={t('reminders.status.checkExact')} onPress={exactAlarms.open} />}
    </>
  );
}
