export { RecoveryScreen as default } from '@/features/startup/RecoveryScreen';
