import { useCallback, useState } from 'react';

import { exportReadings } from '@/services/csv/export-file';
import type { Store } from '@/src/db/store';
import { dayOf, type DayRange, wallTimeOf } from '@/src/domain/wall-clock';
import { t } from '@/src/i18n';
import type { Profile } from '@/src/validators/records';

import { type Loaded, useReadingsQuery } from './use-readings-query';
import { useStore } from './use-store';
import { useToast } from './use-toast';

/** Null when the profile has no readings. */
type Contents = { count: number; range: DayRange } | null;

export function useCsvExport(profile: Profile): { contents: Loaded<Contents>; isBusy: boolean; send(): void } {
  const store = useStore();
  const { show, showFailure } = useToast();
  const [isBusy, setIsBusy] = useState(false);
  const load = useCallback(
    async ({ readings: table }: Store): Promise<Contents> => {
      const readings = await table.live(profile.id);
      if (readings.length === 0) return null;
      const dayAt = (index: number): number => dayOf(wallTimeOf(readings[index]));
      return { count: readings.length, range: { firstDay: dayAt(0), lastDay: dayAt(readings.length - 1) } };
    },
    [profile.id],
  );
  return {
    contents: useReadingsQuery(profile.id, load),
    isBusy,
    send() {
      setIsBusy(true);
      void exportReadings(store, profile)
        .then(({ name, isDownloaded }) => isDownloaded && show({ message: t('csv.export.downloaded', { name }) }))
        .catch(showFailure)
        .finally(() => setIsBusy(false));
    },
  };
}
