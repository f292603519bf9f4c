import { readdirSync } from 'node:fs';

import { demoRecords } from '@/scripts/demo-records';

/** The address of every route file, so that a new screen is tested without being listed. */
export const SCREEN_PATHS = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !/_layout|\+not-found|onboarding/.test(file))
  .map((file) => `/${file}`.replaceAll('\\', '/').replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')
  .map((path) => (path === '/pills/history' ? `${path}?id=${demoRecords().pills[0].id}` : path))
  .sort();
