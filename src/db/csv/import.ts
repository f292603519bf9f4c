import * as z from 'zod';

import { StoreError } from '@/src/db/engine/errors';
import type { Store } from '@/src/db/store';
import { asAutomatic } from '@/src/db/sync/stamps';
import { applyRecipe } from '@/src/domain/csv/apply/apply';
import { type Applied, countOf, SKIP_REASONS } from '@/src/domain/csv/apply/found';
import { cutTo } from '@/src/domain/csv/cells/words';
import { IMPORTED_KINDS } from '@/src/domain/csv/compare/held';
import { type Plan, planImport } from '@/src/domain/csv/compare/plan';
import { type OpenedFile, readAs } from '@/src/domain/csv/file/open';
import { type Pace, ROWS_PER_STEP, stageOf } from '@/src/domain/csv/pace';
import { type Proposal, proposeRecipe, type Remembered } from '@/src/domain/csv/propose/propose';
import { type Answers, answersSchema, OLDER_IMPORTS } from '@/src/domain/csv/recipe';
import { parsedJson } from '@/src/domain/parsed-json';
import { wasEdited } from '@/src/domain/sync/edits';
import { dayOf, wallTimeAt, type Zone } from '@/src/domain/time/wall-clock';
import { type Import, MAX_FILE_NAME_LENGTH, MAX_IMPORTED_PILLS, MAX_RECIPE_LENGTH } from '@/src/validators/csv/import';
import type { Profile, Reading } from '@/src/validators/records';

import { importsOf, totalOf } from './imports';
import { logbookOf } from './logbook';
import { undoPills, undoRecords } from './undo';

export interface Choices extends Answers {
  /** A corrected value is added beside the old one. */
  keepsBoth?: boolean;
  /** The imports whose place this file takes. */
  replaces?: readonly string[];
}

export interface Preview extends Proposal {
  profileId: string;
  file: OpenedFile;
  choices: Choices;
  applied: Applied;
  plan: Plan;
  counts: Import['counts'];
  skipped: number;
  /** An earlier import, which may be of this sheet, has other records on the days that this one adds to. */
  mayDouble: boolean;
  /** The state of the store that the plan was made for. */
  basis: string;
}

export interface ImportJob {
  zone: Zone;
  pace: Pace;
}

export type ImportSummary = Pick<Import, 'id' | 'fileName' | 'counts' | 'hasReplaced'> & { skipped: number };

const rememberedSchema = z.object({ opening: z.array(z.string()), answers: answersSchema });
const memoryOf = (store: Store, profileId: string): Remembered[] =>
  importsOf(store, profileId).flatMap(({ headers, recipe }) => {
    const remembered = rememberedSchema.safeParse(parsedJson(recipe)).data;
    return remembered ? { ...remembered, headers } : [];
  });

const basisOf = (store: Store): string =>
  [...IMPORTED_KINDS, 'pills' as const, 'imports' as const].map((kind) => store[kind].version).join();

/** Below it, the rows in common are chance, as with a meter beside a sensor. */
const MIN_REPEATED_PER_LEFTOVER = 0.5;

type Compared = 'plan' | 'counts' | 'skipped' | 'mayDouble' | 'basis';

async function compared(store: Store, read: Omit<Preview, Compared>, job: ImportJob): Promise<Preview> {
  const { keepsBoth = false, replaces = [] } = read.choices;
  const basis = basisOf(store);
  const plan = await planImport(read.applied, read.recipe, await logbookOf(store, read.profileId, replaces), {
    ...job,
    keepsBoth,
  });
  const { readings, doses, entries } = plan.added;
  const counts = {
    readings: readings.length,
    doses: doses.length,
    entries: entries.length,
    changed: plan.changes.length,
  };
  // A sheet whose header has changed is still known by its rows.
  const alike = importsOf(store, read.profileId).filter(
    ({ id, headers }) =>
      headers.some((key) => read.remembered.headers.includes(key)) ||
      (plan.repeated.get(id) ?? 0) >= (plan.leftovers.get(id)?.length ?? 0) * MIN_REPEATED_PER_LEFTOVER,
  );
  const mayDouble =
    totalOf(counts) > 0 &&
    [OLDER_IMPORTS, ...alike.map(({ id }) => id)].some(
      (id) => !replaces.includes(id) && plan.leftovers.get(id)?.length,
    );
  return { ...read, plan, counts, skipped: countOf(plan.notes, SKIP_REASONS), mayDouble, basis };
}

