const AFTER_LAUNCH_MS = 3000;

/** Fetches the lazy modules while there is a network. One that fails now is fetched again when it is used. */
export function preloadForOffline(loadScreens: () => Promise<unknown>): () => void {
  const preload = (): Promise<unknown> =>
    Promise.allSettled([loadScreens(), import('@/services/csv/importer'), import('react-native-view-shot')]);
  const timer = setTimeout(() => void preload(), AFTER_LAUNCH_MS);
  return () => clearTimeout(timer);
}
