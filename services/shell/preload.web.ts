/** The lazy modules that a browser must fetch while there is a network. */
export const NEEDED_OFFLINE = [
  (): Promise<unknown> => import('@/services/csv/importer'),
  (): Promise<unknown> => import('react-native-view-shot'),
];
