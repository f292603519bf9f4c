import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, View } from 'react-native';

import { Button } from './Button';
import { FormScroll } from './FormScroll';
import { Overlay } from './Overlay';
import { Text } from './Text';

const FILL = { flex: 1 };

interface DialogProps {
  title: string;
  onClose(): void;
  closeLabel?: string;
  children: ReactNode;
}

/** Shown for as long as it is rendered. */
export function Dialog({ title, onClose, closeLabel, children }: DialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Overlay label={title} onClose={onClose}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0 bg-scrim" />
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={FILL}>
        <View pointerEvents="box-none" className="flex-1 items-center justify-center px-4 py-12">
          <View className="max-h-full w-full max-w-dialog rounded-2xl border border-divider bg-card">
            <FormScroll className="gap-3 p-5">
              <Text variant="title" heading={1}>
                {title}
              </Text>
              {children}
              <Button kind="quiet" label={closeLabel ?? t('common.cancel')} onPress={onClose} />
            </FormScroll>
          </View>
        </View>
      </KeyboardAvoidingView>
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
