import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import type { Period } from '@/src/domain/readings/periods';
import { dayToText } from '@/src/domain/time/wall-clock';

/** All that the reading editor is opened with. */
export interface ReadingRequest {
  profileId: string;
  /** The reading to edit. Without it, one is added. */
  id?: string;
  /** The empty cell of the sheet that a new reading is for. */
  cell?: { day: number; period: Period };
}

// A search field keeps the keyboard up on Android, where it would then cover the editor's Save.

export function openReadingEditor({ cell, ...whose }: ReadingRequest): void {
  Keyboard.dismiss();
  const params = { ...whose, ...(cell && { date: dayToText(cell.day), period: cell.period }) };
  router.navigate({ pathname: '/reading', params });
}

export function openEntryEditor(params: { profileId: string; id?: string }): void {
  Keyboard.dismiss();
  router.navigate({ pathname: '/entry', params });
}
