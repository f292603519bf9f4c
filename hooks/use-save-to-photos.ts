import type { RefObject } from 'react';
import { Linking, type View } from 'react-native';

import { savePicture } from '@/services/photos/save-picture';
import { t } from '@/src/i18n';

import { useAction } from './use-action';
import { useToast } from './use-toast';

interface PhotoSaving {
  save(): void;
  isSaving: boolean;
  isDenied: boolean;
  openSettings(): void;
}

export function useSaveToPhotos(page: RefObject<View | null>, name: string): PhotoSaving {
  const { show, showFailure } = useToast();
  const saving = useAction(async () => {
    const result = page.current && (await savePicture(page.current, name));
    if (result === 'saved') show({ message: t('reports.photos.saved') });
    if (result === 'downloaded') show({ message: t('reports.outcome.downloaded', { file: name }) });
    return result;
  });

  return {
    save: () => void saving.run(),
    isSaving: saving.isBusy,
    isDenied: saving.result === 'denied',
    openSettings: () => void Linking.openSettings().catch(showFailure),
  };
}
