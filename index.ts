import 'expo-router/entry';

import '@/services/launch';
import '@/services/reminders/background-refill';
