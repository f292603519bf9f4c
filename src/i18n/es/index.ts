import type { Catalogue } from '@/src/i18n/languages';

import { account } from './account';
import { browser } from './browser';
import { charts } from './charts';
import { common } from './common';
import { csv } from './csv';
import { device } from './device';
import { doses } from './doses';
import { entries } from './entries';
import { pills } from './pills';
import { profiles } from './profiles';
import { readings } from './readings';
import { reminders } from './reminders';
import { reports } from './reports';
import { settings } from './settings';
import { sheet } from './sheet';
import { sync } from './sync';
import system from './system.json';

export const es: Catalogue = {
  account,
  browser,
  charts,
  common,
  csv,
  device,
  doses,
  entries,
  pills,
  profiles,
  readings,
  reminders,
  reports,
  settings,
  sheet,
  sync,
  system,
};
