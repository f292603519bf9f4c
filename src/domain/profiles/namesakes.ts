import type { Profile } from '@/src/validators/records';

export const folded = (text: string): string => text.normalize('NFC').trim().toLowerCase();

export interface ProfilePair {
  older: Profile;
  newer: Profile;
}

/** Pairs of one name, given the profiles oldest first. The app allows none, but two devices can each make one. */
export const namesakesAmong = (profiles: readonly Profile[]): ProfilePair[] =>
  profiles.flatMap((newer, at) =>
    profiles.slice(0, at).flatMap((older) => (folded(older.name) === folded(newer.name) ? { older, newer } : [])),
  );
