import { type Action, addListener, initial, setItems } from 'expo-quick-actions';
import { Platform } from 'react-native';

import { createSignal } from '@/services/signal';
import { t } from '@/src/i18n';

const IDS = ['add', 'charts'] as const;
const IOS_ICONS = { add: 'add', charts: 'symbol:chart.xyaxis.line' };

export type QuickAction = (typeof IDS)[number];

const known = (action: Action | undefined): QuickAction | null => IDS.find((id) => id === action?.id) ?? null;

/** The action last pressed, or the one that launched the app, until whoever follows it clears it. */
export const pendingQuickAction = createSignal(known(initial));

/** Puts the actions on the app's icon, and listens until the result is called. */
export function offerQuickActions(): () => void {
  const items = IDS.map((id) => ({
    id,
    title: t(`device.quickActions.${id}`),
    icon: Platform.OS === 'ios' ? IOS_ICONS[id] : null,
  }));
  // Some launchers refuse, and the app is whole without them.
  setItems(items).catch(() => undefined);
  const subscription = addListener((action) => pendingQuickAction.set(known(action)));
  return () => subscription.remove();
}
