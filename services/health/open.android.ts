import type { OpenHealthStore } from './types';

export const openHealthStore: OpenHealthStore = async () =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- loaded on first use, to keep launch fast
  (require('./health-connect') as typeof import('./health-connect')).openHealthConnect();
