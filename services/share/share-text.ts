import { Share } from 'react-native';

export async function sendText(message: string): Promise<'shared' | 'copied'> {
  await Share.share({ message });
  return 'shared';
}
