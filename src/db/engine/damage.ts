import type * as z from 'zod';

import { parsedJson } from '@/src/domain/parsed-json';

import { type Batch, ERASED } from './storage';

export const DAMAGED_PREFIX = 'damaged/';

/** Values that could not be read. The app goes on without them, and the next write moves them under `damaged/`. */
export class Damage {
  private readonly found = new Map<string, { text: string; remainder: string }>();
  onFound: () => void = () => undefined;

  /** `remainder` is what could still be read, and takes the value's place. */
  report(key: string, text: string, remainder = ERASED): void {
    this.found.set(key, { text, remainder });
    this.onFound();
  }

  /** Undefined for a damaged value, which is reported. `standIn` is then stored in its place. */
  decode<Value>(key: string, text: string, schema: z.ZodType<Value>, standIn?: Value): Value | undefined {
    const parsed = schema.safeParse(parsedJson(text));
    if (!parsed.success) this.report(key, text, standIn === undefined ? ERASED : JSON.stringify(standIn));
    return parsed.data;
  }

  get keys(): string[] {
    return [...this.found.keys()];
  }

  /** The writes that set aside what has been found. */
  batchFor(now: number): Batch {
    const batch: Batch = {};
    for (const [key, { text, remainder }] of this.found) {
      Object.assign(batch, { [key]: remainder, [`${DAMAGED_PREFIX}${key}/${now}`]: text });
    }
    return batch;
  }

  forgetWritten(batch: Batch): void {
    for (const key of this.keys) if (key in batch) this.found.delete(key);
  }
}
