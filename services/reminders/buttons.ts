// What a press on a notification means, whether it was made on a phone, on a watch or in a browser.
import * as z from 'zod';

import { t } from '@/src/i18n';
import { type DueItem, dueItemSchema } from '@/src/validators/records';

import type { NotificationEvent } from './system';

export const BUTTONS = ['taken', 'skip', 'snooze'] as const;

const SIGNS = { taken: '✓ ', skip: '✕ ', snooze: '' };

/** The signs help a person who cannot read the words. */
export const buttonTitle = (button: (typeof BUTTONS)[number]): string =>
  SIGNS[button] + t(`reminders.button.${button}`);

const EVENT_OF_BUTTON: Record<string, NotificationEvent['kind']> = {
  taken: 'taken',
  skip: 'skipped',
  snooze: 'snoozed',
};
const dataSchema = z.object({ due: z.array(dueItemSchema) });

export const eventKindOf = (button: string): NotificationEvent['kind'] => EVENT_OF_BUTTON[button] ?? 'tapped';
export const dueIn = (data: unknown): DueItem[] => dataSchema.safeParse(data).data?.due ?? [];
