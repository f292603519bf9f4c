import type { IncomingSample, OutgoingSample, SampleKind } from '@/src/domain/health/samples';

export type Access = 'read' | 'write';

/** `cursor` is given once everything before it has been handed over. */
export type TakePage = (samples: IncomingSample[], cursor?: string) => Promise<void>;

/** One phone's health store, in mg/dL and kg. */
export interface HealthStore {
  /** Apple Health answers a refused read with an empty result, so `allowed('read')` is only a hope. */
  hidesReadDenial: boolean;
  /** Shows the system's permission screen, if the system still asks. */
  ask(access: Access): Promise<void>;
  allowed(access: Access): Promise<SampleKind[]>;
  write(kind: SampleKind, sample: OutgoingSample): Promise<void>;
  /** Does nothing when there is no such sample. */
  remove(kind: SampleKind, syncId: string): Promise<void>;
  /** Hands over every sample added since `cursor`, whatever its date, a page at a time. */
  read(kind: SampleKind, cursor: string | undefined, take: TakePage): Promise<void>;
  openSettings(): void;
}

/** Gives null on a device without a health store. */
export type OpenHealthStore = () => Promise<HealthStore | null>;
