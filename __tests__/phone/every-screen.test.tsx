import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { palettes } from '@/constants/colors';
import { demoRecords } from '@/scripts/demo-records';

import { openApp } from '../support/phone-app';
import { SCREEN_PATHS } from '../support/screens';

async function expectToRender(records, path: string) {
  await openApp(records, path);
  await screen.findAllByRole('heading');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.queryByText(/Something went wrong|Nothing here/)).toBeNull();
  expect(screen.queryByLabelText('Loading')).toBeNull();
  expect(screen).toHavePathname(path.split('?')[0]);
}

test('/onboarding renders', () => expectToRender({}, '/onboarding'));

const records = demoRecords();
test.each(SCREEN_PATHS)('%s renders', (path) => expectToRender(path === SCREEN_PATHS[0] ? records : {}, path));

test('screens have their compiled styles, and the tab bar a line on top only', async () => {
  await openApp({});
  await screen.findByRole('tab', { name: 'Logs' });
  const bar = screen.root.find(({ type, props }) => type === 'View' && props.role === 'navigation');
  expect(bar).toHaveStyle({ borderTopWidth: 1, borderColor: palettes.light.divider });
  expect(StyleSheet.flatten(bar.props.style)).not.toHaveProperty('borderWidth');
});
