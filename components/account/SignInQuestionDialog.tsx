import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnsentNote } from '@/components/sync/UnsentNote';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import type { WaitingSignIn } from '@/hooks/account/use-account';
import { useFormat } from '@/hooks/ui/use-format';
import { countsText } from '@/src/i18n/count-text';

type LogbookAnswer = Extract<Parameters<WaitingSignIn['answer']>[0], string>;

interface LogbookProps extends Omit<WaitingSignIn, 'answer'> {
  answer(answer: LogbookAnswer): void;
}

/** The first button of each question loses nothing. Adding another's logbook is not offered as the usual choice. */
function LogbookDialog({ question, email, answer, cancel }: LogbookProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Dialog title={t(`account.safekeeping.${question.about}.title`)} onClose={cancel}>
      {question.about === 'otherAccount' && (
        <>
          <Text>{t('account.safekeeping.otherAccount.body', { previous: question.previousEmail, email })}</Text>
          <UnsentNote count={question.unsent} email={question.previousEmail} />
          <Button kind="secondary" label={t('account.safekeeping.otherAccount.add')} onPress={() => answer('keep')} />
          <Button kind="danger" label={t('account.safekeeping.signOut.remove')} onPress={() => answer('remove')} />
        </>
      )}
      {question.about === 'ownLogbook' && (
        <>
          <Text>{t('account.safekeeping.ownLogbook.body', { email })}</Text>
          <Button label={t('account.safekeeping.ownLogbook.merge')} onPress={() => answer('keep')} />
          <Button
            kind="secondary"
            label={t('account.safekeeping.ownLogbook.useAccount')}
            onPress={() => answer('remove')}
          />
          <Button
            kind="danger"
            label={t('account.safekeeping.ownLogbook.useDevice')}
            onPress={() => answer('replaceAccount')}
          />
        </>
      )}
      {question.about === 'deletions' && (
        <>
          <Text>
            {t('account.safekeeping.deletions.body', { email, counts: countsText(question.counts, format, null) })}
          </Text>
          <Button label={t('account.safekeeping.deletions.keep')} onPress={() => answer('keep')} />
          <Button
            kind="danger"
            label={t('account.safekeeping.deletions.send')}
            onPress={() => answer('sendDeletions')}
          />
        </>
      )}
    </Dialog>
  );
}

export function SignInQuestionDialog({ question, ...waiting }: WaitingSignIn): ReactNode {
  const { t } = useTranslation();
  const [wasOwn, setWasOwn] = useState<boolean>();
  if (question.about !== 'earlierAccount') return <LogbookDialog {...waiting} question={question} />;

  const { next } = question;
  const finish = (isOwn: boolean, answer: LogbookAnswer = 'keep'): void =>
    waiting.answer(isOwn ? { afterClaiming: answer } : answer);
  if (next && wasOwn !== undefined)
    return <LogbookDialog {...waiting} question={next} answer={(answer) => finish(wasOwn, answer)} />;

  const reply = next ? setWasOwn : finish;
  return (
    <Dialog title={t('account.safekeeping.earlierAccount.title')} onClose={waiting.cancel}>
      <Text>{t('account.safekeeping.earlierAccount.body', { email: waiting.email })}</Text>
      <Button kind="secondary" label={t('account.safekeeping.earlierAccount.leave')} onPress={() => reply(false)} />
      <Button kind="secondary" label={t('account.safekeeping.earlierAccount.claim')} onPress={() => reply(true)} />
    </Dialog>
  );
}
