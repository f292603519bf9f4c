import { useState } from 'react';

import { useStore } from '@/hooks/storage/use-store';
import { findTwin } from '@/src/db/readings/twin-reading';
import { glucoseScales } from '@/src/domain/readings/units';
import type { ReadingFields } from '@/src/validators/readings/reading-form';
import type { Profile, Reading } from '@/src/validators/records';

export interface TwinQuestion {
  twin: Reading;
  answer(savesBoth: boolean): void;
}

interface TwinCheck {
  question: TwinQuestion | null;
  /** Resolves to whether to save, after asking if the entry seems to be in the logbook already. */
  confirm(fields: ReadingFields): Promise<boolean>;
}

export function useTwinQuestion(profile: Profile): TwinCheck {
  const store = useStore();
  const [question, setQuestion] = useState<TwinQuestion | null>(null);

  async function confirm(fields: ReadingFields): Promise<boolean> {
    const entry = { ...fields, profileId: profile.id };
    // If the day cannot be read, the save meets the same failure and shows it.
    const twin = await findTwin(store, entry, glucoseScales[profile.glucoseUnit]).catch(() => undefined);
    if (!twin) return true;
    const savesBoth = await new Promise<boolean>((answer) => setQuestion({ twin, answer }));
    setQuestion(null);
    return savesBoth;
  }

  return { question, confirm };
}
