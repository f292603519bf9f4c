import type { ReactNode, RefObject } from 'react';
import type { View } from 'react-native';

export function SaveToPhotos(_props: { page: RefObject<View | null> }): ReactNode {
  return null;
}
