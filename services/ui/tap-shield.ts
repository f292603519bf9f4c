import { createSignal } from '@/services/signal';

export interface Spot {
  x: number;
  y: number;
}

/** Longer than the gap in a double tap, and shorter than seeing something new and aiming at it. */
const SHIELD_MS = 400;
/** A change that comes later than this was not caused by the tap. */
const CAUSE_MS = 1000;

let lastTap: Spot | null = null;
let forgetting: ReturnType<typeof setTimeout> | undefined;
let lowering: ReturnType<typeof setTimeout> | undefined;

/** Where taps are being absorbed, if anywhere. */
export const shieldedSpot = createSignal<Spot | null>(null);

export const tapShield = {
  /** Null while a pointer is down, since covering it then would lose its click. */
  noteTap(spot: Spot | null): void {
    lastTap = spot;
    clearTimeout(forgetting);
    if (spot) forgetting = setTimeout(() => (lastTap = null), CAUSE_MS);
  },
  /** For when something else has come to lie under the finger. Only that spot is covered. */
  raise(): void {
    if (!lastTap) return;
    shieldedSpot.set(lastTap);
    clearTimeout(lowering);
    lowering = setTimeout(() => shieldedSpot.set(null), SHIELD_MS);
  },
  /** Whoever types has seen what appeared. */
  lower(): void {
    lastTap = null;
    shieldedSpot.set(null);
  },
};
