import X from 'lucide-react-native/icons/x';
import { createContext, type ReactNode, use, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions, type LayoutChangeEvent, Platform, View } from 'react-native';
import ActionSheet, { type ActionSheetRef, ScrollView as SheetScrollView } from 'react-native-actions-sheet';

import { useIsLocked } from '@/hooks/lock/use-lock';
import { usePalette } from '@/hooks/ui/use-theme';

import { FormScroll } from './FormScroll';
import { IconButton } from './IconButton';
import { memoControl } from './memo-control';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface FrameProps {
  title: string;
  subtitle: string;
  /** The sheet never closes itself: it is a route, and leaving the route removes it. */
  onClose(): void;
  /** Each new value brings the top of the content into view. */
  scrollsToTopOn?: unknown;
}

interface Parts {
  footer: ReactNode;
  children: ReactNode;
}

const SHAPE = { maxWidth: 560, borderTopLeftRadius: 20, borderTopRightRadius: 20 };
const WINDOW_RULER = { position: 'absolute', height: '100%' } as const;
const OPENING = { duration: 180, dampingRatio: 1 };
/** The slide starts with this much in view, which is the title and the first field. */
const SHOWN_AT_ONCE = 200;
// On a phone the sheet's pan takes the touch from any scroll view but its own, even with gestures off.
const SCROLLER = Platform.OS === 'web' ? undefined : SheetScrollView;

// The parts change at every key press. They go round the frame, which is costly to draw again.
const PartsContext = createContext<Parts>({ footer: null, children: null });
const Part = ({ name }: { name: keyof Parts }): ReactNode => use(PartsContext)[name];

/** The library places the sheet only when its own size changes, so each new window height adds or drops a pixel. */
function useNudge(): [isNudged: boolean, onWindowLayout: (event: LayoutChangeEvent) => void] {
  const [isNudged, setIsNudged] = useState(false);
  const lastHeight = useRef<number>(undefined);
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height !== (lastHeight.current ?? layout.height)) setIsNudged((was) => !was);
    lastHeight.current = layout.height;
  }
  return [isNudged, onLayout];
}

const Frame = memoControl(function Frame({ title, subtitle, onClose, scrollsToTopOn }: FrameProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isNudged, onWindowLayout] = useNudge();
  const actionSheet = useRef<ActionSheetRef>(null);
  useEffect(() => actionSheet.current?.show(), []);

  const sheet = (
    <ActionSheet
      ref={actionSheet}
      isModal={false}
      closable={false}
      overdrawEnabled={false}
      onTouchBackdrop={onClose}
      backdropProps={{ 'aria-hidden': true, tabIndex: -1 }}
      initialTranslateFactor={1 - SHOWN_AT_ONCE / Dimensions.get('window').height}
      ExtraOverlayComponent={<View onLayout={onWindowLayout} style={WINDOW_RULER} />}
      openAnimationConfig={OPENING}
      containerStyle={{ ...SHAPE, backgroundColor: palette.page }}
    >
      <View className="flex-row items-center pb-2 pl-4 pr-2 pt-3">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="title" heading={1}>
            {title}
          </Text>
          <Text variant="strong" tone="primary" numberOfLines={1} className="min-w-20 grow basis-0">
            {subtitle}
          </Text>
        </View>
        <IconButton label={t('common.close')} glyph={X} onPress={onClose} />
      </View>
      <FormScroll as={SCROLLER} scrollsToTopOn={scrollsToTopOn} style={{ flexShrink: 1 }} className="gap-4 px-4 pb-3">
        <Part name="children" />
      </FormScroll>
      <View className="gap-2 border-t border-divider px-4 py-2">
        <Part name="footer" />
      </View>
      {isNudged && <View className="h-px" />}
    </ActionSheet>
  );
  // On a phone the route is already a native modal; a browser needs one to hold the focus.
  if (Platform.OS !== 'web') return sheet;
  return (
    <Overlay label={title} onClose={onClose}>
      {sheet}
    </Overlay>
  );
});

/** Away while the app is locked, and opened afresh afterwards. The draft belongs to whoever renders the sheet. */
export function Sheet({ footer, children, ...frame }: FrameProps & Parts): ReactNode {
  if (useIsLocked()) return null;
  return (
    <PartsContext value={{ footer, children }}>
      <Frame {...frame} />
    </PartsContext>
  );
}
