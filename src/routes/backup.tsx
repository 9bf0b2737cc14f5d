export { BackupScreen as default } from '@/screens/settings/BackupScreen';
