import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { awaitsRoute, showEditor } from '@/services/readings/editor-state';
import { afterPaint } from '@/services/ui/after-paint';
import type { Cell } from '@/src/domain/sheet/cells';
import { dayToText } from '@/src/domain/time/wall-clock';
import type { Profile } from '@/src/validators/records';

/** All that the reading editor is opened with. */
interface ReadingRequest {
  profile: Profile;
  /** The reading to edit. Without it, one is added. */
  id?: string;
  /** The empty cell of the sheet that a new reading is for. */
  cell?: Cell;
}

// A search field keeps the keyboard up on Android, where it would then cover the editor's Save.

export function openReadingEditor({ profile, id, cell }: ReadingRequest): void {
  Keyboard.dismiss();
  const params = {
    profileId: profile.id,
    ...(id && { id }),
    ...(cell && { date: dayToText(cell.day), period: cell.period }),
  };
  const follow = (): void => router.navigate({ pathname: '/reading', params });
  if (id) return follow();
  // A new reading waits for nothing, so it is shown first: changing the route draws the whole navigator again.
  const key = showEditor({ profile, cell });
  afterPaint(() => awaitsRoute(key) && follow());
}

export function openEntryEditor(params: { profileId: string; id?: string }): void {
  Keyboard.dismiss();
  router.navigate({ pathname: '/entry', params });
}
