import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

const guards = new Set<(event: Event) => void>();
// The root layout loads this, so that it comes before the router's listener, which removes a screen without asking.
addEventListener('popstate', (event) => guards.forEach((guard) => guard(event)));

/** While there is a draft, the browser's Back calls `onBack` instead, and it asks before reloading or closing the page. */
export function useBrowserExits(isDirty: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isDirty) return;
    const [state, address] = [history.state, location.href];
    const askFirst = (event: Event): void => event.preventDefault();
    function stay(event: Event): void {
      if (!navigation.isFocused()) return;
      event.stopImmediatePropagation();
      history.pushState(state, '', address);
      onBack();
    }
    guards.add(stay);
    addEventListener('beforeunload', askFirst);
    return () => {
      guards.delete(stay);
      removeEventListener('beforeunload', askFirst);
    };
  }, [isDirty, navigation, onBack]);
}
