export type InTurn = <Result>(work: () => Result | Promise<Result>) => Promise<Result>;

/** Gives a function that runs each piece of work once those given earlier have ended, well or badly. */
export function oneAtATime(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Like `oneAtATime`, but calls made while one is waiting share its run, which begins after all of them. */
export function sharingRuns<Args extends unknown[]>(
  work: (...args: Args) => Promise<void>,
): (...args: Args) => Promise<void> {
  const inTurn = oneAtATime();
  let waiting: Promise<void> | undefined;
  return (...args) =>
    (waiting ??= inTurn(() => {
      waiting = undefined;
      return work(...args);
    }));
}
