export { BackupScreen as default } from '@/components/shell/LaterScreens';
