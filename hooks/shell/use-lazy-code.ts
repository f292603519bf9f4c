import { useEffect, useState } from 'react';

import { useSignal } from '@/hooks/storage/use-signal';
import type { Loaded } from '@/hooks/storage/use-store-query';
import { createSignal, type Signal } from '@/services/signal';
import { failureText } from '@/src/i18n/phrases';

/** A module that stays out of the launch. Unlike with `React.lazy`, a failed load can be tried again. */
export interface LazyCode<Module> {
  load(): Promise<Module>;
  loaded: Signal<Module | undefined>;
}

export function lazyCode<Module>(importModule: () => Promise<Module>): LazyCode<Module> {
  const loaded = createSignal<Module | undefined>(undefined);
  async function load(): Promise<Module> {
    const module = loaded.get() ?? (await importModule());
    loaded.set(module);
    return module;
  }
  return { load, loaded };
}

/** Loads it, unless that was done ahead. */
export function useLazyCode<Module>({ load, loaded }: LazyCode<Module>): Loaded<Module> {
  const module = useSignal(loaded);
  const [failure, setFailure] = useState<string>();
  useEffect(() => {
    if (failure === undefined) load().catch((error: unknown) => setFailure(failureText(error)));
  }, [failure, load]);
  if (module) return { status: 'ready', data: module };
  if (failure === undefined) return { status: 'loading' };
  return { status: 'error', message: failure, retry: () => setFailure(undefined) };
}
