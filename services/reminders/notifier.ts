import { createSignal } from '@/services/signal';
import { type AnswerableDose, answerDoses, type DoseWrite, stillOpen } from '@/src/db/medicines/answers';
import { addSnoozes, deleteReminders, saveReminder, snoozedAlarm } from '@/src/db/reminders/reminders';
import { sharingRuns } from '@/src/domain/one-at-a-time';
import { SNOOZE_MS } from '@/src/domain/reminders/occurrences';
import { wallTimeAt } from '@/src/domain/time/wall-clock';
import type { Dose, DueItem, Reminder, Unstamped } from '@/src/validators/records';

import { readAnswered, refill, type ScheduleStatus, type NotifierDependencies } from './refill';

/** Keeps the device's notifications in step with the stored pills and reminders. */
export class Notifier {
  /** Null until the first refill ends. */
  readonly status = createSignal<ScheduleStatus | null>(null);
  /** The doses that the latest refill took as answered. */
  private answered?: ReturnType<typeof readAnswered>;

  constructor(private readonly dependencies: NotifierDependencies) {}

  /** Stores a new or changed reminder and schedules it. */
  async schedule(reminder: Unstamped<Reminder>, changes?: Partial<Reminder>): Promise<void> {
    await saveReminder(this.dependencies.store, reminder, changes);
    await this.refill();
  }

  /** Deletes these reminders and their notifications. */
  async cancel(ids: readonly string[]): Promise<void> {
    await deleteReminders(this.dependencies.store, ids);
    await this.refill();
  }

  /** Resolves to whether anything will ring again. */
  async snooze(due: readonly DueItem[]): Promise<boolean> {
    const { store, zone } = this.dependencies;
    const at = store.now() + SNOOZE_MS;
    const snoozes = (await stillOpen(store, due))
      .filter(({ sourceId }) => snoozedAlarm(store, sourceId, wallTimeAt(store.now(), zone)))
      .map(({ sourceId, wallTime }) => ({ sourceId, wallTime, at }));
    await addSnoozes(store, snoozes);
    await this.refill();
    return snoozes.length > 0;
  }

  /** Records the doses, and withdraws their notifications. */
  async answer(due: readonly AnswerableDose[], answer: Dose['answer']): Promise<DoseWrite[]> {
    const writes = await answerDoses(this.dependencies.store, due, answer, this.dependencies.zone);
    void this.refill();
    return writes;
  }

  /** Never rejects: a failure shows in `status`. Calls made during a refill share one more run after it. */
  readonly refill = sharingRuns(async () => {
    this.answered = readAnswered(this.dependencies);
    const run = this.answered.then((answered) => refill(this.dependencies, answered));
    this.status.set(await run.catch(() => this.failedStatus()));
  });

  /** Most readings tick no pill, and a refill is over a hundred calls to the system. */
  async refillIfAnswersChanged(): Promise<void> {
    const [before, now] = await Promise.all([this.answered, readAnswered(this.dependencies)]);
    const isSame = before && now?.size === before.size && [...now].every((key) => before.has(key));
    if (!isSame) await this.refill();
  }

  /** Shows the system's prompt, if it will still show one. */
  async askPermission(): Promise<void> {
    const { system } = this.dependencies;
    try {
      if ((await system.permission()) === 'undetermined') await system.askPermission();
    } catch {
      // The refill reports the permission as it now stands.
    }
    await this.refill();
  }

  private failedStatus(): ScheduleStatus {
    return { permission: this.status.get()?.permission ?? 'granted', isNeeded: true, hasMore: false, hasFailed: true };
  }
}
