import { Directory, File } from 'expo-file-system';
import { AppState, Platform } from 'react-native';

import { newId } from '@/services/ids';
import { createSignal } from '@/services/signal';
import { allRecords } from '@/src/db/all-records';
import { deviceKey } from '@/src/db/engine/device-values';
import type { Store } from '@/src/db/store';
import { sharingRuns } from '@/src/domain/one-at-a-time';
import { countRecords } from '@/src/validators/record-sets';
import { idSchema, type Records } from '@/src/validators/records';

import { ANDROID_QUOTA_BYTES, backedUpFolder } from './folder';
import type { ArrivedCopy, CopyTrouble, PhoneCopy } from './types';

/** Each installation writes to a folder of its own, so that starting afresh cannot overwrite a logbook that arrived. */
const folderNameKey = deviceKey('phoneCopyFolder', idSchema.nullable(), null);
/** Present while the copy lacks changes. If the app ends meanwhile, the next launch writes the copy anew. */
const BEHIND = 'behind';
const DELAY_MS = 3000;

// Compression is slow to load, and no launch needs it.
const copyFiles = (): Promise<typeof import('./copy-files')> => import('./copy-files');

/** Keeps the copy up to date from now on. It holds records only: no passcode, session, notification or health link. */
export class CopyKeeper implements PhoneCopy {
  readonly trouble = createSignal<CopyTrouble | null>(null);
  private changes: Records[] = [];
  /** The profiles that the copy was last written for. Null when `changes` alone cannot bring it up to date. */
  private writtenFor: string | null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly store: Store) {
    const folder = this.folder();
    const isCurrent = folder?.exists && !new File(folder, BEHIND).exists;
    this.writtenFor = isCurrent ? this.profileIds() : null;
    if (!isCurrent) this.flushSoon();
    store.subscribe((changed) => countRecords(changed) > 0 && this.notice(changed));
    AppState.addEventListener('change', (state) => state === 'background' && void this.flush());
  }

  readonly flush = sharingRuns(async () => {
    clearTimeout(this.timer);
    this.timer = undefined;
    try {
      await this.write();
      const size = Platform.OS === 'android' && backedUpFolder().exists ? (backedUpFolder().size ?? 0) : 0;
      this.trouble.set(size > ANDROID_QUOTA_BYTES ? 'tooLarge' : null);
    } catch {
      this.writtenFor = null;
      this.trouble.set('failed');
    }
  });

  async arrived(): Promise<ArrivedCopy[]> {
    const own = this.store.device.get(folderNameKey);
    const entries = backedUpFolder().exists ? backedUpFolder().list() : [];
    const copies: ArrivedCopy[] = [];
    for (const folder of entries) {
      if (!(folder instanceof Directory) || folder.name === own) continue;
      const { readCopy, readHead } = await copyFiles();
      const head = await readHead(folder).catch(() => null);
      if (head === undefined) continue;
      copies.push({
        id: folder.name,
        savedAt: head?.exportedAt ?? null,
        names: head?.profiles.map(({ name }) => name) ?? [],
        read: () => readCopy(folder),
        erase: () => folder.delete(),
      });
    }
    return copies.sort((a, b) => (b.savedAt ?? 0) - (a.savedAt ?? 0));
  }

  private folder(): Directory | null {
    const name = this.store.device.get(folderNameKey);
    return name === null ? null : new Directory(backedUpFolder(), name);
  }

  private profileIds(): string {
    return this.store.profiles.live
      .map(({ id }) => id)
      .sort()
      .join();
  }

  private notice(changed: Records): void {
    this.changes.push(changed);
    this.flushSoon();
    try {
      const folder = this.folder();
      if (folder?.exists) new File(folder, BEHIND).create({ overwrite: true });
    } catch {
      // The flush meets the same failure, and reports it.
    }
  }

  private flushSoon(): void {
    this.timer ??= setTimeout(() => void this.flush(), DELAY_MS);
  }

  private async write(): Promise<void> {
    const { store } = this;
    if (this.writtenFor === this.profileIds() && this.changes.length === 0) return;
    if (!this.folder()) await store.setDeviceValue(folderNameKey, newId());
    const folder = this.folder() as Directory;
    const update = await store.write(async () => {
      const isWhole = this.writtenFor !== this.profileIds();
      const changes = isWhole ? [await allRecords(store)] : this.changes;
      this.changes = [];
      this.writtenFor = this.profileIds();
      return { profiles: store.profiles.live, changes, isWhole };
    });

    if (update.profiles.length === 0 && folder.exists) folder.delete();
    folder.create({ intermediates: true, idempotent: true });
    const behind = new File(folder, BEHIND);
    behind.create({ overwrite: true });
    if (update.profiles.length > 0) await (await copyFiles()).updateCopy(folder, update);
    if (this.changes.length === 0) behind.delete();
  }
}
