export { LockedOutScreen as default } from '@/features/help/LockedOutScreen';
