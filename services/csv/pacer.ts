import type { Pace } from '@/src/domain/csv/pace';

export class Cancelled extends Error {}

export interface Pacer {
  pace: Pace;
  cancel(): void;
  isCancelled(): boolean;
}

/** Short enough that a tap is answered at once, long enough that the breaks cost little. */
const WORK_SLICE_MS = 50;

/** Lets the screen draw and take taps during a long job, and stops the job with `Cancelled` when asked. */
export function createPacer(onProgress: (done: number) => void): Pacer {
  let isCancelled = false;
  let sliceStart = Date.now();
  return {
    cancel: () => void (isCancelled = true),
    isCancelled: () => isCancelled,
    async pace(done) {
      if (Math.abs(Date.now() - sliceStart) >= WORK_SLICE_MS) {
        onProgress(done);
        await new Promise((resolve) => setTimeout(resolve, 0));
        sliceStart = Date.now();
      }
      if (isCancelled) throw new Cancelled();
    },
  };
}
