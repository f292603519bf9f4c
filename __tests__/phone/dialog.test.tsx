import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, ScrollView } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import '@/src/i18n';

jest.mock('@/hooks/lock/use-lock', () => ({ useIsLocked: () => false }));
jest.mock('@/components/lock/Cover', () => ({ Cover: () => null }));

test('a dialog makes room for the keyboard, and its buttons take the first tap while it is up', async () => {
  render(<Dialog title="Password" onClose={jest.fn()} />);
  const [frame] = screen.UNSAFE_getByType(KeyboardAvoidingView).findAllByType('View');
  const layout = { x: 0, y: 0, width: 360, height: 740 };
  await act(async () => fireEvent(frame, 'layout', { persist: jest.fn(), nativeEvent: { layout } }));
  const shown = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await act(async () => DeviceEventEmitter.emit(shown, { endCoordinates: { screenY: 440, height: 300 } }));
  expect(frame).toHaveStyle({ paddingBottom: 300 });
  expect(screen.UNSAFE_getByType(ScrollView).props.keyboardShouldPersistTaps).toBe('handled');
});
