import * as z from 'zod';

import { createSignal } from '@/services/signal';
import { healthLink, noteHealthDenial } from '@/src/db/health/link';
import type { Store } from '@/src/db/store';
import { type SampleKind, syncIdOf, tagOfPeriod } from '@/src/domain/health/samples';
import { oneAtATime } from '@/src/domain/one-at-a-time';
import { isTyped } from '@/src/domain/readings/sensor';
import { idSchema, type LogEntry, type Reading } from '@/src/validators/records';

import type { HealthStore, OpenHealthStore } from './types';

const OUTBOX_FILE = 'health-outbox';
const outboxSchema = z.array(idSchema);
// A store that is down or rationing calls fails them all; one bad sample should not hold up the rest.
const FAILURES_PER_ROUND = 5;

export type WriteOutcome = 'done' | 'failed' | 'denied';

type Mirrored = Reading | LogEntry;

/** Null when the health store should hold no such sample of ours. */
function amountToWrite(record: Mirrored, kind: SampleKind): number | null {
  if (record.deleted) return null;
  if (!('period' in record)) return record.weightKg;
  // Other apps would take the limit that stands for a HI or LO as measured.
  if (kind === 'glucose') return record.offScale ? null : record.glucoseMgdl;
  return record.weightKg === record.joinedWeightKg ? null : record.weightKg;
}

async function mirror(health: HealthStore, record: Mirrored, kinds: readonly SampleKind[]): Promise<void> {
  const isReading = 'period' in record;
  for (const kind of kinds.filter((each) => isReading || each === 'weight')) {
    const syncId = syncIdOf(record.id, kind);
    const amount = amountToWrite(record, kind);
    const tag = isReading && kind === 'glucose' ? tagOfPeriod(record.period) : undefined;
    if (amount === null) await health.remove(kind, syncId);
    else await health.write(kind, { syncId, version: record.updatedAt, takenAt: record.takenAt, amount, tag });
  }
}

/** Copies the linked profile's typed readings and weights to the health store, through an outbox that outlasts failures and restarts. */
export class HealthWriter {
  /** How many changes the last round left unwritten. */
  readonly waiting = createSignal(0);
  private outbox: Set<string> | undefined;
  private storedText: string | null = null;
  private readonly noticed = new Set<string>();
  /** Sync repeats a record when the server acknowledges it. */
  private readonly writtenVersions = new Map<string, number>();
  private readonly inTurn = oneAtATime();

  constructor(
    private readonly store: Store,
    private readonly open: OpenHealthStore,
  ) {}

  /** Says whether any of the changes is for the health store. Imported readings are not: they have a source of their own. */
  notice(changed: readonly Mirrored[]): boolean {
    const link = healthLink(this.store);
    if (link?.writesSince == null) return false;
    const before = this.noticed.size;
    for (const { id, profileId, source, updatedAt } of changed) {
      const isNew = updatedAt >= link.writesSince && updatedAt !== this.writtenVersions.get(id);
      if (profileId === link.profileId && isTyped({ source }) && isNew) this.noticed.add(id);
    }
    return this.noticed.size > before;
  }

  /** Writes what is waiting, after any round under way. Never rejects. */
  flush(): Promise<WriteOutcome> {
    return this.inTurn(() => this.round())
      .catch((): WriteOutcome => 'failed')
      .finally(() => this.waiting.set(this.outbox?.size ?? this.noticed.size));
  }

  private async round(): Promise<WriteOutcome> {
    const link = healthLink(this.store);
    if (link?.writesSince == null) return 'done';
    const outbox = (this.outbox ??= await this.loadOutbox());
    for (const id of this.noticed) outbox.add(id);
    this.noticed.clear();
    if (outbox.size === 0) return 'done';
    await this.saveOutbox(outbox);

    const health = await this.open();
    if (!health) return 'failed';
    const kinds = await health.allowed('write');
    if (!kinds.includes('glucose')) {
      await noteHealthDenial(this.store, 'write');
      return 'denied';
    }

    const ids = [...outbox];
    // Looked up in the linked profile, so that what waited under an earlier link is dropped.
    const readings = await this.store.readings.find(link.profileId, ids);
    const entries = await this.store.entries.find(link.profileId, ids);
    let failures = 0;
    for (const id of ids) {
      const current = healthLink(this.store);
      if (failures === FAILURES_PER_ROUND || current?.profileId !== link.profileId || current.writesSince === null)
        break;
      const record = readings.get(id) ?? entries.get(id);
      outbox.delete(id);
      if (!record || record.updatedAt === this.writtenVersions.get(id)) continue;
      try {
        await mirror(health, record, kinds);
        this.writtenVersions.set(id, record.updatedAt);
      } catch {
        failures += 1;
        outbox.add(id);
      }
    }
    await this.saveOutbox(outbox);
    return failures > 0 ? 'failed' : 'done';
  }

  private async loadOutbox(): Promise<Set<string>> {
    this.storedText = await this.store.readDeviceFile(OUTBOX_FILE);
    return new Set(outboxSchema.parse(JSON.parse(this.storedText ?? '[]')));
  }

  private async saveOutbox(outbox: Set<string>): Promise<void> {
    const text = outbox.size > 0 ? JSON.stringify([...outbox]) : null;
    if (text !== this.storedText) await this.store.write((transaction) => transaction.setDeviceFile(OUTBOX_FILE, text));
    this.storedText = text;
  }
}
