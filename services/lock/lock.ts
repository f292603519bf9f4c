import type { Secrets } from '@/services/secrets/types';
import { createSignal } from '@/services/signal';
import { StoreError } from '@/src/db/engine/errors';
import { type Clocks, MAX_WRONG_TRIES, WAIT_MS, wasAwayTooLong } from '@/src/domain/lock/lock';
import { parsedJson } from '@/src/domain/parsed-json';
import { type StoredLock, storedLockSchema } from '@/src/validators/lock/lock';

import { hashPasscode, matchesPasscode } from './passcode-hash';

const SECRET = 'passcode';
const TICK_MS = 250;

export interface LockState {
  /** Until it is 'ready' nobody knows whether there is a passcode, so the app counts as locked. */
  status: 'loading' | 'failed' | 'ready';
  error?: unknown;
  hasPasscode: boolean;
  usesBiometrics: boolean;
  isLocked: boolean;
  isInFront: boolean;
  triesLeft: number;
  waitSeconds: number;
}

/** What the right passcode allows. */
export interface OwnerAccess {
  unlock(): void;
  replacePasscode(code: string): Promise<void>;
  removePasscode(): Promise<void>;
  allowBiometrics(): Promise<void>;
}

const readClocks = (): Clocks => ({ wall: Date.now(), steady: performance.now() });

export class Lock {
  readonly state = createSignal<LockState>({
    status: 'loading',
    hasPasscode: false,
    usesBiometrics: false,
    isLocked: true,
    isInFront: true,
    triesLeft: MAX_WRONG_TRIES,
    waitSeconds: 0,
  });
  private stored: StoredLock | null = null;
  private leftAt: Clocks | null = null;

  constructor(private readonly secrets: Secrets) {}

  async load(): Promise<void> {
    try {
      const text = await this.secrets.get(SECRET);
      if (this.state.get().status === 'ready') return;
      const stored = text === null ? null : storedLockSchema.safeParse(parsedJson(text)).data;
      if (stored === undefined) throw new StoreError('damaged', SECRET);
      this.stored = stored;
      this.show({ status: 'ready', isLocked: this.stored !== null });
      this.waitIfOutOfTries();
    } catch (error) {
      this.show({ status: 'failed', error });
    }
  }

  /** iOS is only 'inactive' under its own prompts, so time away is counted from 'background'. */
  noteAppState(appState: string): void {
    if (appState === 'background') this.leftAt ??= readClocks();
    if (appState !== 'active') return this.show({ isInFront: false });
    const mustLock = this.stored !== null && this.leftAt !== null && wasAwayTooLong(this.leftAt, readClocks());
    this.leftAt = null;
    this.show({ isInFront: true, isLocked: this.state.get().isLocked || mustLock });
  }

  async createPasscode(code: string): Promise<void> {
    if (this.stored || this.state.get().isLocked) throw new Error('A passcode is replaced only with the current one');
    await this.save({ version: 1, passcode: hashPasscode(code), usesBiometrics: false, wrongTries: 0 });
  }

  /** Null for a wrong passcode, and for any passcode during the wait. */
  async check(code: string): Promise<OwnerAccess | null> {
    const { stored } = this;
    if (!stored || stored.wrongTries >= MAX_WRONG_TRIES) return null;
    // Counted before it is checked, so that closing the app at the right moment gains no try.
    await this.countWrongTries(stored.wrongTries + 1);
    if (!matchesPasscode(code, stored.passcode)) {
      this.show();
      this.waitIfOutOfTries();
      return null;
    }
    await this.countWrongTries(0);
    this.show();
    return {
      unlock: () => this.show({ isLocked: false }),
      replacePasscode: (next) => this.change({ passcode: hashPasscode(next) }),
      removePasscode: () => this.save(null),
      allowBiometrics: () => this.change({ usesBiometrics: true }),
    };
  }

  async unlockWithBiometrics(recognise: () => Promise<boolean>): Promise<void> {
    const { usesBiometrics, waitSeconds } = this.state.get();
    if (!usesBiometrics || waitSeconds > 0 || !(await recognise())) return;
    await this.countWrongTries(0);
    this.show({ isLocked: false });
  }

  forbidBiometrics(): Promise<void> {
    return this.change({ usesBiometrics: false });
  }

  /** Runs on the steady clock, and from the start after a restart, so no setting of the date shortens it. */
  private waitIfOutOfTries(): void {
    const { triesLeft, waitSeconds } = this.state.get();
    if (triesLeft > 0 || waitSeconds > 0) return;
    const endsAt = performance.now() + WAIT_MS;
    const tick = (): void => {
      const secondsLeft = Math.ceil(Math.min(WAIT_MS, endsAt - performance.now()) / 1000);
      if (secondsLeft > 0) setTimeout(tick, TICK_MS);
      else void this.countWrongTries(0);
      if (secondsLeft !== this.state.get().waitSeconds) this.show({ waitSeconds: Math.max(0, secondsLeft) });
    };
    tick();
  }

  /** A full disk must not shut the owner out, so the count holds in memory even when it cannot be stored. */
  private async countWrongTries(wrongTries: number): Promise<void> {
    if (!this.stored) return;
    this.stored = { ...this.stored, wrongTries };
    await this.secrets.set(SECRET, JSON.stringify(this.stored)).catch(() => undefined);
  }

  private async change(fields: Partial<StoredLock>): Promise<void> {
    if (this.stored) await this.save({ ...this.stored, ...fields });
  }

  private async save(stored: StoredLock | null): Promise<void> {
    await (stored ? this.secrets.set(SECRET, JSON.stringify(stored)) : this.secrets.remove(SECRET));
    this.stored = stored;
    this.show();
  }

  private show(changes: Partial<LockState> = {}): void {
    this.state.set({
      ...this.state.get(),
      hasPasscode: this.stored !== null,
      usesBiometrics: this.stored?.usesBiometrics ?? false,
      triesLeft: Math.max(0, MAX_WRONG_TRIES - (this.stored?.wrongTries ?? 0)),
      ...changes,
    });
  }
}
