// The records that rows become.
import { EMPTY_ENTRY } from '@/src/domain/entries/entry';
import { DOSE_DEFAULTS } from '@/src/domain/medicines/doses';
import { DAY_MS, MINUTE_MS, momentAtWallTime, wallTimeFrom, type Zone } from '@/src/domain/time/wall-clock';
import type { ImportedRow } from '@/src/validators/csv/import';
import { MAX_LABEL_LENGTH, MAX_NOTE_LENGTH } from '@/src/validators/records';

import type { Held } from './held';
import type { PillMatcher } from './pill-matcher';
import type { Found, FoundEntry } from '../apply/found';
import { cutTo } from '../cells/words';

const NO_PILLS: string[] = [];

export function rowOf(found: Found, importId: string, header: number, pills: PillMatcher): ImportedRow {
  const { minute, period } = found;
  const row: ImportedRow =
    found.kind === 'readings'
      ? { importId, minute, period, glucoseMgdl: found.glucoseMgdl }
      : { importId, minute, period };
  if (header > 0) row.header = header;
  if (found.kind === 'doses') {
    row.name = cutTo(found.name, MAX_LABEL_LENGTH);
    if (found.amount !== null) row.amount = found.amount;
    if (found.dose) row.dose = cutTo(found.dose, MAX_LABEL_LENGTH);
    if (found.answer === 'skipped') row.answer = found.answer;
    return row;
  }
  if (found.note) row.note = notePieces(found.note)[0];
  if (found.weightKg !== null) row.weightKg = found.weightKg;
  if (found.kind === 'entries') return found.a1c ? { ...row, a1c: found.a1c } : row;
  if (found.offScale) row.offScale = found.offScale;
  if (found.pills.length > 0) row.pillIds = pills.idsOf(found.pills);
  return row;
}

/** Cut between words where it can be. */
function notePieces(note: string): string[] {
  const pieces: string[] = [];
  for (let start = 0; start < note.length; start += pieces[pieces.length - 1].length) {
    const piece = cutTo(note.slice(start, start + MAX_NOTE_LENGTH + 1), MAX_NOTE_LENGTH);
    const isLast = start + piece.length === note.length;
    pieces.push(
      isLast
        ? piece
        : piece.slice(0, piece.lastIndexOf(' ') > MAX_NOTE_LENGTH / 2 ? piece.lastIndexOf(' ') + 1 : undefined),
    );
  }
  return pieces.length > 1 ? pieces.map((piece) => piece.trim()) : pieces;
}

/** What does not fit in a record's note goes on in entries, a minute apart. */
export function restOfNote(found: Found): FoundEntry[] {
  if (found.kind === 'doses' || found.note.length <= MAX_NOTE_LENGTH) return [];
  return notePieces(found.note)
    .slice(1)
    .filter(Boolean)
    .map((note, at) => ({
      ...found,
      kind: 'entries',
      minute: Math.min(found.minute + at + 1, 1439),
      weightKg: null,
      a1c: null,
      note,
    }));
}

/** Gives a function that makes a new record of a row. */
export function recordMaker(
  profileId: string,
  zone: Zone,
  pills: PillMatcher,
): (found: Found, imported: ImportedRow) => Held {
  let [day, steadyOffset]: [number, number | null] = [NaN, null];
  return (found, imported) => {
    if (found.day !== day) {
      // Asking for the zone is slow on phones, and only a day near a clock change needs it for each record.
      const offset = zone(((day = found.day) - 1) * DAY_MS);
      steadyOffset = offset === zone((day + 2) * DAY_MS) ? offset : null;
    }
    const wallTime = wallTimeFrom(day, found.minute);
    const utcOffsetMinutes =
      found.utcOffsetMinutes ?? steadyOffset ?? momentAtWallTime(wallTime, zone).utcOffsetMinutes;
    const takenAt = wallTime - utcOffsetMinutes * MINUTE_MS;
    const { id, period } = found;
    const note = imported.note ?? '';
    if (found.kind === 'readings') {
      // The store sets `updatedAt` and `automatic`. Replacing a field there is far cheaper than adding one.
      return {
        id,
        updatedAt: 0,
        deleted: false,
        profileId,
        takenAt,
        utcOffsetMinutes,
        period,
        glucoseMgdl: found.glucoseMgdl,
        source: 'csv',
        weightKg: found.weightKg,
        pillIds: imported.pillIds ?? NO_PILLS,
        note,
        healthSampleId: null,
        offScale: found.offScale,
        joinedWeightKg: null,
        automatic: true,
        imported,
      };
    }
    const shared = { id, updatedAt: 0, deleted: false, profileId, source: 'csv', imported } as const;
    if (found.kind === 'entries')
      return { ...EMPTY_ENTRY, ...shared, takenAt, utcOffsetMinutes, weightKg: found.weightKg, a1c: found.a1c, note };
    const [pill] = pills.called(found.name, found.isInsulin);
    return {
      ...DOSE_DEFAULTS,
      ...shared,
      pillId: pill.id,
      name: pill.name,
      dose: imported.dose ?? '',
      amount: found.amount,
      answer: found.answer,
      answeredAt: takenAt,
      takenWallTime: found.answer === 'taken' ? wallTime : null,
      dueWallTime: found.dueWallTime,
      readingId: found.reading?.id || null,
      period: period === 'other' && !found.reading ? null : period,
    };
  };
}
