/** The one way to the CSV parser, so that it stays out of the launch bundle. Export shares it. */
export const loadImporter = (): Promise<typeof import('./importer')> => import('./importer');
