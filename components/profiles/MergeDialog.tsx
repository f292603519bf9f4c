import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useProfileMerge } from '@/hooks/profiles/use-namesakes';
import { useProfiles } from '@/hooks/profiles/use-profiles';
import { useFormat } from '@/hooks/ui/use-format';
import type { ProfilePair } from '@/src/domain/profiles/namesakes';
import { targetTexts } from '@/src/i18n/glucose-text';
import type { Profile } from '@/src/validators/records';

interface Props {
  pair: ProfilePair;
  /** Of the profile that results. */
  name: string;
  onClose(): void;
  onMerging?(): void;
  children?: ReactNode;
}

export function MergeDialog({ pair, name, onClose, onMerging = onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const merge = useProfileMerge();
  const names = { first: pair.older.name, second: pair.newer.name };
  return (
    <Dialog title={t('profiles.merge.title', names)} onClose={onClose}>
      <Text>{t('profiles.merge.body', { name, target: targetTexts(pair.older, format).join(', ') })}</Text>
      <Button
        label={t('profiles.merge.confirm')}
        onPress={() => {
          onMerging();
          merge(pair, name);
        }}
      />
      {children}
    </Dialog>
  );
}

/** For one person who has two profiles under different names. */
export function MergeButton({ profile, onMerging }: { profile: Profile; onMerging(): void }): ReactNode {
  const { t } = useTranslation();
  const profiles = useProfiles();
  const [step, setStep] = useState<'choosing' | Profile | null>(null);
  const others = profiles.filter(({ id }) => id !== profile.id);
  const close = (): void => setStep(null);
  const [older, newer] = profiles.filter(({ id }) => id === profile.id || id === (step as Profile | null)?.id);
  if (others.length === 0) return null;
  return (
    <>
      <Button kind="quiet" label={t('profiles.merge.open')} onPress={() => setStep('choosing')} />
      {step === 'choosing' && (
        <Dialog title={t('profiles.merge.which', { name: profile.name })} onClose={close}>
          {others.map((other) => (
            <Button key={other.id} kind="secondary" label={other.name} onPress={() => setStep(other)} />
          ))}
        </Dialog>
      )}
      {newer && <MergeDialog pair={{ older, newer }} name={profile.name} onClose={close} onMerging={onMerging} />}
    </>
  );
}
