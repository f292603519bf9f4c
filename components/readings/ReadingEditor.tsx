import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SaveBar } from '@/components/ui/SaveBar';
import { SheetPage } from '@/components/ui/SheetPage';
import { useIsLocked } from '@/hooks/lock/use-lock';
import { editorControls, type EditorForm } from '@/hooks/readings/use-editor-forms';
import { useReadingActions } from '@/hooks/readings/use-reading-actions';
import { useReadingForm } from '@/hooks/readings/use-reading-form';
import { useIsTextLarge } from '@/hooks/ui/use-large-text';
import type { Cell } from '@/src/domain/sheet/cells';

import { GlucoseField } from './GlucoseField';
import { CurrentCell, LastSavedAndSkip } from './PaperLog';
import { ReadingFields } from './ReadingFields';
import { TwinDialog } from './TwinDialog';

export interface ReadingEditorProps extends Omit<EditorForm, 'key' | 'isDone'> {
  formKey: string;
}

/** The form of one opening. It may be drawn ahead, but is never used twice, so nothing of an earlier one can stay. */
export function ReadingEditor({ formKey, stage, profile, reading, cell }: ReadingEditorProps): ReactNode {
  const { t } = useTranslation();
  const form = useReadingForm(profile, reading, cell, stage !== 'ahead');
  useLayoutEffect(() => editorControls.setDirty(formKey, form.isDirty), [formKey, form.isDirty]);
  const leave = (): void => editorControls.end(formKey);
  const { remove } = useReadingActions(profile);
  const glucoseInput = useRef<TextInput>(null);
  const isLocked = useIsLocked();
  const takesFocus = stage === 'shown' && !isLocked && !reading;
  useEffect(() => {
    if (takesFocus) glucoseInput.current?.focus();
  }, [takesFocus]);
  const isTextLarge = useIsTextLarge();
  const hasContinued = form.lastSaved !== null;
  const isFillingSheet = cell !== undefined || hasContinued;
  const canContinue = form.cell !== undefined && form.nextCell !== null;

  const save = (): void => void form.submit().then((isSaved) => isSaved && leave());
  const finish = (): void => (hasContinued && !form.isDirty ? leave() : save());
  async function saveAndContinue(): Promise<void> {
    const outcome = await form.submitAndContinue();
    if (outcome === 'ended') leave();
    if (outcome === 'continued') glucoseInput.current?.focus();
  }
  function moveTo(to: Cell): void {
    form.moveTo(to);
    glucoseInput.current?.focus();
  }
  const labels = {
    next: t('readings.entry.saveAndNext'),
    end: t(hasContinued ? 'readings.entry.done' : 'common.save'),
  };
  const [main, other] = canContinue && isFillingSheet ? (['next', 'end'] as const) : (['end', 'next'] as const);
  const run = (action: keyof typeof labels): void => (action === 'next' ? void saveAndContinue() : finish());
  const otherButton = canContinue && <Button grow kind="secondary" label={labels[other]} onPress={() => run(other)} />;

  const { glucose, ...otherValues } = form.values;
  return (
    <SheetPage
      isShown={stage === 'shown'}
      title={t(reading ? 'readings.editor.editTitle' : 'readings.editor.addTitle')}
      subtitle={t('readings.editor.forProfile', { name: profile.name })}
      onClose={() => editorControls.close(formKey)}
      scrollsToTopOn={form.lastSaved}
      footer={
        <SaveBar form={form} label={labels[main]} onPress={() => run(main)}>
          {/* With large text, a second button would leave no room for the value above the keyboard. */}
          {!isTextLarge && otherButton}
        </SaveBar>
      }
    >
      {isFillingSheet && <CurrentCell form={form} onMove={moveTo} />}
      <GlucoseField
        ref={glucoseInput}
        value={glucose}
        unit={form.profile.glucoseUnit}
        band={form.band}
        error={form.errors.glucose}
        onChange={(text) => form.set('glucose', text)}
        onSubmit={() => run(main)}
        onSwitchUnit={form.switchUnit}
      />
      {isFillingSheet && <LastSavedAndSkip form={form} onMove={moveTo} />}
      {isTextLarge && otherButton}
      <ReadingFields
        {...otherValues}
        errors={form.errors}
        profile={form.profile}
        reading={form.reading}
        otherMinute={form.otherMinute}
        onChange={form.set}
      />
      {reading && (
        <Button
          kind="danger"
          glyph={Trash}
          label={t('common.delete')}
          onPress={() => {
            leave();
            remove(reading);
          }}
        />
      )}
      {stage === 'shown' && form.twinQuestion && <TwinDialog {...form.twinQuestion} unit={form.profile.glucoseUnit} />}
    </SheetPage>
  );
}
