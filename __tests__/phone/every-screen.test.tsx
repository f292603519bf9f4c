import { act, screen } from '@testing-library/react-native';

import { demoRecords } from '@/scripts/demo-records';

import { openApp } from '../support/phone-app';
import { SCREEN_PATHS } from '../support/screens';

async function expectToRender(records, path: string) {
  await openApp(records, path);
  await screen.findAllByRole('heading');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.queryByText(/Something went wrong|Nothing here/)).toBeNull();
  expect(screen.queryByLabelText('Loading')).toBeNull();
  expect(screen).toHavePathname(path);
}

test('/onboarding renders', () => expectToRender({}, '/onboarding'));

const records = demoRecords();
test.each(SCREEN_PATHS)('%s renders', (path) => expectToRender(path === SCREEN_PATHS[0] ? records : {}, path));
