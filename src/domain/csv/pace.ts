/** Awaited between small steps of a long job, with the share done from 0 to 1. It throws to stop the job. */
export type Pace = (done: number) => Promise<void> | void;

/** The pace for a stage that takes up `from` to `to` of the whole job. */
export const stageOf =
  (pace: Pace, from: number, to: number): Pace =>
  (done) =>
    pace(from + done * (to - from));

/** A few milliseconds of work on a phone. */
export const ROWS_PER_STEP = 1000;
