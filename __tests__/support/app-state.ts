import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Tells everything that has listened so far. */
export function setAppState(state: 'active' | 'inactive' | 'background') {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.filter(([event]) => event === 'change');
  return act(async () => listeners.forEach(([, listener]) => listener(state)));
}
