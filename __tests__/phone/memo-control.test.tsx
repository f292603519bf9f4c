import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { memoControl } from '@/components/ui/memo-control';

test('a control is drawn again for a new label, not for a new handler, and always calls the newest', () => {
  const drawn = [];
  const Control = memoControl(({ label, onPress }) => {
    drawn.push(label);
    return <Text onPress={onPress}>{label}</Text>;
  });
  const [first, second] = [jest.fn(), jest.fn()];
  render(<Control label="Save" onPress={first} />);
  screen.rerender(<Control label="Save" onPress={second} />);
  fireEvent.press(screen.getByText('Save'), 'the event');
  expect(first).not.toHaveBeenCalled();
  expect(second.mock.calls).toEqual([['the event']]);

  screen.rerender(<Control label="Saved" />);
  expect(drawn).toEqual(['Save', 'Saved']);
  expect(screen.getByText('Saved').props.onPress).toBeUndefined();
});
