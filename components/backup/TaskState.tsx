import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useIsSignedIn } from '@/hooks/account/use-account';
import type { Backups } from '@/hooks/backup/use-backup';

type At = NonNullable<Backups['busy']>['at'];

/** One task runs at a time: its own button is busy, and the others wait. */
export function buttonState(
  { busy }: Backups,
  at: At,
  doing: 'backUp' | 'restore',
): { busy: boolean; disabled: boolean } {
  const isThisOne = busy?.at === at && busy.doing === doing;
  return { busy: isThisOne, disabled: busy !== null && !isThisOne };
}

/** Why the last task here failed, or a way out of one that waits for the server. */
export function TaskState({ backups, at }: { backups: Backups; at: At }): ReactNode {
  const { t } = useTranslation();
  const { busy, failure } = backups;
  const needsServer = useIsSignedIn() && busy?.at === at && (at === 'account' || busy.doing === 'restore');
  if (needsServer) return <Button kind="quiet" label={t('common.cancel')} onPress={backups.cancel} />;
  return failure?.at === at && <Banner kind="error" message={failure.message} />;
}
