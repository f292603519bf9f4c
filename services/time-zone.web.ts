// A browser's Date follows the system's zone by itself.
export { runtimeZone as deviceZone } from '@/src/domain/time/wall-clock';
