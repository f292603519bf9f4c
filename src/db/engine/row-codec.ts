import * as z from 'zod';

import type { Columns, Dated } from '@/src/validators/kind-rules';

import type { Entry } from './table';

const DELETED = 1;
const QUEUED = 2;
const FIRST_COLUMN = 3;

type Fields = Record<string, unknown>;
const isEmptyList = (value: unknown): boolean => Array.isArray(value) && value.length === 0;

/**
 * A record as a row: `[id, updatedAt, flags, ...columns]`, with the profile's id left to the page's key.
 * Defaults at the end are left off, so a row written before a column existed reads like any other.
 */
export class RowCodec<Held extends Dated> {
  private readonly names: string[];
  private readonly choices: (readonly unknown[] | undefined)[];
  private readonly isDefault: ((value: unknown) => boolean)[];
  private readonly template: Fields = { id: '', updatedAt: 0, deleted: false, profileId: '' };
  private compiled: z.ZodType | undefined;

  constructor(
    private readonly schema: z.ZodObject,
    columns: Columns<Held>,
  ) {
    this.names = Object.keys(columns);
    this.choices = Object.values(columns).map((column) => (Array.isArray(column) ? column : undefined));
    this.isDefault = this.names.map((name) => {
      const { success, data } = z.safeParse(schema.shape[name], undefined);
      // Copying one shape is far quicker than growing each record field by field. Optional fields stay out of it.
      if (!success || data !== undefined) this.template[name] = data;
      if (!success) return () => false;
      return isEmptyList(data) ? isEmptyList : (value) => value === data;
    });
  }

  isValid(record: unknown): boolean {
    return z.validate((this.compiled ??= z.compile(this.schema.omit({ profileId: true }))), record);
  }

  encode({ record, queued }: Entry<Held>): unknown[] {
    const { names, choices, isDefault } = this;
    const fields = record as unknown as Fields;
    let count = names.length;
    while (count > 0 && isDefault[count - 1](fields[names[count - 1]])) count -= 1;
    const row: unknown[] = [record.id, record.updatedAt, (record.deleted ? DELETED : 0) | (queued ? QUEUED : 0)];
    for (let at = 0; at < count; at += 1) row.push(choices[at]?.indexOf(fields[names[at]]) ?? fields[names[at]]);
    return row;
  }

  /** Undefined for a damaged row. */
  decode(row: unknown, profileId: string): Entry<Held> | undefined {
    if (!Array.isArray(row) || !Number.isInteger(row[2])) return undefined;
    const { names, choices, template } = this;
    const count = row.length - FIRST_COLUMN;
    if (count > names.length) return undefined;
    const record = { ...template };
    record.id = row[0];
    record.updatedAt = row[1];
    record.deleted = (row[2] & DELETED) !== 0;
    record.profileId = profileId;
    for (let at = 0; at < count; at += 1) {
      const cell = row[at + FIRST_COLUMN];
      if (cell !== null || names[at] in template) record[names[at]] = choices[at] ? choices[at]![cell] : cell;
    }
    return this.isValid(record) ? { record: record as unknown as Held, queued: (row[2] & QUEUED) !== 0 } : undefined;
  }
}
