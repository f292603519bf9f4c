import type { OpenHealthStore } from './types';

/** A browser has no health store. */
export const openHealthStore: OpenHealthStore = async () => null;
