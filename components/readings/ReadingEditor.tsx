import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Button } from '@/components/ui/Button';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { Pending } from '@/components/ui/Pending';
import { SaveBar } from '@/components/ui/SaveBar';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { goBack, useLeaveGuard } from '@/hooks/use-leave-guard';
import { useReadingActions } from '@/hooks/use-reading-actions';
import { useReading, useReadingForm } from '@/hooks/use-reading-form';
import { t } from '@/src/i18n';
import type { Profile, Reading } from '@/src/validators/records';

import { ReadingFields } from './ReadingFields';

export function ReadingEditor({ profile, reading }: { profile: Profile; reading?: Reading }): ReactNode {
  const form = useReadingForm(profile, reading);
  const guard = useLeaveGuard(form.isDirty);
  const { remove } = useReadingActions(profile);
  return (
    <Sheet
      title={t(reading ? 'readings.editor.editTitle' : 'readings.editor.addTitle')}
      subtitle={t('readings.editor.forProfile', { name: profile.name })}
      onClose={goBack}
      footer={<SaveBar form={form} onSaved={guard.leave} />}
    >
      <ReadingFields
        form={form}
        isNew={!reading}
        onSubmit={() => void form.submit().then((isSaved) => isSaved && guard.leave())}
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
      <DiscardDialog guard={guard} />
    </Sheet>
  );
}

export function StoredReadingEditor({ profile, id }: { profile: Profile; id: string }): ReactNode {
  const reading = useReading(profile.id, id);
  if (reading.status === 'loading') return null;
  if (reading.status === 'ready')
    return reading.data ? <ReadingEditor profile={profile} reading={reading.data} /> : <NotFoundScreen />;
  return (
    <Screen title={t('readings.editor.editTitle')}>
      <Pending state={reading} />
    </Screen>
  );
}
