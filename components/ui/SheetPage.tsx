import X from 'lucide-react-native/icons/x';
import { createContext, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { ScrollView as SheetScrollView } from 'react-native-actions-sheet';

import { useIsLocked } from '@/hooks/lock/use-lock';

import { FormScroll } from './FormScroll';
import { IconButton } from './IconButton';
import { memoControl } from './memo-control';
import { Stowable } from './Stowable';
import { Text } from './Text';

interface LayoutProps {
  title: string;
  subtitle: string;
  onClose(): void;
  /** Each new value brings the top of the content into view. */
  scrollsToTopOn?: unknown;
}

interface Parts {
  footer: ReactNode;
  children: ReactNode;
}

// On a phone the sheet's pan takes the touch from any scroll view but its own, even with gestures off.
const SCROLLER = Platform.OS === 'web' ? undefined : SheetScrollView;

// The parts change at every key press, so they go round the layout.
const PartsContext = createContext<Parts>({ footer: null, children: null });
const Part = ({ name }: { name: keyof Parts }): ReactNode => use(PartsContext)[name];

const Layout = memoControl(function Layout({ title, subtitle, onClose, scrollsToTopOn }: LayoutProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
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
    </>
  );
});

/** A form inside a `Sheet`. */
export function SheetPage({
  isShown,
  footer,
  children,
  ...layout
}: LayoutProps & Parts & { isShown: boolean }): ReactNode {
  const isLocked = useIsLocked();
  return (
    <Stowable isStowed={!isShown || isLocked}>
      <PartsContext value={{ footer, children }}>
        <Layout {...layout} />
      </PartsContext>
    </Stowable>
  );
}
