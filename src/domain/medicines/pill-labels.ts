import { wallTimeOf } from '@/src/domain/time/wall-clock';
import type { PillLabel, Reading } from '@/src/validators/records';

import { labelAt, type Medicine } from './medicine';

export type PillById = (id: string) => Medicine | undefined;
export type TakenPill = PillLabel & { pillId: string };

/** A reading's pills, under the names and doses that they had when it was taken. */
export function pillsTakenWith(
  reading: Pick<Reading, 'pillIds' | 'takenAt' | 'utcOffsetMinutes'>,
  pillById: PillById,
): TakenPill[] {
  if (reading.pillIds.length === 0) return [];
  return [...new Set(reading.pillIds.flatMap((id) => pillById(id) ?? []))].map((medicine) => {
    const { name, dose } = labelAt(medicine, wallTimeOf(reading));
    return { pillId: medicine.id, name, dose };
  });
}
