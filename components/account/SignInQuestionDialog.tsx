import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import type { WaitingSignIn } from '@/hooks/account/use-account';
import { useFormat } from '@/hooks/ui/use-format';
import { countsText } from '@/src/i18n/count-text';

import { RemoveLogbookDialog } from './RemoveLogbookDialog';

/** The first button of each question loses nothing. Adding another account's logbook is not the usual choice. */
export function SignInQuestionDialog({ question, email, isNew, answer, cancel }: WaitingSignIn): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [isRemoving, setIsRemoving] = useState(false);
  if (isRemoving) {
    return <RemoveLogbookDialog isSigningIn onRemove={() => answer('remove')} onClose={() => setIsRemoving(false)} />;
  }
  if (question.about === 'deletions') {
    return (
      <Dialog title={t('account.safekeeping.deletions.title')} onClose={cancel}>
        <Text>
          {t('account.safekeeping.deletions.body', { email, counts: countsText(question.counts, format, null) })}
        </Text>
        <Button label={t('account.safekeeping.deletions.keep')} onPress={() => answer('keep')} />
        <Button kind="danger" label={t('account.safekeeping.deletions.send')} onPress={() => answer('sendDeletions')} />
      </Dialog>
    );
  }
  const { names, counts, ownerEmail } = question;
  return (
    <Dialog title={t('account.adoption.title')} onClose={cancel}>
      <Text variant="strong">{names.join(', ')}</Text>
      <Text>{t('account.adoption.body', { email, counts: countsText({ ...counts, profiles: 0 }, format) })}</Text>
      {ownerEmail && <Text>{t('account.adoption.owner', { email: ownerEmail })}</Text>}
      <Button
        kind={ownerEmail ? 'secondary' : 'primary'}
        label={t('account.adoption.add')}
        onPress={() => answer('keep')}
      />
      <Button kind="secondary" label={t('account.removal.open')} onPress={() => setIsRemoving(true)} />
      {!isNew && !ownerEmail && (
        <>
          <Text variant="small" tone="muted">
            {t('account.adoption.replaceHint')}
          </Text>
          <Button kind="danger" label={t('account.adoption.replace')} onPress={() => answer('replaceAccount')} />
        </>
      )}
    </Dialog>
  );
}
