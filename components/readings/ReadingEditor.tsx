import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { SaveBar } from '@/components/ui/SaveBar';
import { Sheet } from '@/components/ui/Sheet';
import { goBack, useLeaveGuard } from '@/hooks/forms/use-leave-guard';
import { useReadingActions } from '@/hooks/readings/use-reading-actions';
import { useReadingForm } from '@/hooks/readings/use-reading-form';
import { useIsTextLarge } from '@/hooks/ui/use-large-text';
import type { Profile, Reading } from '@/src/validators/records';

import { GlucoseField } from './GlucoseField';
import { PaperLogBar } from './PaperLogBar';
import { NextEntryButton, ReadingFields } from './ReadingFields';
import { TwinDialog } from './TwinDialog';

export function ReadingEditor({ profile, reading }: { profile: Profile; reading?: Reading }): ReactNode {
  const { t } = useTranslation();
  const form = useReadingForm(profile, reading);
  const guard = useLeaveGuard(form.isDirty);
  const { remove } = useReadingActions(profile);
  const glucoseInput = useRef<TextInput>(null);
  const isPaperLog = form.lastSaved !== null;
  // With large text, a second button would leave no room for the value above the keyboard.
  const isNextInFooter = !useIsTextLarge() && isPaperLog;

  const save = (): void => void form.submit().then((isSaved) => isSaved && guard.leave());
  const saveAndContinue = (): void =>
    void form.submitAndContinue().then((isSaved) => isSaved && glucoseInput.current?.focus());
  const { glucose, ...otherValues } = form.values;
  return (
    <Sheet
      title={t(reading ? 'readings.editor.editTitle' : 'readings.editor.addTitle')}
      subtitle={t('readings.editor.forProfile', { name: profile.name })}
      onClose={goBack}
      scrollsToTopOn={form.lastSaved}
      footer={
        <SaveBar form={form} onSaved={guard.leave}>
          {isNextInFooter && <NextEntryButton onPress={saveAndContinue} />}
        </SaveBar>
      }
    >
      {form.lastSaved !== null && <PaperLogBar form={form} lastSaved={form.lastSaved} />}
      <GlucoseField
        ref={glucoseInput}
        value={glucose}
        unit={form.profile.glucoseUnit}
        band={form.band}
        error={form.errors.glucose}
        autoFocus={!reading}
        onChange={(text) => form.set('glucose', text)}
        onSubmit={isPaperLog ? saveAndContinue : save}
      />
      <ReadingFields
        {...otherValues}
        errors={form.errors}
        profile={form.profile}
        reading={form.reading}
        onChange={form.set}
        onNextEntry={reading || isNextInFooter ? undefined : saveAndContinue}
      />
      {reading && (
        <Button
          kind="danger"
          glyph={Trash}
          label={t('common.delete')}
          onPress={() => {
            guard.leave();
            remove(reading);
          }}
        />
      )}
      {form.twinQuestion && <TwinDialog {...form.twinQuestion} unit={form.profile.glucoseUnit} />}
      <DiscardDialog guard={guard} />
    </Sheet>
  );
}
