/** Joins the parts into a name that every file system and mail program accepts: "glucose-Ana-2026-03-01.csv". */
export function fileName(parts: readonly string[], extension: string): string {
  const stem = parts.join('-').replace(/[\u0000-\u002c./:-@[-^`{-\u00bf\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '-');
  return `${stem.replace(/-+/g, '-').replace(/^-|-$/g, '')}.${extension}`;
}
