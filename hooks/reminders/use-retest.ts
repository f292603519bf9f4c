import { useStore } from '@/hooks/storage/use-store';
import { useToast } from '@/hooks/ui/use-toast';
import { format } from '@/services/locale';
import { setRetest } from '@/services/reminders/retest';
import { deviceZone } from '@/services/time-zone';
import type { Toast } from '@/services/ui/toasts';
import { retestChoicesKey } from '@/src/db/reminders/reminders';
import { bandOf } from '@/src/domain/readings/bands';
import { retestChoices, retestReason } from '@/src/domain/reminders/retest';
import { minuteOfDay } from '@/src/domain/time/wall-clock';
import { t } from '@/src/i18n';
import type { Profile, Reading } from '@/src/validators/records';

import { useNotifier } from './use-notifier';

type NewReading = Parameters<typeof bandOf>[0] & Pick<Reading, 'period' | 'takenAt'>;
type Offer = Pick<Toast, 'action' | 'otherActions'>;

const USUAL_MINUTES = 120;

/** The toast buttons that set a reminder to test again, after a low or a before-meal reading. */
export function useRetestOffer(): (reading: NewReading, profile: Profile) => Offer {
  const store = useStore();
  const notifier = useNotifier();
  const { show, showFailure } = useToast();
  return (reading, profile) => {
    const reason = retestReason(reading.period, bandOf(reading, profile) === 'low');
    if (!reason) return {};
    const { takenAt } = reading;
    const lastChoice = store.device.get(retestChoicesKey)[profile.id] ?? USUAL_MINUTES;
    const [action, ...otherActions] = retestChoices(reason, lastChoice, Date.now() - takenAt).map((minutes, index) => {
      const wait = t(`reminders.retest.wait.${minutes}`);
      const run = (): void => {
        setRetest(store, { profileId: profile.id, takenAt, reason, minutes }, deviceZone).then((wallTime) => {
          show({ message: t('reminders.retest.set', { time: format.time(minuteOfDay(wallTime)) }) });
          void notifier.askPermission();
        }, showFailure);
      };
      return { label: index === 0 ? t('reminders.retest.offer', { wait }) : wait, run };
    });
    return { action, otherActions };
  };
}
