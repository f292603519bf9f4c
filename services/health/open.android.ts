import type { OpenHealthStore } from './types';

export const openHealthStore: OpenHealthStore = async () => (await import('./health-connect')).openHealthConnect();
