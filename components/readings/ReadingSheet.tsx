import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import { useKeptForDraft } from '@/hooks/forms/use-drafts';
import { useProfiles } from '@/hooks/profiles/use-profiles';
import { editorControls, useEditorForms } from '@/hooks/readings/use-editor-forms';

import { ReadingEditor, type ReadingEditorProps } from './ReadingEditor';

/** Takes the person from the store, whatever version of them the opener had. */
const Form = memo(function Form({
  profileId,
  ...editor
}: Omit<ReadingEditorProps, 'profile'> & { profileId: string }): ReactNode {
  const profile = useKeptForDraft(useProfiles().find(({ id }) => id === profileId));
  return profile && <ReadingEditor profile={profile} {...editor} />;
});

/** The reading editor. It stays mounted, with the next form already drawn, so that a tap has only to show it. */
export function ReadingSheet(): ReactNode {
  const { t } = useTranslation();
  const forms = useEditorForms();
  const shown = forms.find(({ stage }) => stage === 'shown');
  return (
    <Sheet
      label={t(shown?.reading ? 'readings.editor.editTitle' : 'readings.editor.addTitle')}
      isShown={shown !== undefined}
      isLeaving={shown?.isDone}
      onClose={() => shown && editorControls.close(shown.key)}
    >
      {forms.map(({ key, profile, reading, cell, stage }) => (
        <Form key={key} formKey={key} profileId={profile.id} reading={reading} cell={cell} stage={stage} />
      ))}
    </Sheet>
  );
}
