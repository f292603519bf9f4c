import { createSignal } from '@/services/signal';
import { addSnooze, deleteReminders } from '@/src/db/reminders';
import { SNOOZE_MS } from '@/src/domain/reminders/occurrences';
import type { Reminder, Unstamped } from '@/src/validators/records';

import { refill, type ScheduleStatus, type Surroundings } from './refill';

/** Keeps the device's notifications in step with the stored reminders. */
export class Notifier {
  /** Null until the first refill ends. */
  readonly status = createSignal<ScheduleStatus | null>(null);
  private running: Promise<void> = Promise.resolve();
  private queued: Promise<void> | null = null;

  constructor(private readonly surroundings: Surroundings) {}

  /** Stores a new or changed reminder and schedules it. */
  async schedule(reminder: Unstamped<Reminder>): Promise<void> {
    await this.surroundings.store.save({ reminders: [reminder] });
    await this.refill();
  }

  /** Deletes these reminders and their notifications. */
  async cancel(ids: readonly string[]): Promise<void> {
    await deleteReminders(this.surroundings.store, ids);
    await this.refill();
  }

  async snooze(reminderId: string): Promise<void> {
    const { store } = this.surroundings;
    await addSnooze(store, reminderId, store.now() + SNOOZE_MS);
    await this.refill();
  }

  /** Never rejects: a failure shows in `status`. Calls made during a refill share one more run after it. */
  refill(): Promise<void> {
    this.queued ??= this.running.then(async () => {
      this.queued = null;
      this.status.set(await refill(this.surroundings).catch(() => this.failedStatus()));
    });
    this.running = this.queued;
    return this.queued;
  }

  /** Shows the system's prompt, if it will still show one. */
  async askPermission(): Promise<void> {
    const { system } = this.surroundings;
    try {
      if ((await system.permission()) === 'undetermined') await system.askPermission();
    } catch {
      // The refill reports the permission as it now stands.
    }
    await this.refill();
  }

  private failedStatus(): ScheduleStatus {
    return { permission: this.status.get()?.permission ?? 'granted', isNeeded: true, hasFailed: true };
  }
}
