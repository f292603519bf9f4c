import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useId, useLayoutEffect, useSyncExternalStore } from 'react';

import { type LeaveGuard, useLeaveGuard } from '@/hooks/forms/use-leave-guard';
import { editorState, type EditorSubject, holdEditor, releaseEditor } from '@/services/readings/editor-state';
import { afterPaint } from '@/services/ui/after-paint';

export type { EditorSubject };

/** Shows the editor for as long as the route is in front, and keeps the route for as long as there is a draft. */
export function useEditorRoute(subject: EditorSubject): LeaveGuard {
  const route = useId();
  const isFocused = useIsFocused();
  useLayoutEffect(() => holdEditor(route, subject, isFocused));
  useLayoutEffect(() => () => releaseEditor(route), [route]);

  const read = (flag: 'isDirty' | 'isDone') => (): boolean =>
    editorState.get().openings.some((opening) => opening.route === route && opening[flag]);
  const guard = useLeaveGuard(useSyncExternalStore(editorState.subscribe, read('isDirty')));
  const isDone = useSyncExternalStore(editorState.subscribe, read('isDone'));
  const leave = useEffectEvent(guard.leave);
  useEffect(() => (isDone && isFocused ? afterPaint(() => leave()) : undefined), [isDone, isFocused]);
  return guard;
}
