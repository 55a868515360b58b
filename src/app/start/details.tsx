export { StartDetailsScreen as default } from '@/features/case/StartDetailsScreen';
