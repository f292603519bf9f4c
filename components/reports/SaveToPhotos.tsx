import ImageDown from 'lucide-react-native/icons/image-down';
import type { ReactNode, RefObject } from 'react';
import type { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useSaveToPhotos } from '@/hooks/use-save-to-photos';
import { t } from '@/src/i18n';

export function SaveToPhotos({ page, fileName }: { page: RefObject<View | null>; fileName: string }): ReactNode {
  const { save, isSaving, isDenied, openSettings } = useSaveToPhotos(page, fileName);
  const settings = { label: t('reports.photos.openSettings'), run: openSettings };
  return (
    <>
      {isDenied && <Banner kind="warning" message={t('reports.photos.denied')} action={settings} />}
      <Button kind="secondary" glyph={ImageDown} label={t('reports.photos.save')} busy={isSaving} onPress={save} />
    </>
  );
}
