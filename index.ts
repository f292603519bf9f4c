import 'expo-router/entry';

import '@/services/shell/launch';
import '@/services/reminders/background-refill';
