import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Form } from '@/hooks/forms/use-form';
import { useLeaveGuard } from '@/hooks/forms/use-leave-guard';
import { useToast } from '@/hooks/ui/use-toast';

import { Button } from './Button';
import { ConfirmDialog } from './Dialog';
import { DiscardDialog } from './DiscardDialog';
import { SaveBar } from './SaveBar';
import { Screen } from './Screen';

interface Props<Values> {
  title: string;
  form: Form<Values>;
  /** Adds a delete button that asks first. */
  deletion?: { label: string; title: string; body: string; run(): Promise<void> };
  /** Says what saving will do. */
  aboveSave?: ReactNode;
  children: ReactNode;
}

/** A page that edits one thing: it goes back once saved, and asks before typed text is lost. */
export function FormScreen<Values>({ title, form, deletion, aboveSave, children }: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const guard = useLeaveGuard(form.isDirty);
  const { showFailure } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen
      title={title}
      footer={
        <>
          {aboveSave}
          <SaveBar form={form} onSaved={guard.leave} />
        </>
      }
    >
      {children}
      {deletion && <Button kind="danger" glyph={Trash} label={deletion.label} onPress={() => setIsConfirming(true)} />}
      {deletion && isConfirming && (
        <ConfirmDialog
          title={deletion.title}
          body={deletion.body}
          confirmLabel={t('common.delete')}
          onClose={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            guard.leave();
            deletion.run().catch(showFailure);
          }}
        />
      )}
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
