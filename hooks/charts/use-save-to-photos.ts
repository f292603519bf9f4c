import { type RefObject, useState } from 'react';
import { Linking, type View } from 'react-native';

import { useAction } from '@/hooks/storage/use-action';
import { useToast } from '@/hooks/ui/use-toast';
import { savePicture } from '@/services/photos/save-picture';
import { t } from '@/src/i18n';

interface PhotoSaving {
  save(): void;
  /** Set while a copy of the page is wanted; to be called once that is drawn. */
  onCopyDrawn?(): void;
  isSaving: boolean;
  isDenied: boolean;
  openSettings(): void;
}

export function useSaveToPhotos(copy: RefObject<View | null>, name: string): PhotoSaving {
  const { show, showFailure } = useToast();
  const [waiting, setWaiting] = useState<{ onCopyDrawn(): void }>();
  const saving = useAction(async () => {
    await new Promise<void>((onCopyDrawn) => setWaiting({ onCopyDrawn }));
    const result = copy.current && (await savePicture(copy.current, name).finally(() => setWaiting(undefined)));
    if (result === 'saved') show({ message: t('reports.photos.saved') });
    if (result === 'downloaded') show({ message: t('reports.outcome.downloaded', { file: name }) });
    return result;
  });

  return {
    save: () => void saving.run(),
    ...waiting,
    isSaving: saving.isBusy,
    isDenied: saving.result === 'denied',
    openSettings: () => void Linking.openSettings().catch(showFailure),
  };
}
