import type { AnyRecord, Unstamped } from '@/src/validators/records';

/** A record as this device holds it. `queued` means that the server has not yet acknowledged this version. */
export interface Entry<Held extends AnyRecord> {
  record: Held;
  queued: boolean;
}

/** Decides what to hold when a record is written over `held`. Null leaves it as it is. */
export type Resolve<Incoming, Held extends AnyRecord> = (
  incoming: Incoming,
  held: Entry<Held> | undefined,
) => Entry<Held> | null;

/** A change made on this device: newer than the version it replaces, even when the clock is behind. */
export function localEdit<Held extends AnyRecord>(now: number): Resolve<Unstamped<Held>, Held> {
  return (incoming, held) => ({
    record: { ...incoming, updatedAt: held ? Math.max(now, held.record.updatedAt + 1) : now } as Held,
    queued: true,
  });
}

/** Writes that are prepared but not yet on disk. `apply` shows them in memory, and runs only once they are. */
export interface Staged {
  writeTo(batch: Record<string, string>): void;
  apply(): void;
}
