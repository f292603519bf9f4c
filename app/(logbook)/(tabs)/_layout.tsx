import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { TabBar } from '@/components/shell/TabBar';

// A phone detaches the tabs that are behind. A browser would go on styling, laying out and painting them.
const BEHIND: object | undefined = Platform.select({ web: { contentVisibility: 'hidden' } });

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={({ route, navigation }) => {
        const { routes, index } = navigation.getState();
        return { headerShown: false, sceneStyle: routes[index].key === route.key ? undefined : BEHIND };
      }}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
