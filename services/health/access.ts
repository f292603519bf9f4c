import { noteHealthDenial, updateHealthLink } from '@/src/db/health/link';
import type { Store } from '@/src/db/store';

import type { Access, HealthStore } from './types';

/** Asks for the access and turns it on, or leaves it off with the denial noted. Weight alone is not enough. */
export async function turnOn(store: Store, health: HealthStore, profileId: string, access: Access): Promise<void> {
  await updateHealthLink(store, profileId, { denied: null });
  await health.ask(access);
  if (!(await health.allowed(access)).includes('glucose')) return noteHealthDenial(store, access);
  await updateHealthLink(store, profileId, access === 'read' ? { reads: true } : { writesSince: store.now() });
}

export const turnOff = (store: Store, profileId: string, access: Access): Promise<void> =>
  updateHealthLink(store, profileId, access === 'read' ? { reads: false } : { writesSince: null });
