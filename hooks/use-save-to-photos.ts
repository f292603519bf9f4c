import { type RefObject, useState } from 'react';
import { Linking, type View } from 'react-native';

import { savePicture } from '@/services/photos/save-picture';
import { t } from '@/src/i18n';

import { useToast } from './use-toast';

interface PhotoSaving {
  save(): void;
  isSaving: boolean;
  isDenied: boolean;
  openSettings(): void;
}

export function useSaveToPhotos(page: RefObject<View | null>, name: string): PhotoSaving {
  const { show, showFailure } = useToast();
  const [isSaving, setIsSaving] = useState(false);
  const [isDenied, setIsDenied] = useState(false);

  async function save(): Promise<void> {
    if (!page.current) return;
    const result = await savePicture(page.current, name);
    setIsDenied(result === 'denied');
    if (result === 'saved') show({ message: t('reports.photos.saved') });
    if (result === 'downloaded') show({ message: t('reports.outcome.downloaded', { file: name }) });
  }

  return {
    save() {
      setIsSaving(true);
      void save()
        .catch(showFailure)
        .finally(() => setIsSaving(false));
    },
    isSaving,
    isDenied,
    openSettings: () => void Linking.openSettings().catch(showFailure),
  };
}
