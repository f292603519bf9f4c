import { deviceZone } from '@/services/time-zone';
import { type ImportCounts, NO_COUNTS, storeSamplePage } from '@/src/db/health/import';
import { healthLink, noteHealthDenial } from '@/src/db/health/link';
import type { Store } from '@/src/db/store';
import { isOwnSample } from '@/src/domain/health/samples';

import type { HealthStore } from './types';

export interface ImportResult {
  counts: ImportCounts;
  /** What stopped it early. The pages before that are stored and counted. */
  failure?: { error: unknown };
}

/** Brings other apps' new samples into the linked profile. Null when reading is off, or turns out to be refused. */
export async function importSamples(
  store: Store,
  health: HealthStore,
  zone = deviceZone,
): Promise<ImportResult | null> {
  const link = healthLink(store);
  if (!link?.reads) return null;
  const counts = { ...NO_COUNTS };
  try {
    const kinds = await health.allowed('read');
    if (!kinds.includes('glucose')) {
      await noteHealthDenial(store, 'read');
      return null;
    }
    for (const kind of kinds) {
      await health.read(kind, link.cursors[kind], async (page, cursor) => {
        const samples = page.filter((sample) => !isOwnSample(sample));
        // This may be a hidden denial, and moving on would skip what it hides for good.
        if (samples.length === 0 && health.hidesReadDenial) return;
        const added = await storeSamplePage(store, { profileId: link.profileId, kind, samples, cursor }, zone);
        for (const name of Object.keys(counts) as (keyof ImportCounts)[]) counts[name] += added[name];
      });
    }
    return { counts };
  } catch (error) {
    return { counts, failure: { error } };
  }
}
