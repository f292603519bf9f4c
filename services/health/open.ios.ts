import type { OpenHealthStore } from './types';

export const openHealthStore: OpenHealthStore = async () => (await import('./healthkit')).openHealthKit();
