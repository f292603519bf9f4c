import { sendFile } from '@/services/files/send-file';
import { deviceZone } from '@/services/time-zone';
import { readDoseRecords } from '@/src/db/medicines/doses';
import { medicineById } from '@/src/db/medicines/medicines';
import type { Store } from '@/src/db/store';
import { CSV_MIME_TYPE } from '@/src/domain/csv/mime-type';
import { fileName } from '@/src/domain/file-name';
import { dayOf, dayToText, wallTimeAt } from '@/src/domain/time/wall-clock';
import { t } from '@/src/i18n';
import type { Profile } from '@/src/validators/records';

import { loadImporter } from './load-importer';

/** Readings have a file of their own, whose columns never change. Doses and entries share the other. */
export type ExportFile = 'readings' | 'others';

/** Hands one of a profile's files to the share sheet or the browser's downloads. */
export async function exportFile(
  store: Store,
  profile: Profile,
  file: ExportFile,
): Promise<{ name: string; isDownloaded: boolean }> {
  const { readingsToCsv, dosesAndEntriesToCsv } = await loadImporter();
  const content =
    file === 'readings'
      ? readingsToCsv(await store.readings.live(profile.id), profile, medicineById(store))
      : dosesAndEntriesToCsv(await readDoseRecords(store, profile.id), await store.entries.live(profile.id), profile);
  const subject = file === 'readings' ? 'glucose' : t('csv.export.othersFile');
  const name = fileName([subject, profile.name, dayToText(dayOf(wallTimeAt(store.now(), deviceZone)))], 'csv');
  return { name, isDownloaded: (await sendFile({ name, mimeType: CSV_MIME_TYPE, content })) === 'downloaded' };
}
