import * as fc from 'fast-check';
import * as z from 'zod';

import { recordSchemas } from '@/src/validators/records';

/** With `isLargest`, every field is there, every list is full, and every text is as long in JSON as it can be. */
function arbitraryOf(json, isLargest = false) {
  const inner = (part) => arbitraryOf(part, isLargest);
  const choices =
    json.anyOf ?? json.oneOf ?? (Array.isArray(json.type) && json.type.map((type) => ({ ...json, type })));
  if (choices) return fc.oneof(...choices.filter(({ type }) => !isLargest || type !== 'null').map(inner));
  if (json.enum || 'const' in json) return fc.constantFrom(...(json.enum ?? [json.const]));
  const range = { min: json.minimum, max: json.maximum };
  switch (json.type) {
    case 'null':
      return fc.constant(null);
    case 'boolean':
      return fc.boolean();
    case 'integer':
      return fc.integer(range);
    case 'number':
      return fc.double({ ...range, noNaN: true, noDefaultInfinity: true }).map((value) => value || 0);
    case 'string':
      if (json.pattern) return fc.stringMatching(new RegExp(json.pattern));
      if (isLargest) return fc.constant('\0'.repeat(json.maxLength ?? Infinity));
      return fc.string({ unit: 'grapheme', minLength: json.minLength, maxLength: Math.min(json.maxLength ?? 4, 4) });
    case 'array':
      if (isLargest) return fc.tuple(...Array(json.maxItems ?? Infinity).fill(inner(json.items)));
      return fc.array(inner(json.items), {
        minLength: json.minItems,
        maxLength: Math.min(json.maxItems ?? 3, 3),
      });
    case 'object': {
      const properties =
        json.properties ?? Object.fromEntries(json.propertyNames.enum.map((name) => [name, json.additionalProperties]));
      const fields = Object.entries(properties).map(([name, field]) => [name, inner(field)]);
      return fc.record(Object.fromEntries(fields), {
        requiredKeys: isLargest ? undefined : (json.required ?? []),
        noNullPrototype: true,
      });
    }
    default:
      throw new Error(`No generator for ${JSON.stringify(json)}`);
  }
}

/** Any value that the schema accepts, so a new field is covered without a line of test code. */
export const fromSchema = (schema, isLargest = false) =>
  arbitraryOf(z.toJSONSchema(schema), isLargest).filter((value) => schema.safeParse(value).success);

/** Live records that were never edited or merged, with any content. */
export const recordsOf = (kind, { isLargest = false } = {}) =>
  fromSchema(recordSchemas[kind].omit({ edits: true, automatic: true, deletedVersion: true }), isLargest).map(
    ({ mergedInto, ...record }) => ({ ...record, deleted: false, ...(mergedInto === null && { mergedInto }) }),
  );
