import { ApiError } from '@/services/api/request';
import { t } from '@/src/i18n';
import { failureText } from '@/src/i18n/phrases';
import { BackupError } from '@/src/validators/backup/backup';

/** `failureText`, extended to what the server and backup files can do wrong. */
export function accountFailureText(error: unknown): string {
  if (error instanceof ApiError) return t(`account.failure.${error.failure}`);
  return error instanceof BackupError ? t(`account.backup.failure.${error.failure}`) : failureText(error);
}
