import { haptics } from '@/services/haptics';

export const useHaptics = (): typeof haptics => haptics;