/** What importing a file would do, with what is unsure about it. Stores nothing. Throws an `UnusableFileError`. */
export async function previewImport(
  store: Store,
  profile: Profile,
  opened: OpenedFile,
  choices: Choices,
  { zone, pace }: ImportJob,
): Promise<Preview> {
  const { keepsBoth: _keepsBoth, replaces: _replaces, ...answers } = choices;
  const memory = memoryOf(store, profile.id);
  const likelyEncoding =
    opened.spellings.length > 0 &&
    (memory.find((each) => each.answers.encoding)?.answers.encoding ?? opened.spellings[0].encoding);
  const file = await readAs(opened, answers.encoding ?? (likelyEncoding || opened.encoding), stageOf(pace, 0, 0.1));
  const now = store.now();
  const proposal = proposeRecipe(file, answers, { now, memory, weightSystem: profile.weightSystem });
  const applied = await applyRecipe(file.sheets, proposal.recipe, { zone, now, pace: stageOf(pace, 0.1, 0.6) });
  return compared(
    store,
    { ...proposal, profileId: profile.id, file, choices, applied },
    { zone, pace: stageOf(pace, 0.6, 1) },
  );
}

/** Stores all of a preview or, when the write fails or the pace throws, none of it. */
export function storeImport(
  store: Store,
  shown: Preview,
  name: string,
  { zone, pace }: ImportJob,
): Promise<ImportSummary> {
  const { profileId, remembered, choices } = shown;
  return store.write(async (transaction) => {
    if (store.profiles.get(profileId)?.deleted !== false) throw new StoreError('profileGone', profileId);
    // Sync may have brought some of these records while the preview was showing.
    const { plan, counts, skipped } =
      shown.basis === basisOf(store) ? shown : await compared(store, shown, { zone, pace: stageOf(pace, 0, 0) });
    const { replaces = [] } = choices;
    const summary = {
      id: plan.importId,
      fileName: cutTo(name, MAX_FILE_NAME_LENGTH),
      counts,
      hasReplaced: replaces.length > 0,
    };
    if (!plan.range || (totalOf(counts) === 0 && Object.keys(choices).length === 0)) return { ...summary, skipped };

    const stamp = asAutomatic(store.now());
    await undoRecords(store, transaction, profileId, replaces, stageOf(pace, 0, 0));
    await undoPills(store, transaction, profileId, replaces, plan.pills.used);
    const older = replaces.includes(OLDER_IMPORTS) ? (plan.leftovers.get(OLDER_IMPORTS) ?? []) : [];
    const recipe = JSON.stringify({ opening: remembered.opening, answers: remembered.answers });
    const record = {
      ...summary,
      ...plan.range,
      profileId,
      deleted: false,
      day: dayOf(wallTimeAt(store.now(), zone)),
      importedAt: Math.max(store.now(), (importsOf(store, profileId)[0]?.importedAt ?? 0) + 1),
      headers: [...remembered.headers],
      pillIds: [...plan.pills.used]
        .filter((id) => !store.pills.get(id) || store.pills.get(id)?.deleted || !wasEdited(store.pills.get(id)!))
        .slice(0, MAX_IMPORTED_PILLS),
      recipe: recipe.length <= MAX_RECIPE_LENGTH ? recipe : '',
    };
    await transaction.save(
      {
        imports: [record],
        pills: plan.pills.added,
        readings: older.map((each) => ({ ...(each as Reading), deleted: true })),
      },
      stamp,
    );

    let done = 0;
    for (const kind of IMPORTED_KINDS) {
      const changed = plan.changes.flatMap((change) => (change.kind === kind ? change.after : []));
      await transaction.save({ [kind]: changed }, stamp);
      const added = plan.added[kind];
      for (let start = 0; start < added.length; start += ROWS_PER_STEP) {
        await transaction.save({ [kind]: added.slice(start, start + ROWS_PER_STEP).map(plan.recordOf) }, stamp);
        transaction.prepare();
        await pace(Math.min(1, (done += ROWS_PER_STEP) / (totalOf(counts) + 2 * ROWS_PER_STEP)));
      }
    }
    return { ...summary, skipped };
  });
}
