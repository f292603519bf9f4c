import { oneAtATime } from '@/src/domain/one-at-a-time';

import { Damage } from './damage';
import { StoreError, type StoreFailure } from './errors';
import { JOURNAL_KEY, rollBack, setWithJournal } from './journal';
import { KeyIndex } from './key-index';
import { addValue, getWhole, partsFolder } from './long-values';
import { type Batch, ERASED, type KeyValueStorage, MAX_KEYS_PER_CALL, removeErased } from './storage';

const failingAs =
  (failure: StoreFailure, detail: string) =>
  (cause: unknown): never => {
    throw new StoreError(failure, detail, cause);
  };

/** The storage without its limits: any number of values of any length are written all or not at all. */
export class Disk {
  readonly damage = new Damage();
  // A long value or a large batch takes several calls, which no other read or write may come between.
  private readonly inTurn = oneAtATime();
  private mustRollBack = false;

  private constructor(
    private readonly storage: KeyValueStorage,
    readonly keys: KeyIndex,
    /** Its text. It stays in place, and no large write may be made, until it is reported as damage. */
    readonly damagedJournal?: string,
  ) {}

  static async open(storage: KeyValueStorage): Promise<Disk> {
    const list = (): Promise<string[]> => storage.getAllKeys().catch(failingAs('readFailed', 'list of keys'));
    const keys = await list();
    if (!keys.includes(JOURNAL_KEY)) return new Disk(storage, new KeyIndex(keys));
    let damagedJournal: string | undefined;
    await rollBack(storage, (text) => (damagedJournal = text)).catch(failingAs('writeFailed', JOURNAL_KEY));
    return new Disk(storage, new KeyIndex(await list()), damagedJournal);
  }

  /** Absent and erased keys are left out of the result. */
  async read(keys: readonly string[]): Promise<Map<string, string>> {
    const found = new Map<string, string>();
    const present = keys.filter((key) => this.keys.has(key));
    if (present.length === 0) return found;
    const values = await this.afterRollBack(() => getWhole(this.storage, present)).catch(
      failingAs('readFailed', present[0]),
    );
    values.forEach((value, at) => value !== ERASED && found.set(present[at], value));
    return found;
  }

  write(values: Batch): Promise<void> {
    return this.afterRollBack(async () => {
      const batch: Batch = {};
      for (const key in values) {
        for (const oldPart of this.keys.keysIn(partsFolder(key))) batch[oldPart] = ERASED;
        addValue(batch, key, values[key]);
      }
      if (Object.keys(batch).length <= MAX_KEYS_PER_CALL) await this.storage.setMany(batch);
      else await this.writeLarge(batch);
      for (const key in batch) {
        if (batch[key] === ERASED) this.keys.delete(key);
        else this.keys.add(key);
      }
      await removeErased(this.storage, batch);
    }).catch(failingAs('writeFailed', 'batch'));
  }

  private async writeLarge(batch: Batch): Promise<void> {
    try {
      await setWithJournal(this.storage, batch, (key) => this.keys.has(key));
    } catch (error) {
      this.mustRollBack = true;
      await this.finishRollBack().catch(() => undefined);
      throw error;
    }
  }

  private async finishRollBack(): Promise<void> {
    await rollBack(this.storage);
    this.mustRollBack = false;
  }

  private afterRollBack<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.inTurn(async () => {
      if (this.mustRollBack) await this.finishRollBack();
      return work();
    });
  }
}
