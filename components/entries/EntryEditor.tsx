import { useIsFocused } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MomentFields } from '@/components/readings/MomentFields';
import { Button } from '@/components/ui/Button';
import { Segments } from '@/components/ui/Choices';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { SaveBar } from '@/components/ui/SaveBar';
import { Sheet } from '@/components/ui/Sheet';
import { SheetPage } from '@/components/ui/SheetPage';
import { TextField } from '@/components/ui/TextField';
import { useEntryForm } from '@/hooks/entries/use-entry-form';
import { goBack, useLeaveGuard } from '@/hooks/forms/use-leave-guard';
import { A1C_UNITS, a1cScales } from '@/src/domain/entries/a1c';
import { weightScales } from '@/src/domain/readings/units';
import { type LogEntry, MAX_NOTE_LENGTH, type Profile } from '@/src/validators/records';

export function EntryEditor({ profile, entry }: { profile: Profile; entry?: LogEntry }): ReactNode {
  const { t } = useTranslation();
  const form = useEntryForm(profile, entry);
  const guard = useLeaveGuard(form.isDirty);
  const { values, errors, set, remove } = form;
  const typedInto = (field: 'weight' | 'a1c' | 'note') => ({
    value: values[field],
    error: errors[field],
    onChangeText: (text: string) => set(field, text),
  });
  const title = t(entry ? 'entries.editTitle' : 'entries.addTitle');
  const isShown = useIsFocused();
  return (
    <Sheet label={title} isShown={isShown} onClose={goBack}>
      <SheetPage
        isShown={isShown}
        title={title}
        subtitle={t('readings.editor.forProfile', { name: profile.name })}
        onClose={goBack}
        footer={<SaveBar form={form} onSaved={guard.leave} />}
      >
        <TextField
          inputMode="decimal"
          label={t('entries.field.weight', { unit: weightScales[form.profile.weightSystem].symbol })}
          {...typedInto('weight')}
        />
        <View className="gap-2">
          <TextField
            inputMode="decimal"
            label={t('entries.field.a1c', { unit: a1cScales[values.a1cUnit].symbol })}
            {...typedInto('a1c')}
          />
          <Segments
            paired
            label={t('entries.field.a1cUnit')}
            options={A1C_UNITS.map((value) => ({ value, label: a1cScales[value].symbol }))}
            value={values.a1cUnit}
            onChange={(unit) => set('a1cUnit', unit)}
          />
        </View>
        <TextField
          multiline
          label={t('entries.field.note')}
          hint={t('readings.editor.noteLength', { length: values.note.length, max: MAX_NOTE_LENGTH })}
          {...typedInto('note')}
        />
        <MomentFields values={values} errors={errors} onChange={set} />
        {remove && (
          <Button
            kind="danger"
            glyph={Trash}
            label={t('common.delete')}
            onPress={() => {
              guard.leave();
              remove();
            }}
          />
        )}
        <DiscardDialog guard={guard} />
      </SheetPage>
    </Sheet>
  );
}
