// What the one reading editor shows. A tap sets it at once; the route that follows owns it until it is left.
import { createSignal } from '@/services/signal';
import type { Cell } from '@/src/domain/sheet/cells';
import type { Profile, Reading } from '@/src/validators/records';

export interface EditorSubject {
  profile: Profile;
  /** The reading to edit. Without it, one is added. */
  reading?: Reading;
  /** The empty cell of the sheet that a new reading is for. */
  cell?: Cell;
}

export interface Opening extends EditorSubject {
  /** Names its form, which serves this opening alone. */
  key: string;
  /** Missing until the route has followed the tap. */
  route?: string;
  isInFront: boolean;
  isDirty: boolean;
  /** Saved, deleted or closed. Its route is about to go. */
  isDone: boolean;
}

interface EditorState {
  /** Several when a notification opens the editor over a draft. */
  openings: readonly Opening[];
  count: number;
}

export const editorState = createSignal<EditorState>({ openings: [], count: 0 });

/** It holds the whole profile, so a form drawn ahead is used only if no unit or target has changed since. */
export const nextKey = ({ count }: EditorState, { profile, reading, cell }: EditorSubject): string =>
  JSON.stringify([count, profile, reading?.id, cell]);

const placeOf = ({ profile, reading, cell }: EditorSubject): string =>
  String([profile.id, reading?.id, cell?.day, cell?.period]);

const find = (test: (opening: Opening) => boolean): Opening | undefined => editorState.get().openings.find(test);

function setOpenings(change: (openings: readonly Opening[]) => Opening[]): void {
  const { openings, count } = editorState.get();
  editorState.set({ openings: change(openings), count });
}

export function updateOpening(key: string, fields: Partial<Opening>): void {
  const opening = find((each) => each.key === key);
  if (!opening || Object.entries(fields).every(([name, value]) => opening[name as keyof Opening] === value)) return;
  setOpenings((openings) => openings.map((each) => (each === opening ? { ...each, ...fields } : each)));
}

/** The opening that a tap has just made for the same thing, or else a new one. Returns its key. */
export function showEditor(subject: EditorSubject): string {
  const tapped = find((each) => !each.route && placeOf(each) === placeOf(subject));
  if (tapped) return tapped.key;
  const state = editorState.get();
  const opening = { ...subject, key: nextKey(state, subject), isInFront: true, isDirty: false, isDone: false };
  editorState.set({ openings: [...state.openings.filter(({ route }) => route), opening], count: state.count + 1 });
  return opening.key;
}

export function holdEditor(route: string, subject: EditorSubject, isInFront: boolean): void {
  const key = find((each) => each.route === route)?.key ?? showEditor(subject);
  updateOpening(key, { route, isInFront, reading: subject.reading });
}

export const releaseEditor = (route: string): void =>
  setOpenings((openings) => openings.filter((each) => each.route !== route));

/** Without a route there is nothing to leave, and none will follow. */
export function endOpening(key: string): void {
  if (find((each) => each.key === key)?.route) updateOpening(key, { isDone: true });
  else setOpenings((openings) => openings.filter((each) => each.key !== key));
}

export const awaitsRoute = (key: string): boolean => find((each) => each.key === key && !each.route) !== undefined;
