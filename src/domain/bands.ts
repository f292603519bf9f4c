export const BANDS = ['low', 'inRange', 'high'] as const;
export type Band = (typeof BANDS)[number];

export interface Targets {
  targetLowMgdl: number;
  targetHighMgdl: number;
}

export const DEFAULT_TARGETS: Targets = { targetLowMgdl: 70, targetHighMgdl: 180 };

/** Compares in whole mg/dL, so the display unit never changes a band. */
export function bandOf(glucoseMgdl: number, targets: Targets): Band {
  const whole = Math.round(glucoseMgdl);
  if (whole < Math.round(targets.targetLowMgdl)) return 'low';
  return whole > Math.round(targets.targetHighMgdl) ? 'high' : 'inRange';
}
