import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/hooks/forms/use-leave-guard';
import { useTextScale } from '@/hooks/ui/use-text-scale';

import { FormScroll } from './FormScroll';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenProps {
  title: string;
  /** A tab sits above the tab bar; a page has a back button; a root has neither, nor has a modal, which fills an Overlay. */
  kind?: 'tab' | 'page' | 'root' | 'modal';
  headerEnd?: ReactNode;
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  /** The child is a list that scrolls by itself. */
  holdsList?: boolean;
  wide?: boolean;
  children: ReactNode;
}

const MIN_END_WIDTH = 120;

export function Screen({ title, kind = 'page', headerEnd, footer, holdsList, wide, children }: ScreenProps): ReactNode {
  const { t, i18n } = useTranslation();
  const insets = useSafeAreaInsets();
  const textScale = Math.min(useTextScale(), 2.5);
  const isLandmark = kind !== 'modal';
  const column = `w-full self-center ${wide ? 'max-w-wide' : 'max-w-form'}`;
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View className="flex-1 bg-page" style={{ paddingBottom: kind === 'tab' ? 0 : insets.bottom }}>
      <View
        role={isLandmark ? 'banner' : undefined}
        className="bg-primary"
        style={{ ...sides, paddingTop: insets.top }}
      >
        <View
          className={`min-h-14 flex-row flex-wrap content-center items-center gap-x-2 py-1 pr-3 ${kind === 'page' ? 'pl-1' : 'pl-4'} ${column}`}
        >
          {kind === 'page' && (
            <IconButton label={t('common.back')} glyph={ArrowLeft} tone="onPrimary" onPress={goBack} />
          )}
          <Text variant="title" tone="onPrimary" heading={1} className={headerEnd ? 'max-w-full' : 'flex-1'}>
            {title}
          </Text>
          {/* It takes the room that is left, so that a long name is cut short and only large text adds a line. */}
          {headerEnd && (
            <View className="grow basis-0 items-end pl-2" style={{ minWidth: MIN_END_WIDTH * textScale }}>
              {headerEnd}
            </View>
          )}
        </View>
      </View>
      {/* Drawn afresh in a new language, with whatever it has worded and kept. */}
      <KeyboardAvoidingView
        key={i18n.language}
        role={isLandmark ? 'main' : undefined}
        behavior="padding"
        style={{ ...sides, flex: 1 }}
      >
        {holdsList ? (
          <View className={`flex-1 ${column}`}>{children}</View>
        ) : (
          <FormScroll
            contentContainerStyle={{ flexGrow: 1 }}
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            className={`grow gap-4 p-4 ${column}`}
          >
            {children}
          </FormScroll>
        )}
        {footer && <View className={`gap-2 px-4 py-2 ${column}`}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}
