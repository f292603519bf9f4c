import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLocked } from '@/hooks/lock/use-lock';
import { useShieldOnChange } from '@/hooks/ui/use-tap-shield';
import { useTextScale } from '@/hooks/ui/use-text-scale';
import { useCurrentToast, useToast } from '@/hooks/ui/use-toast';

import { IconButton } from './IconButton';
import { Text } from './Text';

const PLAIN_MS = 4000;
const WITH_ACTION_MS = 12_000;

/** Shows the latest toast, clear of the tab bar and the main button. An error stays until dismissed. */
export function ToastHost(): ReactNode {
  const { t } = useTranslation();
  const current = useCurrentToast();
  // A toast can name a reading, so it waits for the unlock.
  const toast = useIsLocked() ? null : current;
  const { dismiss } = useToast();
  const bottom = useSafeAreaInsets().bottom + 104 + 28 * useTextScale();
  useShieldOnChange(toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.isError || toast.stays) return;
    const timer = setTimeout(dismiss, toast.action ? WITH_ACTION_MS : PLAIN_MS);
    return () => clearTimeout(timer);
  }, [toast, dismiss]);

  const actions = [toast?.action ?? [], toast?.otherActions ?? []].flat();
  return (
    <View role="status" pointerEvents="box-none" className="absolute inset-x-0 items-center px-4" style={{ bottom }}>
      {toast && (
        <View className="w-full max-w-dialog flex-row items-center rounded-xl bg-ink py-1 pl-4 pr-1">
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
            <Text tone="page" className="shrink py-1">
              {toast.message}
            </Text>
            {actions.map((action) => (
              <Pressable
                key={action.label}
                role="button"
                className="min-h-11 min-w-11 shrink justify-center active:opacity-60"
                onPress={() => {
                  dismiss();
                  action.run();
                }}
              >
                <Text variant="button" tone="page" className="underline">
                  {action.label}
                </Text>
              </Pressable>
            ))}
          </View>
          <IconButton label={t('common.dismiss')} glyph={X} tone="page" onPress={dismiss} />
        </View>
      )}
    </View>
  );
}
