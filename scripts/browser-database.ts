import { MemoryStorage } from '@/src/db/engine/memory-storage';
import { DATABASE_NAME } from '@/src/db/storage/format';
import { loadStore } from '@/src/db/storage/open';
import type { Edits } from '@/src/db/transaction';

/** The keys and values that the real store writes for these records. */
export async function storedValuesOf(records: Edits): Promise<[string, string][]> {
  const storage = new MemoryStorage();
  await (await loadStore(storage)).save(records);
  return [...storage.values];
}

/** A browser expression that replaces the app's database on that origin, laid out as AsyncStorage does it. */
export function fillDatabaseScript(values: readonly [string, string][]): string {
  return `new Promise((resolve, reject) => {
    const opening = indexedDB.open(${JSON.stringify(DATABASE_NAME)}, 1);
    opening.onupgradeneeded = () => opening.result.createObjectStore('entries');
    opening.onerror = () => reject(opening.error);
    opening.onsuccess = () => {
      const transaction = opening.result.transaction('entries', 'readwrite');
      const entries = transaction.objectStore('entries');
      entries.clear();
      for (const [key, value] of ${JSON.stringify(values).replaceAll('<', '\\u003c')}) entries.put(value, key);
      transaction.onabort = () => reject(transaction.error);
      transaction.oncomplete = () => resolve(opening.result.close());
    };
  })`;
}
