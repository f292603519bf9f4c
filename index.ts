import '@/services/launch';
import 'expo-router/entry';

import '@/services/reminders/background-refill';
