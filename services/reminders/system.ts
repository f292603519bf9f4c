import type { DueItem } from '@/src/validators/records';

/** `silenced`: allowed, but the user has switched off its sound or its alerts. */
export type Permission = 'granted' | 'silenced' | 'undetermined' | 'denied';

/** A notification carries what it names, so that an answer records what the person read. */
export interface ShownNotification {
  id: string;
  due: DueItem[];
}

export interface PlannedNotification extends ShownNotification {
  at: number;
  title: string;
  body: string;
  /** It should pass a Focus. */
  isUrgent?: boolean;
}

export interface RepeatingNotice {
  id: string;
  everyMs: number;
  title: string;
  body: string;
}

export interface NotificationEvent extends ShownNotification {
  kind: 'arrived' | 'tapped' | 'snoozed' | 'taken' | 'skipped';
  /** For a press that may have waited, as on a watch that was away from its phone. */
  pressedAt?: number;
}

/** What the phone or the browser offers. The rules live in `refill`; an implementation only translates. */
export interface NotificationSystem {
  permission(): Promise<Permission>;
  askPermission(): Promise<void>;
  /** Registers the channel and the buttons. */
  prepare(): Promise<void>;
  /** Held and not yet shown. */
  pendingIds(): Promise<string[]>;
  /** Replaces a pending notification with the same id. */
  arm(notification: PlannedNotification): Promise<void>;
  /** Only where notifications outlive the app. */
  armRepeating?(notice: RepeatingNotice): Promise<void>;
  disarm(id: string): Promise<void>;
  /** Shown and not yet dismissed. */
  shown(): Promise<ShownNotification[]>;
  dismiss(id: string): Promise<void>;
  /**
   * Also reports the press that launched the app. The listener resolves to whether it dealt with the event: a press
   * that it could not store is reported again to the next listener.
   */
  listen(listener: (event: NotificationEvent) => Promise<boolean>): () => void;
}
