import * as z from 'zod';

const hex = z.string().regex(/^([0-9a-f]{2})+$/);

/** scrypt's cost is stored with the hash, so that a later release can raise it and still check old passcodes. */
const passcodeHashSchema = z.object({
  cost: z.object({ N: z.int().positive(), r: z.int().positive(), p: z.int().positive() }),
  salt: hex,
  hash: hex,
});

export const storedLockSchema = z.object({
  version: z.literal(1),
  passcode: passcodeHashSchema,
  usesBiometrics: z.boolean(),
  wrongTries: z.int().min(0),
});

export type PasscodeHash = z.infer<typeof passcodeHashSchema>;
export type StoredLock = z.infer<typeof storedLockSchema>;
