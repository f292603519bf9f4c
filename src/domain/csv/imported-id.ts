import { v5 as uuidFromName } from 'uuid';

import { type Period, PERIODS } from '@/src/domain/readings/periods';
import { readingId } from '@/src/domain/readings/reading-id';
import { MINUTES_IN_DAY } from '@/src/domain/time/wall-clock';

// An imported reading's id spells out what the row said:  day - minute and period - profile digits - value.
// Two devices therefore give one row the same id, and the row is still recognised after its reading was edited.
// Stored readings depend on this layout and this namespace.
const NAMESPACE = '6f1c2b0e-7a54-4d38-9c21-5be0d3a47f96';

/** Never change or reuse one. A new period takes the next number, up to 15. */
export const PERIOD_CODES: Record<Period, number> = {
  before_breakfast: 0,
  after_breakfast: 1,
  before_lunch: 2,
  after_lunch: 3,
  before_dinner: 4,
  after_dinner: 5,
  bedtime: 6,
  other: 7,
};

// A block has a slot for each minute and eight periods. The first block is all that release 0.2.0 knew; the second is
// for periods 8 to 15, and the next two repeat these for the second pass of an hour when the clocks go back.
const CODES_PER_BLOCK = 8;
const BLOCK_SLOTS = MINUTES_IN_DAY * CODES_PER_BLOCK;

export function slotOf(minute: number, periodCode: number, isSecondPass: boolean): number {
  const block = Math.floor(periodCode / CODES_PER_BLOCK) + (isSecondPass ? 2 : 0);
  return block * BLOCK_SLOTS + minute * CODES_PER_BLOCK + (periodCode % CODES_PER_BLOCK);
}

export function readSlot(slot: number): { minute: number; periodCode: number } {
  const block = Math.floor(slot / BLOCK_SLOTS);
  return {
    minute: Math.floor((slot % BLOCK_SLOTS) / CODES_PER_BLOCK),
    periodCode: (block % 2) * CODES_PER_BLOCK + (slot % CODES_PER_BLOCK),
  };
}

const PERIOD_OF_CODE = new Map(PERIODS.map((period) => [PERIOD_CODES[period], period]));

/** What a row said, which its reading may no longer say. */
export interface AsImported {
  minute: number;
  period: Period;
  glucoseMgdl: number;
}

/** The precision at which an id holds the value. */
export const hundredths = (glucoseMgdl: number): number => Math.round(glucoseMgdl * 100);

const BYTES = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));
const fourDigits = (value: number): string => BYTES[value >> 8] + BYTES[value & 0xff];

export class ImportedIds {
  private readonly profilePart: string;

  constructor(private readonly profileId: string) {
    this.profilePart = readingId(0, uuidFromName(profileId, NAMESPACE)).slice(13, 32);
  }

  /** Gives the ids of one day's readings. */
  on(day: number): (reading: AsImported, isSecondPass?: boolean) => string {
    const dayPart = readingId(day, NAMESPACE).slice(0, 9);
    return ({ minute, period, glucoseMgdl }, isSecondPass = false) =>
      dayPart +
      fourDigits(slotOf(minute, PERIOD_CODES[period], isSecondPass)) +
      this.profilePart +
      fourDigits(hundredths(glucoseMgdl));
  }

  /** Null for an id that no import into this profile made. */
  read(id: string): AsImported | null {
    if (!id.startsWith(this.profilePart, 13)) return null;
    const { minute, periodCode } = readSlot(parseInt(id.slice(9, 13), 16));
    return { minute, period: PERIOD_OF_CODE.get(periodCode) ?? 'other', glucoseMgdl: parseInt(id.slice(32), 16) / 100 };
  }

  pill(foldedName: string): string {
    return uuidFromName(`${this.profileId}/${foldedName}`, NAMESPACE);
  }
}
