import { MemoryStorage } from '@/src/db/memory-storage';

/** Storage whose nth call from now rejects without effect, as a full or failing disk would. */
export class FailingStorage extends MemoryStorage {
  calls = 0;
  private failingCall = Infinity;

  failCall(nth: number) {
    this.failingCall = this.calls + nth;
  }

  get hasFailed() {
    return this.calls >= this.failingCall;
  }

  private attempt<Result>(call: () => Promise<Result>) {
    this.calls += 1;
    return this.calls === this.failingCall ? Promise.reject(new Error('disk full')) : call();
  }

  getAllKeys = () => this.attempt(() => super.getAllKeys());
  getMany = (keys: string[]) => this.attempt(() => super.getMany(keys));
  setMany = (entries: Record<string, string>) => this.attempt(() => super.setMany(entries));
  removeMany = (keys: string[]) => this.attempt(() => super.removeMany(keys));
}
