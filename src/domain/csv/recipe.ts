// A recipe says how a file is read. It is plain data: `propose/` guesses it, a person corrects it, `apply/` follows it.
import * as z from 'zod';

import { A1C_UNITS } from '@/src/domain/entries/a1c';
import { GLUCOSE_UNITS, glucoseScales, type Scale, WEIGHT_SYSTEMS } from '@/src/domain/readings/units';

/**
 * The parts of a day that a file may name, with the hour given to what has no time.
 * It is part of such a record's identity: changing one would let old files be imported twice.
 */
export const USUAL_HOURS = {
  before_breakfast: 7,
  after_breakfast: 9.5,
  before_lunch: 12,
  after_lunch: 14.5,
  before_dinner: 18,
  after_dinner: 20.5,
  bedtime: 22,
  other: 15,
  night: 3,
  morning: 7.5,
  noon: 12.25,
  afternoon: 16,
  evening: 19,
  breakfast: 8,
  lunch: 12.5,
  dinner: 18.5,
  before: 12,
  after: 14.5,
};
export type Slot = keyof typeof USUAL_HOURS;

export const MAIN_ROLES = ['glucose', 'dose', 'date', 'time', 'weight', 'a1c', 'note', 'pills', 'unused'] as const;
export const RARE_ROLES = [
  ...['labelledNote', 'period', 'flag', 'kind', 'person', 'medicine', 'unit', 'weightUnit', 'a1cUnit'],
  ...['day', 'month', 'year', 'minute', 'meridiem', 'testNumber', 'strength', 'answer', 'due'],
] as const;

/** Grams per litre is usual in France. Unrecognised, its values would pass for very low mmol/L. */
export const FILE_UNITS = [...GLUCOSE_UNITS, 'gl'] as const;
export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
/** For times without AM or PM. With 'evening', the last of a day's several times is after noon, and with 'pm' all are. */
export const CLOCKS = ['24', '12', 'evening', 'pm'] as const;
/** The answer that a column of names does not tell people apart. No name is equal to it, since cells are trimmed. */
export const EVERYONE = ' ';
/** In place of an import's id: whatever releases before 0.4 imported. */
export const OLDER_IMPORTS = 'older';

const columnSchema = z
  .object({
    slot: z.enum(Object.keys(USUAL_HOURS) as Slot[]),
    /** The time that its name gives, such as "3 AM". */
    minute: z.int().min(0).max(1439),
    /** The glucose column that it belongs to. Without one, it belongs to its row. */
    of: z.int().min(0),
    unit: z.enum(FILE_UNITS),
    weightSystem: z.enum(WEIGHT_SYSTEMS),
    a1cUnit: z.enum(A1C_UNITS),
    /** What its doses, or its ticks, are of. */
    medicine: z.string(),
    /** The column of pills that names them instead, as in "Medication, Dose". */
    namedBy: z.int().min(0),
    doseUnit: z.string(),
    /** Its row has reached the evening, so what it has after midnight is the next date's. */
    isLate: z.boolean(),
    /** Low and High stand for the sensor's limits, and smaller numbers are error codes. */
    isSensor: z.boolean(),
    /** Of dates: a row without one takes the one above. */
    carriesDown: z.boolean(),
    /** Of dates: each has a spreadsheet's 00:00, which is no time. */
    ignoresTimes: z.boolean(),
    /** Of types: rows of a type that is not known are readings. */
    takesUnknown: z.boolean(),
    /** Of meal tags: B, L and D are meals; or the Spanish "comida" is any meal, and not lunch. */
    wording: z.enum(['initials', 'anyMeal']),
  })
  .partial()
  .extend({ role: z.enum([...MAIN_ROLES, ...RARE_ROLES]) });

/** What a person has settled. It takes the place of a guess, and is remembered for the file's header. */
export const answersSchema = z
  .object({
    encoding: z.string(),
    dateOrder: z.enum(DATE_ORDERS),
    /** Of the first row, where the dates have none. */
    year: z.int(),
    clock: z.enum(CLOCKS),
    /** Of values that name no unit, or one that they contradict. */
    unit: z.enum(FILE_UNITS),
    person: z.string(),
    periodsByClock: z.boolean(),
    /** By a header's key, and then by position. */
    columns: z.record(z.string(), z.record(z.string(), columnSchema)),
    /** The keys of tables that are switched off. */
    tablesOff: z.array(z.string()),
  })
  .partial();

export type Column = z.infer<typeof columnSchema>;
export type Answers = z.infer<typeof answersSchema>;
export type Role = Column['role'];
export type FileUnit = (typeof FILE_UNITS)[number];
export type DateOrder = (typeof DATE_ORDERS)[number];

const MGDL_PER_GL = 100;

export const fileScales: Record<FileUnit, Pick<Scale, 'symbol' | 'min' | 'max' | 'toStored'>> = {
  ...glucoseScales,
  gl: {
    symbol: 'g/L',
    min: glucoseScales.mgdl.min / MGDL_PER_GL,
    max: glucoseScales.mgdl.max / MGDL_PER_GL,
    toStored: (gramsPerLitre) => Number((gramsPerLitre * MGDL_PER_GL).toFixed(6)),
  },
};

export interface Header {
  /** The same for every table, in any file, whose columns have these names. */
  key: string;
  names: string[];
  columns: Column[];
}

/** The rows under one header. Those from `titleRow` to `firstRow` are its titles and its names. */
export interface Table {
  key: string;
  title: string;
  sheet: number;
  header: number;
  titleRow: number;
  firstRow: number;
  endRow: number;
}

export interface Recipe extends Required<Omit<Answers, 'columns'>> {
  headers: Header[];
  tables: Table[];
  /** A unit that the file names and its values contradict. */
  wrongUnit: FileUnit | null;
  isNewestFirst: boolean;
}

export const withAnswers = (given: Answers, added: Answers): Answers => ({
  ...given,
  ...added,
  columns: Object.fromEntries(
    Object.keys({ ...given.columns, ...added.columns }).map((key) => [
      key,
      { ...given.columns?.[key], ...added.columns?.[key] },
    ]),
  ),
});

export const positionsOf = (columns: readonly Column[], ...roles: Role[]): number[] =>
  columns.flatMap(({ role }, at) => (roles.includes(role) ? at : []));
