import { useMemo } from 'react';

import { useDelete } from '@/hooks/logs/use-delete';
import { useProfiles } from '@/hooks/profiles/use-profiles';
import { useStore } from '@/hooks/storage/use-store';
import { useToday } from '@/hooks/ui/use-clock';
import { useToast } from '@/hooks/ui/use-toast';
import { format } from '@/services/locale';
import { sendText } from '@/services/share/share-text';
import { updateReading } from '@/src/db/readings/readings';
import { dayOf, minuteOfDay, wallTimeOf } from '@/src/domain/time/wall-clock';
import { t } from '@/src/i18n';
import { glucoseText } from '@/src/i18n/glucose-text';
import { shareText } from '@/src/i18n/phrases';
import type { Profile, Reading } from '@/src/validators/records';

export interface ReadingActions {
  remove(reading: Reading): void;
  textToShare(reading: Reading): string;
  /** Settles once the share sheet has closed. */
  share(reading: Reading): Promise<void>;
}

function deletedText(reading: Reading, profile: Profile): string {
  const wallTime = wallTimeOf(reading);
  return t('readings.deleted', {
    value: glucoseText(reading, profile.glucoseUnit, format),
    when: `${format.date(dayOf(wallTime))}, ${format.time(minuteOfDay(wallTime))}`,
  });
}

export function useReadingActions(profile: Profile): ReadingActions {
  const store = useStore();
  const today = useToday();
  const { show, showFailure } = useToast();
  const deleteWithUndo = useDelete();
  const isOneOfSeveral = useProfiles().length > 1;
  return useMemo(() => {
    const textToShare = (reading: Reading): string => shareText(reading, profile, today, format, isOneOfSeveral);
    return {
      remove: (reading) =>
        deleteWithUndo({
          message: deletedText(reading, profile),
          setDeleted: (deleted) => updateReading(store, reading, { deleted }),
        }),
      textToShare,
      share(reading) {
        const text = textToShare(reading);
        return sendText(text).then((how) => {
          if (how === 'copied') show({ message: t('readings.copied', { text }) });
        }, showFailure);
      },
    };
  }, [store, profile, today, isOneOfSeveral, deleteWithUndo, show, showFailure]);
}
