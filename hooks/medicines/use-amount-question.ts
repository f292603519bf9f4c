import { useState } from 'react';

import { useStore } from '@/hooks/storage/use-store';
import { useWallNow } from '@/hooks/ui/use-clock';
import { readTakenDoses } from '@/src/db/medicines/doses';
import { amountOf, isUnusualAmount } from '@/src/domain/medicines/amounts';
import { labelAt, type Medicine } from '@/src/domain/medicines/medicine';
import { dayOf } from '@/src/domain/time/wall-clock';

import { RECENT_DAYS } from './use-doses';

export interface AmountQuestion {
  /** The amount that has been asked about. Saving it once more is the answer. */
  asked: number | null;
  confirm(amount: number | null): Promise<boolean>;
}

/** Asks once about an amount that is far from what the person usually takes. */
export function useAmountQuestion(medicine: Medicine): AmountQuestion {
  const store = useStore();
  const wallNow = useWallNow();
  const [asked, setAsked] = useState<number | null>(null);
  async function confirm(amount: number | null): Promise<boolean> {
    if (amount === null || amount === asked) return true;
    const range = { firstDay: dayOf(wallNow) - RECENT_DAYS, lastDay: dayOf(wallNow) };
    const taken = await readTakenDoses(store, medicine.profileId, range).catch(() => []);
    const usual = [
      ...taken.filter(({ pillId }) => pillId === medicine.id),
      { ...labelAt(medicine, wallNow), amount: null },
    ];
    if (
      !isUnusualAmount(
        amount,
        usual.flatMap((dose) => amountOf(dose) ?? []),
        medicine.isInsulin,
      )
    )
      return true;
    setAsked(amount);
    return false;
  }
  return { asked, confirm };
}
