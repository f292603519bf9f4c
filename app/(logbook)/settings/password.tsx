export { PasswordScreen as default } from '@/components/shell/LaterScreens';
