import { useMemo } from 'react';

import { format } from '@/services/locale';
import { sendText } from '@/services/share/share-text';
import { updateReading } from '@/src/db/readings';
import { t } from '@/src/i18n';
import { shareText } from '@/src/i18n/phrases';
import type { Profile, Reading } from '@/src/validators/records';

import { useStore } from './use-store';
import { useToast } from './use-toast';

export interface ReadingActions {
  remove(reading: Reading): void;
  /** Settles once the share sheet has closed. */
  share(reading: Reading): Promise<void>;
}

export function useReadingActions(profile: Profile): ReadingActions {
  const store = useStore();
  const { show, showFailure } = useToast();
  return useMemo(
    () => ({
      remove(reading) {
        const undo = (): void => void updateReading(store, reading, { deleted: false }).catch(showFailure);
        updateReading(store, reading, { deleted: true }).then(
          () => show({ message: t('readings.deleted'), action: { label: t('common.undo'), run: undo } }),
          showFailure,
        );
      },
      share(reading) {
        const text = shareText(reading, profile, format);
        return sendText(text).then((how) => {
          if (how === 'copied') show({ message: t('readings.copied', { text }) });
        }, showFailure);
      },
    }),
    [store, profile, show, showFailure],
  );
}
