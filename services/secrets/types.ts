/** Small private texts that never leave this device. A name holds only letters, digits, ".", "-" and "_". */
export interface Secrets {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}
