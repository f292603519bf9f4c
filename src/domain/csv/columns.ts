import { holdsNumber, isBlank, splitUnit, type UnitLabel } from './amounts';
import { hasWhatIsNeeded, type Role, SHARED_ROLES } from './roles';
import { type Meaning, meaningsOf, namesMealTime, NO_TAG, readTag, type Tag, tagFrom } from './tags';
import { CALIBRATION_WORDS, COLUMN_NAMES, NOT_GLUCOSE_WORDS, PHRASES, TIMESTAMP_WORDS } from './vocabulary';
import { createWhenReader } from './when';
import { phrasesOf, squash } from './words';

type NamedRole = keyof typeof COLUMN_NAMES;

const NAMES = new Map<string, { role: NamedRole; rank: number }>();
for (const role of Object.keys(COLUMN_NAMES) as NamedRole[]) {
  phrasesOf(COLUMN_NAMES[role]).forEach((name, rank) => NAMES.set(name, { role, rank }));
}
const anyOf = (phrases: string[]): RegExp => new RegExp(phrases.join('|'));
const TIMESTAMP = anyOf(phrasesOf(TIMESTAMP_WORDS));
export const NOT_GLUCOSE = anyOf(phrasesOf(NOT_GLUCOSE_WORDS));
export const CALIBRATION = anyOf(phrasesOf(CALIBRATION_WORDS));
const GLUCOSE_WORDS = phrasesOf(PHRASES.glucose);
// "bg" counts only as a word of its own.
const LONG_GLUCOSE_WORD = anyOf(GLUCOSE_WORDS.filter((word) => word.length > 3));
const MAX_NAME_LENGTH = 120;

export const mentionsGlucose = (text: string): boolean =>
  LONG_GLUCOSE_WORD.test(squash(text)) ||
  text
    .toLowerCase()
    .split(/[^a-z]+/)
    .some((word) => GLUCOSE_WORDS.includes(word));

