export { SyncScreen as default } from '@/components/shell/LaterScreens';
