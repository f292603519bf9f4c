export const PASSCODE_LENGTH = 4;
export const MAX_WRONG_TRIES = 5;
export const WAIT_MS = 30_000;
export const LOCK_AFTER_MS = 60_000;

/** One moment on two clocks: the wall clock can be set, and the steady one may stand still while the phone sleeps. */
export interface Clocks {
  wall: number;
  steady: number;
}

/** A wall clock that went backwards has been set, so the time away is unknown and counts as long. */
export function wasAwayTooLong(left: Clocks, returned: Clocks): boolean {
  const byWall = returned.wall - left.wall;
  return byWall < 0 || Math.max(byWall, returned.steady - left.steady) >= LOCK_AFTER_MS;
}
