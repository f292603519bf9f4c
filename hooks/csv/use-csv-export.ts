import { useAction } from '@/hooks/storage/use-action';
import { useStore } from '@/hooks/storage/use-store';
import { type Loaded, useStoreQuery } from '@/hooks/storage/use-store-query';
import { useToast } from '@/hooks/ui/use-toast';
import { exportReadings } from '@/services/csv/export-file';
import { dayOfMoment, type DayRange } from '@/src/domain/time/wall-clock';
import { t } from '@/src/i18n';
import type { Profile } from '@/src/validators/records';

/** Null when the profile has no readings. */
type Contents = { count: number; range: DayRange } | null;

export function useCsvExport(profile: Profile): { contents: Loaded<Contents>; isBusy: boolean; send(): void } {
  const store = useStore();
  const { show } = useToast();
  const contents = useStoreQuery({
    kinds: ['readings'],
    subject: ['export', profile.id],
    async load(): Promise<Contents> {
      const readings = await store.readings.live(profile.id);
      if (readings.length === 0) return null;
      const dayAt = (index: number): number => dayOfMoment(readings[index]);
      return { count: readings.length, range: { firstDay: dayAt(0), lastDay: dayAt(readings.length - 1) } };
    },
  });
  const sending = useAction(async () => {
    const { name, isDownloaded } = await exportReadings(store, profile);
    if (isDownloaded) show({ message: t('csv.export.downloaded', { name }) });
  });
  return { contents, isBusy: sending.isBusy, send: () => void sending.run() };
}
