import * as fc from 'fast-check';
import * as z from 'zod';

import { recordSchemas } from '@/src/validators/records';

function arbitraryOf(json) {
  const choices =
    json.anyOf ?? json.oneOf ?? (Array.isArray(json.type) && json.type.map((type) => ({ ...json, type })));
  if (choices) return fc.oneof(...choices.map(arbitraryOf));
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
      return fc.string({ unit: 'grapheme', minLength: json.minLength, maxLength: Math.min(json.maxLength ?? 4, 4) });
    case 'array':
      return fc.array(arbitraryOf(json.items), {
        minLength: json.minItems,
        maxLength: Math.min(json.maxItems ?? 3, 3),
      });
    case 'object': {
      const properties =
        json.properties ?? Object.fromEntries(json.propertyNames.enum.map((name) => [name, json.additionalProperties]));
      const fields = Object.entries(properties).map(([name, field]) => [name, arbitraryOf(field)]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: json.required ?? [], noNullPrototype: true });
    }
    default:
      throw new Error(`No generator for ${JSON.stringify(json)}`);
  }
}

/** Any value that the schema accepts, so a new field is covered without a line of test code. */
export const fromSchema = (schema) =>
  arbitraryOf(z.toJSONSchema(schema)).filter((value) => schema.safeParse(value).success);

/** Live records that were never edited or merged, with any content. */
export const recordsOf = (kind) =>
  fromSchema(recordSchemas[kind].omit({ edits: true, automatic: true, deletedVersion: true })).map(
    ({ mergedInto, ...record }) => ({ ...record, deleted: false, ...(mergedInto === null && { mergedInto }) }),
  );
