import type { Pill, PillLabel, Reading, TakenPill } from '@/src/validators/records';

type Labelled = Pick<Pill, 'name' | 'dose' | 'formerLabels'>;
export type PillById = (id: string) => Labelled | undefined;

export const isSameLabel = (a: PillLabel, b: PillLabel): boolean => a.name === b.name && a.dose === b.dose;

/** A label that was recorded at the instant `at`, with the corrections that have been made to its pill since. */
export function correctedLabel(label: PillLabel, at: number, pill: Labelled | undefined): PillLabel {
  let { name, dose } = label;
  pill?.formerLabels.forEach((former, index) => {
    if (!former.wasMistake || former.until <= at || former.name !== name) return;
    const right = pill.formerLabels[index + 1] ?? pill;
    name = right.name;
    if (dose === former.dose) dose = right.dose;
  });
  return { name, dose };
}

/** The pill's name and dose at an instant. */
export const labelAt = (pill: Labelled, at: number): PillLabel =>
  correctedLabel(pill.formerLabels.find(({ until }) => until > at) ?? pill, at, pill);

/**
 * A reading's pills as they were when it was taken. One ticked in the editor carries its own label, which is what its
 * device showed even if the pill had been changed on another. The rest take the pill's label of that time.
 */
export function pillsTakenWith(
  { pillIds, pillLabels, takenAt }: Pick<Reading, 'pillIds' | 'pillLabels' | 'takenAt'>,
  pillById: PillById,
): TakenPill[] {
  return pillIds.flatMap((pillId) => {
    const pill = pillById(pillId);
    const own = pillLabels?.find((label) => label.pillId === pillId);
    const label = own ? correctedLabel(own, takenAt, pill) : pill && labelAt(pill, takenAt);
    return label ? [{ pillId, ...label }] : [];
  });
}
