import { scrypt } from '@noble/hashes/scrypt.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { getRandomBytes } from 'expo-crypto';

import type { PasscodeHash } from '@/src/validators/lock/lock';

// As much as a phone without a JIT can spend on every unlock.
const COST = { N: 512, r: 8, p: 1 };

const derive = (code: string, { salt, cost }: Omit<PasscodeHash, 'hash'>): string =>
  bytesToHex(scrypt(code, hexToBytes(salt), { ...cost, dkLen: 32 }));

export function hashPasscode(code: string): PasscodeHash {
  const recipe = { cost: COST, salt: bytesToHex(getRandomBytes(16)) };
  return { ...recipe, hash: derive(code, recipe) };
}

export const matchesPasscode = (code: string, stored: PasscodeHash): boolean => derive(code, stored) === stored.hash;
