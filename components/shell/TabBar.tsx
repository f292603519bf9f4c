import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FileText from 'lucide-react-native/icons/file-text';
import Menu from 'lucide-react-native/icons/menu';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const TABS = [
  { route: 'index', name: 'logs', glyph: NotebookText },
  { route: 'charts', name: 'charts', glyph: ChartLine },
  { route: 'reports', name: 'reports', glyph: FileText },
  { route: 'more', name: 'more', glyph: Menu },
] as const;

type TabProps = (typeof TABS)[number] & { isCurrent: boolean; navigation: BottomTabBarProps['navigation'] };

// The navigator draws its bar three times for each change of tab.
const Tab = memo(function Tab({ route, name, glyph, isCurrent, navigation }: TabProps): ReactNode {
  const { t } = useTranslation();
  const tone = isCurrent ? 'primary' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-selected={isCurrent}
      onPress={() => navigation.navigate(route)}
      className={`min-h-14 min-w-14 shrink grow items-center justify-center border-t-2 py-1 active:opacity-60 ${isCurrent ? 'border-primary' : 'border-transparent'}`}
    >
      <Icon glyph={glyph} tone={tone} />
      <Text variant="tab" tone={tone} numberOfLines={1} maxFontSizeMultiplier={2} className="max-w-full px-0.5">
        {t(`common.tabs.${name}`)}
      </Text>
    </Pressable>
  );
});

/** The stock bar has a fixed height, which clips large text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const current = state.routes[state.index].name;
  return (
    <View role="navigation" className="border-t border-divider bg-card" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" aria-label={t('common.tabs.label')} className="w-full max-w-form flex-row self-center">
        {TABS.map((tab) => (
          <Tab key={tab.route} {...tab} isCurrent={tab.route === current} navigation={navigation} />
        ))}
      </View>
    </View>
  );
}
