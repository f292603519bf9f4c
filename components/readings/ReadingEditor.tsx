import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { StoredRecord } from '@/components/logs/StoredRecord';
import { Button } from '@/components/ui/Button';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { SaveBar } from '@/components/ui/SaveBar';
import { Sheet } from '@/components/ui/Sheet';
import { goBack, useLeaveGuard } from '@/hooks/forms/use-leave-guard';
import type { ReadingRequest } from '@/hooks/logs/open-editors';
import { useReadingActions } from '@/hooks/readings/use-reading-actions';
import { useReadingForm } from '@/hooks/readings/use-reading-form';
import { useIsTextLarge } from '@/hooks/ui/use-large-text';
import type { Cell } from '@/src/domain/sheet/cells';
import type { Profile, Reading } from '@/src/validators/records';

import { GlucoseField } from './GlucoseField';
import { CurrentCell, LastSavedAndSkip } from './PaperLog';
import { ReadingFields } from './ReadingFields';
import { TwinDialog } from './TwinDialog';

function Editor({ profile, reading, cell }: { profile: Profile; reading?: Reading; cell?: Cell }): ReactNode {
  const { t } = useTranslation();
  const form = useReadingForm(profile, reading, cell);
  const guard = useLeaveGuard(form.isDirty);
  const { remove } = useReadingActions(profile);
  const glucoseInput = useRef<TextInput>(null);
  const isTextLarge = useIsTextLarge();
  const hasContinued = form.lastSaved !== null;
  const isFillingSheet = cell !== undefined || hasContinued;
  const canContinue = form.cell !== undefined && form.nextCell !== null;

  const save = (): void => void form.submit().then((isSaved) => isSaved && guard.leave());
  const finish = (): void => (hasContinued && !form.isDirty ? guard.leave() : save());
  async function saveAndContinue(): Promise<void> {
    const outcome = await form.submitAndContinue();
    if (outcome === 'ended') guard.leave();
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
    <Sheet
      title={t(reading ? 'readings.editor.editTitle' : 'readings.editor.addTitle')}
      subtitle={t('readings.editor.forProfile', { name: profile.name })}
      onClose={goBack}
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
        autoFocus={!reading}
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

export function ReadingEditor({ profile, id, cell }: ReadingRequest): ReactNode {
  if (!id) return <Editor key={JSON.stringify([profile.id, cell])} profile={profile} cell={cell} />;
  return (
    <StoredRecord key={id} kind="readings" profileId={profile.id} id={id}>
      {(reading) => <Editor profile={profile} reading={reading} />}
    </StoredRecord>
  );
}
