import { File } from 'expo-file-system';
import { Platform } from 'react-native';

/** The next write runs out of space. Android's library ignores how many bytes its one system call took. */
export function runOutOfSpace() {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (content) {
    write.call(this, content.slice(0, content.length / 2));
    if (Platform.OS === 'ios' || typeof content === 'string') throw new Error('No space left on device');
  });
}
