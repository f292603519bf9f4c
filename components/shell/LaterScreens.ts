// What the first screen does not need. A route takes it from here, and its code loads after the launch.
import { lazyCode } from '@/hooks/shell/use-lazy-code';

import { lazyPart, PendingScreen } from './lazy-part';

const screens = lazyCode(() => import('./later-screens'));

export const loadLaterScreens = screens.load;

export const DayAgenda = lazyPart(screens, 'DayAgenda');
export const FindView = lazyPart(screens, 'FindView');
export const HealthSettings = lazyPart(screens, 'HealthSettings');
export const LinkList = lazyPart(screens, 'LinkList');
export const LockSettings = lazyPart(screens, 'LockSettings');
export const PillHistory = lazyPart(screens, 'PillHistory');
export const PillList = lazyPart(screens, 'PillList');
export const ReminderList = lazyPart(screens, 'ReminderList');
export const ReportsView = lazyPart(screens, 'ReportsView');
export const SheetView = lazyPart(screens, 'SheetView');
export const BackupScreen = lazyPart(screens, 'BackupScreen', PendingScreen);
export const ExportScreen = lazyPart(screens, 'ExportScreen', PendingScreen);
export const ImportScreen = lazyPart(screens, 'ImportScreen', PendingScreen);
export const PasswordScreen = lazyPart(screens, 'PasswordScreen', PendingScreen);
export const PillEditor = lazyPart(screens, 'PillEditor', PendingScreen);
export const ProfileEditor = lazyPart(screens, 'ProfileEditor', PendingScreen);
export const ReminderEditor = lazyPart(screens, 'ReminderEditor', PendingScreen);
export const SignInForm = lazyPart(screens, 'SignInForm', PendingScreen);
export const SyncScreen = lazyPart(screens, 'SyncScreen', PendingScreen);
export const TargetEditor = lazyPart(screens, 'TargetEditor', PendingScreen);
