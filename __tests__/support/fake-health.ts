// What both fake health libraries hold, and what a test can do to it as the phone's owner or as another app.
import { randomUUID } from 'node:crypto';

export type Kind = 'glucose' | 'weight';

export interface HeldSample {
  id: string;
  kind: Kind;
  /** In mg/dL or kg. */
  amount: number;
  time: number;
  isOurs: boolean;
  side?: 'before' | 'after' | 'fasting';
  meal?: 'breakfast' | 'lunch' | 'dinner' | 'snack';
  offsetMinutes?: number;
  zoneName?: string;
  syncId?: string;
  version?: number;
}

class FakeHealth {
  /** Every addition and deletion in the order of arrival, which is what anchors and tokens count. */
  log: { sample: HeldSample; isDeletion?: boolean }[] = [];
  held = new Map<string, HeldSample>();
  /** What the owner agrees to when asked, as "read glucose". */
  agreesTo = new Set<string>();
  asked = new Set<string>();
  failsOn: (call: string) => boolean = () => false;
  calls: string[] = [];
  tokensExpired = false;
  isRateLimited = false;

  reset() {
    Object.assign(this, new FakeHealth());
    this.agreesTo = new Set(['read glucose', 'read weight', 'write glucose', 'write weight', 'read history']);
  }

  may(access: string, kind: Kind | 'history') {
    return this.asked.has(`${access} ${kind}`) && this.agreesTo.has(`${access} ${kind}`);
  }

  call(name: string) {
    this.calls.push(name);
    if (this.failsOn(name)) throw new Error('The health store is busy');
  }

  ours(kind: Kind) {
    return [...this.held.values()].filter((sample) => sample.isOurs && sample.kind === kind);
  }

  /** A sample with a sync id replaces one of a lower version, and is ignored otherwise. */
  add(fields: Omit<HeldSample, 'id' | 'isOurs'> & { isOurs?: boolean }) {
    const sample = { id: randomUUID().toUpperCase(), isOurs: false, ...fields };
    const earlier = sample.syncId && this.ours(sample.kind).find(({ syncId }) => syncId === sample.syncId);
    if (earlier && earlier.version! >= sample.version!) return earlier;
    if (earlier) this.delete(earlier);
    this.held.set(sample.id, sample);
    this.log.push({ sample });
    return sample;
  }

  delete(sample: HeldSample) {
    this.held.delete(sample.id);
    this.log.push({ sample, isDeletion: true });
  }

  changes(kind: Kind, from: number, limit: number, isVisible = (_sample: HeldSample) => true) {
    const added: HeldSample[] = [];
    const deleted: HeldSample[] = [];
    let next = from;
    for (; next < this.log.length && added.length + deleted.length < limit; next += 1) {
      const { sample, isDeletion } = this.log[next];
      if (sample.kind !== kind || !isVisible(sample)) continue;
      if (isDeletion) deleted.push(sample);
      else if (this.held.has(sample.id)) added.push(sample);
    }
    return { added, deleted, next };
  }
}

export const fakeHealth = new FakeHealth();
fakeHealth.reset();
