import type * as z from 'zod';

import { decodeOrDamaged } from './errors';
import type { Disk } from './storage';

const PREFIX = 'device/';

/** Names a small value that stays on this device: never synced, backed up or restored. */
export interface DeviceKey<Value> {
  key: string;
  schema: z.ZodType<Value>;
  initial: Value;
}

export function deviceKey<Value>(name: string, schema: z.ZodType<Value>, initial: NoInfer<Value>): DeviceKey<Value> {
  return { key: PREFIX + name, schema, initial };
}

export class DeviceValues {
  private readonly parsed = new Map<string, unknown>();

  private constructor(private readonly texts: Map<string, string>) {}

  static async load(disk: Disk): Promise<DeviceValues> {
    return new DeviceValues(await disk.read(disk.keysUnder(PREFIX)));
  }

  /** The same object until the value changes. */
  get<Value>({ key, schema, initial }: DeviceKey<Value>): Value {
    const text = this.texts.get(key);
    if (text === undefined) return initial;
    if (!this.parsed.has(key)) {
      const value = decodeOrDamaged(key, () => schema.parse(JSON.parse(text)));
      this.parsed.set(key, value);
    }
    return this.parsed.get(key) as Value;
  }

  /** Takes in what is on disk. */
  accept(key: string, text: string): void {
    this.texts.set(key, text);
    this.parsed.delete(key);
  }
}
