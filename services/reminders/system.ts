export type Permission = 'granted' | 'undetermined' | 'denied';

export interface PlannedNotification {
  id: string;
  at: number;
  title: string;
  body: string;
}

export interface NotificationEvent {
  kind: 'arrived' | 'tapped' | 'snoozed';
  id: string;
}

/** What the phone or the browser offers. The rules live in `refill`; an implementation only translates. */
export interface NotificationSystem {
  permission(): Promise<Permission>;
  askPermission(): Promise<void>;
  /** Registers the channel and the Snooze button. */
  prepare(): Promise<void>;
  /** Held and not yet shown. */
  pendingIds(): Promise<string[]>;
  /** Replaces a pending notification with the same id. */
  arm(notification: PlannedNotification): Promise<void>;
  disarm(id: string): Promise<void>;
  /** Also reports the tap that launched the app. */
  listen(listener: (event: NotificationEvent) => void): () => void;
}
