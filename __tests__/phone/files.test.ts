import { readFileSync } from 'node:fs';

import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { pickFile } from '@/services/files/pick-file';
import { sendFile } from '@/services/files/send-file';

import { runOutOfSpace } from '../support/full-disk';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CONTENT = Uint8Array.from(Buffer.from('glucose\n113'));
const copies = new Directory(Paths.cache, 'copies');

/** iOS always hands the app a copy, and Android the original. Unless told not to, the library copies that again. */
function choose() {
  const written = (folder: Directory, name: string) => {
    const file = new File(folder, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(CONTENT);
    return file;
  };
  const original = written(Paths.document, 'log.csv');
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory = true }) => {
    const handed = Platform.OS === 'ios' ? written(copies, 'by-system') : original;
    return { assets: [{ name: 'log.csv', uri: (copyToCacheDirectory ? written(copies, 'by-library') : handed).uri }] };
  });
  return original;
}

afterEach(() => jest.restoreAllMocks());

test('a picked file leaves no copy behind, even before its content is asked for', async () => {
  const original = choose();
  const picked = await pickFile(100);
  expect([copies.list().length, original.exists]).toEqual([0, true]);
  expect([...(await picked.bytes())]).toEqual([...CONTENT]);
});

test('a file that is too large is not read, and leaves no copy', async () => {
  const original = choose();
  const reads = jest.spyOn(File.prototype, 'bytes');
  expect(await pickFile(5)).toMatchObject({ size: CONTENT.length });
  expect(reads).not.toHaveBeenCalled();
  expect([copies.list().length, original.exists]).toEqual([0, true]);
});

test('a file that cannot be read leaves no copy', async () => {
  choose();
  jest.spyOn(File.prototype, 'bytes').mockRejectedValueOnce(new Error('Unreadable'));
  await expect(pickFile(100)).rejects.toThrow('Unreadable');
  expect(copies.list()).toHaveLength(0);
});

test('the iOS picker asks the system for a copy, or the app would delete the original', () => {
  expect(readFileSync('node_modules/expo-document-picker/ios/DocumentPickerModule.swift', 'utf8')).toContain(
    'asCopy: true',
  );
});

test('a file that a full disk cut short is not shared', async () => {
  runOutOfSpace();
  await expect(sendFile({ name: 'backup.json', mimeType: 'application/json', content: CONTENT })).rejects.toMatchObject(
    { failure: 'writeFailed' },
  );
  expect(shareAsync).not.toHaveBeenCalled();
});
