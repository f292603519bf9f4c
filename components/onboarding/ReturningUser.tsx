import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OnboardingAccount } from '@/components/account/OnboardingAccount';
import { RestoreDialog } from '@/components/backup/RestoreDialog';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useIsSignedIn } from '@/hooks/account/use-account';
import { useBackups } from '@/hooks/backup/use-backup';

/** The ways to a logbook that exists already. */
export function ReturningUser(): ReactNode {
  const { t } = useTranslation();
  const backups = useBackups();
  const isSignedIn = useIsSignedIn();
  return (
    <Card title={t('profiles.onboarding.returning')}>
      <OnboardingAccount />
      {backups.places
        .filter((place) => place !== 'account' || isSignedIn)
        .map((place) => (
          <Button
            key={place}
            kind="secondary"
            label={t(`account.backup.${place}.restore`)}
            busy={backups.busy?.at === place}
            onPress={() => backups.open(place)}
          />
        ))}
      {backups.failure && <Banner kind="error" message={backups.failure.message} />}
      {backups.opened && <RestoreDialog {...backups.opened} />}
    </Card>
  );
}
