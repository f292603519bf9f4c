import { useStore, useStoreValue } from '@/hooks/storage/use-store';
import { useToast } from '@/hooks/ui/use-toast';
import { format } from '@/services/locale';
import { dropRetestOf, setRetest } from '@/services/reminders/retest';
import { deviceZone } from '@/services/time-zone';
import type { Toast } from '@/services/ui/toasts';
import { retestChoicesKey, retestOffersKey } from '@/src/db/reminders/reminders';
import { bandOf } from '@/src/domain/readings/bands';
import { retestChoices, retestReason, type RetestReason } from '@/src/domain/reminders/retest';
import { minuteOfDay } from '@/src/domain/time/wall-clock';
import { t } from '@/src/i18n';
import type { Profile, Reading, Reminder } from '@/src/validators/records';

import { useNotifier } from './use-notifier';

type NewReading = Parameters<typeof bandOf>[0] & Pick<Reading, 'id' | 'period' | 'takenAt'>;
type Offer = Pick<Toast, 'action' | 'otherActions'>;

const USUAL_MINUTES = 120;

/** The toast buttons that set a reminder to test again, after a low or a before-meal reading. `before` is what a corrected one was. */
export function useRetestOffer(): (reading: NewReading, profile: Profile, before?: NewReading) => Offer {
  const store = useStore();
  const notifier = useNotifier();
  const { show, showFailure } = useToast();
  return (reading, profile, before) => {
    const reasonFor = (each: NewReading): RetestReason | null =>
      retestReason(each.period, bandOf(each, profile) === 'low');
    const reason = reasonFor(reading);
    if (before && reasonFor(before) === reason) return {};
    const { id: readingId, takenAt } = reading;
    if (before) dropRetestOf(store, readingId).catch(showFailure);
    if (!reason || !store.device.get(retestOffersKey)) return {};
    const lastChoice = store.device.get(retestChoicesKey)[profile.id] ?? USUAL_MINUTES;
    const [action, ...otherActions] = retestChoices(reason, lastChoice, Date.now() - takenAt).map((minutes, index) => {
      const wait = t(`reminders.retest.wait.${minutes}`);
      const run = (): void => {
        setRetest(store, { profileId: profile.id, readingId, takenAt, reason, minutes }, deviceZone).then(
          (wallTime) => {
            show({ message: t('reminders.retest.set', { time: format.time(minuteOfDay(wallTime)) }) });
            void notifier.askPermission();
          },
          showFailure,
        );
      };
      return { label: index === 0 ? t('reminders.retest.offer', { wait }) : wait, run };
    });
    return { action, otherActions };
  };
}

/** Whether this device makes the offer. */
export function useRetestSwitch(): { isOn: boolean; onChange(isOn: boolean): void } {
  const store = useStore();
  const { showFailure } = useToast();
  const isOn = useStoreValue(({ device }) => device.get(retestOffersKey));
  return { isOn, onChange: (wanted) => void store.setDeviceValue(retestOffersKey, wanted).catch(showFailure) };
}

export const useRetestOf = (reminderId: string): Reminder['retest'] =>
  useStoreValue((store) => store.reminders.get(reminderId)?.retest);
