export { ClerkScreen as default } from '@/features/guidance/ClerkScreen';
