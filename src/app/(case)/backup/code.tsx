export { RecoveryCodeScreen as default } from '@/features/backup/RecoveryCodeScreen';
