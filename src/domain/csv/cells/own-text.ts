// How a person's own text is written into a cell, and read back unchanged.

// A spreadsheet runs a cell that starts with one of these, and where the list separator is ";" a cell starts there too,
// as it does after a line break.
// Text that already has apostrophes there gains one more, so that reading can always remove exactly one.
const FORMULA_START = /(^|[;\n\r])(?='*[=+\-@\t\r])/g;
const GUARDED_START = /(^|[;\n\r])'(?='*[=+\-@\t\r])/g;

export const guardFormulas = (text: string): string => text.replace(FORMULA_START, "$1'");
export const unguardFormulas = (text: string): string =>
  text.includes("'") ? text.replace(GUARDED_START, '$1') : text;

/** Names separated by ";". A backslash precedes a ";" or backslash that is part of a name. */
export const joinNames = (names: readonly string[]): string =>
  names.map((name) => name.replace(/[\\;]/g, '\\$&')).join(';');

export function splitNames(text: string): string[] {
  const names = text.match(/(?:\\[\\;]|[^;])+/g) ?? [];
  return names.map((name) => name.replace(/\\([\\;])/g, '$1').trim()).filter((name) => name !== '');
}
