import { useAction } from '@/hooks/storage/use-action';
import { useStore } from '@/hooks/storage/use-store';
import { type Loaded, useStoreQuery } from '@/hooks/storage/use-store-query';
import { useToast } from '@/hooks/ui/use-toast';
import { type ExportFile, exportFile } from '@/services/csv/export-file';
import { readDoseRecords } from '@/src/db/medicines/doses';
import { IMPORTED_KINDS, wallTimeOfHeld } from '@/src/domain/csv/compare/held';
import { dayOf, type DayRange } from '@/src/domain/time/wall-clock';
import { t } from '@/src/i18n';
import type { Profile } from '@/src/validators/records';

/** Null when the profile has nothing to export. */
type Contents = { counts: Record<(typeof IMPORTED_KINDS)[number], number>; range: DayRange } | null;

export function useCsvExport(profile: Profile): {
  contents: Loaded<Contents>;
  isBusy: boolean;
  send(file: ExportFile): void;
} {
  const store = useStore();
  const { show } = useToast();
  const contents = useStoreQuery({
    kinds: IMPORTED_KINDS,
    subject: ['export', profile.id],
    async load(): Promise<Contents> {
      const { id } = profile;
      const [readings, doses, entries] = await Promise.all([
        store.readings.live(id),
        readDoseRecords(store, id),
        store.entries.live(id),
      ]);
      const days = [readings, doses, entries]
        .flatMap((all) => (all.length > 0 ? [all[0], all[all.length - 1]] : []))
        .map((each) => dayOf(wallTimeOfHeld(each)));
      if (days.length === 0) return null;
      const counts = { readings: readings.length, doses: doses.length, entries: entries.length };
      return { counts, range: { firstDay: Math.min(...days), lastDay: Math.max(...days) } };
    },
  });
  const sending = useAction(async (file: ExportFile) => {
    const { name, isDownloaded } = await exportFile(store, profile, file);
    if (isDownloaded) show({ message: t('csv.export.downloaded', { name }) });
  });
  return { contents, isBusy: sending.isBusy, send: (file) => void sending.run(file) };
}