function namedRole(name: string): { role: NamedRole; rank: number } | undefined {
  if (name.length > MAX_NAME_LENGTH) return undefined;
  const bare = squash(
    name
      .normalize('NFKC')
      .replace(/[([].*/, '')
      .replace(/[ _]?(kg|lbs?|utc)\s*$/i, ''),
  );
  return NAMES.get(bare) ?? (TIMESTAMP.test(bare) ? { role: 'date', rank: NAMES.size } : undefined);
}

export const namesDateOrTime = (name: string): boolean => ['date', 'time'].includes(namedRole(name)?.role ?? '');

/** What the name of a column says about the numbers in it. */
export interface ValueName {
  /**
   * `glucose`: says so and nothing else. `mealTime`: "Before lunch". `meal`: "Lunch", which could hold carbs.
   * `value`: "Result". `perhaps`: mentions glucose or its unit among words that are not known.
   */
  kind: 'glucose' | 'mealTime' | 'meal' | 'value' | 'perhaps' | null;
  label: UnitLabel | null;
  tag: Tag;
}

export function readValueName(name: string): ValueName {
  const { label, rest } = splitUnit(name.slice(0, MAX_NAME_LENGTH));
  const squashed = squash(rest);
  const meanings = meaningsOf(squashed);
  if (!meanings) {
    const isRuledOut = NOT_GLUCOSE.test(squashed) || CALIBRATION.test(squashed) || /\bid\b/i.test(rest);
    return { kind: !isRuledOut && (label || mentionsGlucose(rest)) ? 'perhaps' : null, label, tag: NO_TAG };
  }
  const has = (...some: Meaning[]): boolean => some.some((meaning) => meanings.includes(meaning));
  const tag = tagFrom(meanings);
  let kind: ValueName['kind'] = null;
  if (tag.isControlTest) kind = null;
  else if (has('glucose')) kind = 'glucose';
  else if (namesMealTime(tag) || has('night')) kind = 'mealTime';
  else if (has('breakfast', 'lunch', 'dinner', 'snack', 'other')) kind = 'meal';
  else if (has('value') || label) kind = 'value';
  return { kind, label, tag };
}

export interface ColumnGuess {
  roles: Role[];
  /** False when a person should look: something needed is missing, or a column left out may hold readings. */
  isSure: boolean;
}

type CellsOf = (column: number) => string[];

function namedRoles(names: readonly string[], cellsOf: CellsOf): Role[] {
  const found = names.map(namedRole);
  found.forEach((named, column) => {
    if (named?.role === 'unit' && found[column - 1]?.role === 'weight') found[column] = { role: 'weightUnit', rank: 0 };
    else if (named?.role === 'unit') {
      // "Units" may be insulin.
      const cells = cellsOf(column);
      if (cells.some(holdsNumber) && !cells.some((cell) => splitUnit(cell).label)) found[column] = undefined;
    } else if (named?.role === 'time') {
      // "Time" may be "Before lunch".
      const cells = cellsOf(column);
      const isWords = !cells.some((cell) => /\d\d/.test(cell)) && cells.some((cell) => readTag(cell) !== NO_TAG);
      if (isWords) found[column] = { role: 'period', rank: 0 };
    }
  });
  const best = new Map<Role, number>();
  found.forEach((named, column) => {
    if (named && named.rank < (found[best.get(named.role) ?? -1]?.rank ?? Infinity)) best.set(named.role, column);
  });
  return found.map((named, column) =>
    named && (SHARED_ROLES.includes(named.role) || best.get(named.role) === column) ? named.role : 'unused',
  );
}

export const isMark = (cell: string): boolean => /^(x|1|y|yes|true|ja|✓|✔)$/i.test(cell.trim());

/** Gives each column a role from its name. `sample` is the first rows under the header. */
export function guessColumns(names: readonly string[], sample: readonly string[][]): ColumnGuess {
  const cellsOf: CellsOf = (column) => sample.map((row) => row[column] ?? '').filter((cell) => !isBlank(cell));
  const hasNumbers = (column: number): boolean => cellsOf(column).some((cell) => !isMark(cell) && holdsNumber(cell));
  const roles = namedRoles(names, cellsOf);
  const values = names.map((name, column) =>
    roles[column] === 'unused' && !namedRole(name) ? readValueName(name) : null,
  );
  const columnsOf = (kind: ValueName['kind']): number[] =>
    values.flatMap((value, column) => (value?.kind === kind ? [column] : []));

  const mealTimes = columnsOf('mealTime');
  const meals = columnsOf('meal').filter(hasNumbers);
  const perhaps = columnsOf('perhaps');
  const general = columnsOf('value');
  const labelled = general.filter((column) => values[column]?.label);
  const plain = [columnsOf('glucose'), labelled, general].find((columns) => columns.length > 0) ?? [];
  const isGrid = plain.length === 0 && mealTimes.length + meals.length > 0;

  let glucose = [...plain, ...mealTimes.filter((column) => isGrid || hasNumbers(column))];
  // Beside "Before lunch", a column called "Lunch" is more likely the meal itself.
  if (isGrid && !mealTimes.some((column) => values[column]?.tag.side)) glucose = [...glucose, ...meals];
  if (glucose.length === 0 && perhaps.length === 1) glucose = perhaps;
  for (const column of glucose) roles[column] = 'glucose';
  values.forEach((value, column) => {
    const isFlag = value && roles[column] === 'unused' && (value.kind === 'mealTime' || value.tag.isControlTest);
    if (isFlag) roles[column] = 'flag';
  });

  // A grid with a time beside each period does not say which time is whose.
  const hasManyTimes = names.filter((name) => namedRole(name)?.role === 'time').length > 1;
  if (isGrid && hasManyTimes && roles.includes('time')) roles[roles.indexOf('time')] = 'unused';

  const { read } = createWhenReader();
  const isUnused = (column: number): boolean => roles[column] === 'unused';
  const hasClock = (column: number): boolean =>
    cellsOf(column).some((cell) => /\D/.test(cell) && !holdsNumber(cell) && read(cell).clock);
  const missesTime =
    !isGrid &&
    !roles.includes('time') &&
    !hasClock(roles.indexOf('date')) &&
    names.some((_, column) => isUnused(column) && hasClock(column));
  const missesValues = [...perhaps, ...(isGrid ? meals : [])].some((column) => isUnused(column) && hasNumbers(column));
  const hasRivals = plain === general && general.length > 1;
  return { roles, isSure: hasWhatIsNeeded(roles) && !missesTime && !missesValues && !hasRivals };
}
