import * as z from 'zod';

import { byKind, countRecords, recordSetSchema } from './record-sets';
import { idSchema, instantSchema, MAX_LABEL_LENGTH, SCHEMA_VERSION } from './records';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const RECORDS_PER_PAGE = 1000;
export const MAX_REPORT_BYTES = 50_000_000;
export const REPORT_LINK_DAYS = 7;
export const MAX_REPORT_LINKS = 50;
/** A lookup sends only this many letters, so one answer serves the rest of the word, and serves it offline. */
export const DRUG_PREFIX_LENGTH = 3;

/** Each way that the server refuses a request, with its HTTP status. */
export const ERROR_STATUS = {
  badRequest: 400,
  signedOut: 401,
  wrongCredentials: 401,
  wrongPassword: 403,
  signUpClosed: 403,
  notFound: 404,
  noBackup: 404,
  emailTaken: 409,
  unknownMark: 409,
  appOutdated: 409,
  serverOutdated: 409,
  tooLarge: 413,
  newerBackup: 422,
  profileDeleted: 422,
  tooManyAttempts: 429,
  tooManyLinks: 429,
  serverFault: 500,
  accountFull: 507,
  diskFull: 507,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;
export const errorReplySchema = z.object({ error: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]) });

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email({ pattern: z.regexes.html5Email }));
export const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
export const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH);

export const loginSchema = z.object({ email: emailSchema, password: passwordSchema });
export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const passwordChangeSchema = z.object({ password: passwordSchema, newPassword: newPasswordSchema });
export const accountDeletionSchema = z.object({ password: passwordSchema });
export const sessionSchema = z.object({ token: z.string(), accountId: idSchema });

/** Only the server reads what is inside a cursor. */
export const cursorSchema = z.string().max(100);
/** Release 0.2.0 names no version. */
export const namedVersionSchema = z.object({ schemaVersion: z.int().default(1) });

/** Which side must be updated before the two can sync, if either. */
export function outdatedSide(appVersion: number, serverVersion: number): 'appOutdated' | 'serverOutdated' | null {
  if (appVersion === serverVersion) return null;
  return appVersion < serverVersion ? 'appOutdated' : 'serverOutdated';
}

const schemaVersion = z.literal(SCHEMA_VERSION);
export const syncRequestSchema = z.object({
  schemaVersion,
  lastSyncAt: cursorSchema.nullable(),
  changes: recordSetSchema.refine(
    (changes) => countRecords(changes) <= RECORDS_PER_PAGE,
    `Send at most ${RECORDS_PER_PAGE} records at a time`,
  ),
});
export const syncReplySchema = z.object({
  schemaVersion,
  lastSyncAt: cursorSchema,
  hasMore: z.boolean(),
  changes: recordSetSchema,
});

/** `counts` are of live records. A kind that is newer than the backup has none. */
export const backupSummarySchema = z.object({
  exportedAt: instantSchema,
  counts: z.object(byKind(() => z.int().min(0).default(0))),
});

export const reportLinkSchema = z.object({ id: idSchema, url: z.string().startsWith('/'), expiresAt: instantSchema });
/** The server keeps only a digest of a link's address, so it cannot list that. */
const listedLinkSchema = z.object({
  id: idSchema,
  name: z.string(),
  profileId: idSchema.nullable(),
  expiresAt: instantSchema,
});
export const linkListSchema = z.object({ links: z.array(listedLinkSchema) });

export const drugSchema = z.object({ name: z.string().min(1).max(MAX_LABEL_LENGTH), labelRef: idSchema.nullable() });
export const drugListSchema = z.object({ drugs: z.array(drugSchema) });

export type Credentials = z.infer<typeof loginSchema>;
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type SyncRequest = Omit<z.infer<typeof syncRequestSchema>, 'schemaVersion'>;
export type SyncReply = z.infer<typeof syncReplySchema>;
export type ReportLink = z.infer<typeof reportLinkSchema>;
export type ListedLink = z.infer<typeof listedLinkSchema>;
export type BackupSummary = z.infer<typeof backupSummarySchema>;
export type Drug = z.infer<typeof drugSchema>;
