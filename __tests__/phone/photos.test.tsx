import { fireEvent, screen } from '@testing-library/react-native';
import { Asset, type PermissionResponse, requestPermissionsAsync } from 'expo-media-library';
import { Linking, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { openApp } from '../support/phone-app';
import { PROFILE } from '../support/records';

const CAPTURED = Platform.OS === 'ios' ? '/tmp/shot.png' : 'file:///tmp/shot.png';

/** Behaves as the native library does, behind the real one's types. Gives the pictures that it holds. */
function fakeLibrary(granted: boolean) {
  const pictures: string[] = [];
  const status = (granted ? 'granted' : 'denied') as PermissionResponse['status'];
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted, status, canAskAgain: granted, expires: 'never' });
  jest.mocked(Asset.create).mockImplementation(async (uri, album) => {
    if (!granted || album || !uri.startsWith('file:///')) throw new Error('Refused by the photo library');
    if (jest.mocked(releaseCapture).mock.calls.length > 0) throw new Error('The file is gone');
    pictures.push(uri);
    return { id: uri } as Asset;
  });
  return pictures;
}

async function pressSave() {
  await openApp({ profiles: [PROFILE] }, '/charts');
  fireEvent.press(await screen.findByRole('button', { name: 'Save to Photos' }));
  const stage = await screen.findByTestId('chart-stage', { includeHiddenElements: true });
  fireEvent(stage, 'layout', { nativeEvent: { layout: { width: 360, height: 1000 } } });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(captureRef).mockResolvedValue(CAPTURED);
});

test('acceptance 12: with permission to add photos, a picture of the Charts page goes into the library', async () => {
  const pictures = fakeLibrary(true);
  await pressSave();

  expect(await screen.findByText('Saved to Photos')).toBeTruthy();
  expect(pictures).toEqual(['file:///tmp/shot.png']);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(jest.mocked(captureRef).mock.calls[0][0].props).toMatchObject({ testID: 'charts-page', collapsable: false });
  expect(releaseCapture).toHaveBeenCalledWith(CAPTURED);
});

test('a denied permission is explained, with a way to Settings', async () => {
  const pictures = fakeLibrary(false);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await pressSave();

  expect(await screen.findByText(/not allowed to add pictures/)).toBeTruthy();
  expect(pictures).toEqual([]);
  fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));
  expect(openSettings).toHaveBeenCalled();
});

test('a failed save is shown and leaves no file behind', async () => {
  fakeLibrary(true);
  jest.mocked(Asset.create).mockRejectedValue(new Error('No space left'));
  await pressSave();

  expect(await screen.findByText('That did not work. Please try again.')).toBeTruthy();
  expect(releaseCapture).toHaveBeenCalledWith(CAPTURED);
});
