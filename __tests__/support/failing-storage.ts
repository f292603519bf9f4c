import { MemoryStorage } from '@/src/db/engine/memory-storage';

/** Storage whose calls reject without effect from the nth from now, as a full or failing disk would. */
export class FailingStorage extends MemoryStorage {
  calls = 0;
  private firstFailing = Infinity;
  private failingCount = 1;

  failCall(nth: number, count = 1) {
    this.firstFailing = this.calls + nth;
    this.failingCount = count;
  }

  get hasFailed() {
    return this.calls >= this.firstFailing;
  }

  private attempt<Result>(call: () => Promise<Result>) {
    this.calls += 1;
    const fails = this.hasFailed && this.calls < this.firstFailing + this.failingCount;
    return fails ? Promise.reject(new Error('disk full')) : call();
  }

  getAllKeys = () => this.attempt(() => super.getAllKeys());
  getMany = (keys: string[]) => this.attempt(() => super.getMany(keys));
  setMany = (entries: Record<string, string>) => this.attempt(() => super.setMany(entries));
  removeMany = (keys: string[]) => this.attempt(() => super.removeMany(keys));
}
