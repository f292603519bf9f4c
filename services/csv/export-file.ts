import { medicineById } from '@/src/db/medicines/medicines';
import { sendFile } from '@/services/files/send-file';
import { deviceZone } from '@/services/time-zone';
import type { Store } from '@/src/db/store';
import { CSV_MIME_TYPE } from '@/src/domain/csv/mime-type';
import { fileName } from '@/src/domain/file-name';
import { dayOf, dayToText, wallTimeAt } from '@/src/domain/time/wall-clock';
import type { Profile } from '@/src/validators/records';

import { loadImporter } from './load-importer';

/** Hands all of a profile's readings, oldest first, to the share sheet or the browser's downloads. */
export async function exportReadings(store: Store, profile: Profile): Promise<{ name: string; isDownloaded: boolean }> {
  const { readingsToCsv } = await loadImporter();
  const content = readingsToCsv(await store.readings.live(profile.id), profile, medicineById(store));
  const name = fileName(['glucose', profile.name, dayToText(dayOf(wallTimeAt(store.now(), deviceZone)))], 'csv');
  return { name, isDownloaded: (await sendFile({ name, mimeType: CSV_MIME_TYPE, content })) === 'downloaded' };
}
