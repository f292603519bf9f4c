import { type ReactNode, useEffect, useState } from 'react';

import { Pending } from '@/components/ui/Pending';
import { failureText } from '@/src/i18n/phrases';
import type { Profile } from '@/src/validators/records';

type ChartModule = typeof import('./ChartsView');

let loadedEarlier: ChartModule | undefined;

/** The chart library is a large part of the app, so it stays out of the launch. */
export const loadCharts = async (): Promise<ChartModule> => (loadedEarlier = await import('./ChartsView'));

export function LazyCharts({ profile }: { profile: Profile }): ReactNode {
  const [loaded, setLoaded] = useState(loadedEarlier);
  const [failure, setFailure] = useState<string>();
  useEffect(() => {
    if (failure === undefined) loadCharts().then(setLoaded, (error: unknown) => setFailure(failureText(error)));
  }, [failure]);
  if (loaded) return <loaded.ChartsView profile={profile} />;
  const retry = (): void => setFailure(undefined);
  return (
    <Pending state={failure === undefined ? { status: 'loading' } : { status: 'error', message: failure, retry }} />
  );
}
