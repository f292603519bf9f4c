import { fireEvent, screen } from '@testing-library/react-native';

import { PROFILE } from '../support/records';
import { openApp } from '../support/phone-app';

test('a reading is added through the sheet and appears in the log', async () => {
  const store = await openApp({ profiles: [PROFILE] });
  fireEvent.press(await screen.findByRole('button', { name: 'Add reading' }));
  fireEvent.changeText(await screen.findByLabelText('Glucose (mg/dL)'), '126');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('button', { name: /^126 mg\/dL, In range/ })).toBeTruthy();
  expect(await store.readings.live(PROFILE.id)).toMatchObject([{ glucoseMgdl: 126, source: 'manual' }]);
});
