// A browser has no keychain; the site's own database is the most private place it offers.
export { appDatabase as secrets } from './app-database';
