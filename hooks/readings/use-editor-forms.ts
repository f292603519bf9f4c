import { startTransition, useEffect, useState } from 'react';

import { goBack } from '@/hooks/forms/use-leave-guard';
import { useActiveProfile } from '@/hooks/profiles/use-profiles';
import { useSignal } from '@/hooks/storage/use-signal';
import { editorState, endOpening, nextKey, type Opening, updateOpening } from '@/services/readings/editor-state';

/** Long enough for the screen that a closing uncovers to be drawn first. */
const DRAW_AHEAD_MS = 300;

export interface EditorForm extends Pick<Opening, 'key' | 'profile' | 'reading' | 'cell'> {
  isDone?: boolean;
  /** A form is drawn ahead of its opening, and is out of sight while another screen lies above its route. */
  stage: 'ahead' | 'shown' | 'behind';
}

export const editorControls = {
  setDirty: (key: string, isDirty: boolean): void => updateOpening(key, { isDirty }),
  /** Without asking, for after a save or a delete. */
  end: endOpening,
  /** With a draft it goes through the route, which asks. */
  close(key: string): void {
    const opening = editorState.get().openings.find((each) => each.key === key);
    if (!opening?.isDirty || opening.isDone) endOpening(key);
    else if (opening.route) goBack();
  },
};

/** The forms that the editor holds: one for each opening, or between openings one for the next new reading. */
export function useEditorForms(): EditorForm[] {
  const state = useSignal(editorState);
  const profile = useActiveProfile();
  const wanted = state.openings.length === 0 ? nextKey(state, { profile }) : null;
  const [drawn, setDrawn] = useState<string | null>(null);
  useEffect(() => {
    if (wanted === null) return;
    const timer = setTimeout(() => startTransition(() => setDrawn(wanted)), DRAW_AHEAD_MS);
    return () => clearTimeout(timer);
  }, [wanted]);

  if (wanted !== null) return wanted === drawn ? [{ key: wanted, profile, stage: 'ahead' }] : [];
  const front = state.openings.findLast(({ isInFront }) => isInFront);
  return state.openings.map((opening) => ({ ...opening, stage: opening === front ? 'shown' : 'behind' }));
}
