import { createContext, type ReactNode, use, useEffect, useRef, useState } from 'react';
import { Dimensions, type LayoutChangeEvent, View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';

import { useIsLocked } from '@/hooks/lock/use-lock';
import { useCountAsOpen } from '@/hooks/ui/use-open-overlays';
import { useShieldOnChange } from '@/hooks/ui/use-tap-shield';
import { usePalette } from '@/hooks/ui/use-theme';

import { memoControl } from './memo-control';
import { SheetLayer, type SheetLayerProps } from './SheetLayer';

const SHAPE = { maxWidth: 560, borderTopLeftRadius: 20, borderTopRightRadius: 20 };
const WINDOW_RULER = { position: 'absolute', height: '100%' } as const;
const OPENING = { duration: 180, dampingRatio: 1 };
/** The slide starts with this much in view, which is the title and the first field. */
const SHOWN_AT_ONCE = 200;

// What the sheet holds goes round the frame, which is costly to draw again.
const ContentContext = createContext<ReactNode>(null);
const Content = (): ReactNode => use(ContentContext);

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

const Frame = memoControl(function Frame({ onClose }: { onClose(): void }): ReactNode {
  const palette = usePalette();
  const [isNudged, onWindowLayout] = useNudge();
  const actionSheet = useRef<ActionSheetRef>(null);
  useEffect(() => actionSheet.current?.show(), []);
  return (
    <ActionSheet
      ref={actionSheet}
      isModal={false}
      // So it also lets every Back press pass.
      closable={false}
      overdrawEnabled={false}
      onTouchBackdrop={onClose}
      backdropProps={{ 'aria-hidden': true, tabIndex: -1 }}
      initialTranslateFactor={1 - SHOWN_AT_ONCE / Dimensions.get('window').height}
      ExtraOverlayComponent={<View onLayout={onWindowLayout} style={WINDOW_RULER} />}
      openAnimationConfig={OPENING}
      containerStyle={{ ...SHAPE, backgroundColor: palette.page }}
    >
      <Content />
      {isNudged && <View className="h-px" />}
    </ActionSheet>
  );
});

function Presence(): null {
  useShieldOnChange();
  useCountAsOpen();
  return null;
}

/**
 * Holds a `SheetPage`, or several of which one is shown. It never closes itself. While it is hidden, which it also is
 * under the lock, its pages stay mounted and it waits where its slide starts.
 */
export function Sheet({ isShown, children, ...layer }: SheetLayerProps): ReactNode {
  const isLocked = useIsLocked();
  const content = (
    <>
      {children}
      {!isShown && <View style={{ height: SHOWN_AT_ONCE }} />}
    </>
  );
  return (
    <ContentContext value={content}>
      <SheetLayer {...layer} isShown={isShown && !isLocked}>
        <Frame onClose={layer.onClose} />
      </SheetLayer>
      {isShown && <Presence />}
    </ContentContext>
  );
}
