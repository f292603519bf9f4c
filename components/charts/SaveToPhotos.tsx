import ImageDown from 'lucide-react-native/icons/image-down';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useSaveToPhotos } from '@/hooks/charts/use-save-to-photos';
import { useFormat } from '@/hooks/ui/use-format';
import { useScheme } from '@/hooks/ui/use-theme';
import { reportFileName } from '@/src/reports/file-names';

import { ChartCards } from './ChartCards';
import type { ChartProps } from './lines';
import { OutOfSight } from './OutOfSight';

const MARGIN = 16;

/** The picture is of a copy of the page, which has no buttons or hints and says whose readings these are. */
export function SaveToPhotos({ data, profile, width }: ChartProps & { width: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const scheme = useScheme();
  const copy = useRef<View>(null);
  const photo = useSaveToPhotos(copy, reportFileName(profile.name, data.window, 'png'));
  const settings = { label: t('reports.photos.openSettings'), run: photo.openSettings };
  return (
    <View className="gap-4">
      {photo.isDenied && <Banner kind="warning" message={t('reports.photos.denied')} action={settings} />}
      <Button
        kind="secondary"
        glyph={ImageDown}
        label={t('reports.photos.save')}
        busy={photo.isSaving}
        onPress={photo.save}
      />
      {photo.onCopyDrawn && (
        <OutOfSight scheme={scheme} width={width + 2 * MARGIN} onDrawn={photo.onCopyDrawn}>
          <View
            ref={copy}
            testID="charts-page"
            collapsable={false}
            className="gap-4 bg-page"
            style={{ padding: MARGIN }}
          >
            <View className="items-center">
              <Text variant="title">{profile.name}</Text>
              <Text variant="strong">{format.dayRange(data.window)}</Text>
            </View>
            <ChartCards still data={data} profile={profile} width={width} />
          </View>
        </OutOfSight>
      )}
    </View>
  );
}
