import type * as z from 'zod';

import type { Disk } from './disk';

const DEVICE_PREFIX = 'device/';
export const FILE_PREFIX = 'file/';

/** Names a small value that stays on this device: never synced, backed up or restored. */
export interface DeviceKey<Value> {
  key: string;
  schema: z.ZodType<Value>;
  initial: Value;
  /** Takes the place of a damaged value, where `initial` would not be safe. */
  ifDamaged?: Value;
}

export function deviceKey<Value>(name: string, schema: z.ZodType<Value>, initial: NoInfer<Value>): DeviceKey<Value> {
  return { key: DEVICE_PREFIX + name, schema, initial };
}

export class DeviceValues {
  private texts = new Map<string, string>();
  private readonly parsed = new Map<string, unknown>();

  constructor(private readonly disk: Disk) {}

  async open(): Promise<void> {
    this.texts = await this.disk.read(this.disk.keys.keysUnder(DEVICE_PREFIX));
  }

  /** The same object until the value changes. */
  get<Value>({ key, schema, initial, ifDamaged = initial }: DeviceKey<Value>): Value {
    const text = this.texts.get(key);
    if (!text) return initial;
    if (!this.parsed.has(key)) {
      const value = this.disk.damage.decode(key, text, schema, ifDamaged);
      this.parsed.set(key, value === undefined ? ifDamaged : value);
    }
    return this.parsed.get(key) as Value;
  }

  /** Takes in what is on disk. */
  accept(key: string, text: string): void {
    this.texts.set(key, text);
    this.parsed.delete(key);
  }
}
