import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { t } from '@/src/i18n';

import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  title: string;
  onClose(): void;
  closeLabel?: string;
  children: ReactNode;
}

/** Shown for as long as it is rendered. */
export function Dialog({ title, onClose, closeLabel = t('common.cancel'), children }: DialogProps): ReactNode {
  return (
    <Overlay label={title} onClose={onClose}>
      <View className="flex-1 items-center justify-center bg-scrim px-4 py-12">
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
        <View className="max-h-full w-full max-w-dialog rounded-2xl border border-divider bg-card">
          <ScrollView>
            <View className="gap-3 p-5">
              <Text variant="title" heading={1}>
                {title}
              </Text>
              {children}
              <Button kind="quiet" label={closeLabel} onPress={onClose} />
            </View>
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}

interface ConfirmProps extends Omit<DialogProps, 'children'> {
  body: string;
  confirmLabel: string;
  onConfirm(): void;
}

/** Asks before something is destroyed. */
export function ConfirmDialog({ body, confirmLabel, onConfirm, ...dialog }: ConfirmProps): ReactNode {
  return (
    <Dialog {...dialog}>
      <Text className="mb-1">{body}</Text>
      <Button kind="danger" label={confirmLabel} onPress={onConfirm} />
    </Dialog>
  );
}
