import { haptics } from '@/services/ui/haptics';

export const useHaptics = (): typeof haptics => haptics;
