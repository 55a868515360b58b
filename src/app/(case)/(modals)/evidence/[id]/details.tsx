export { NewDetailsScreen as default } from '@/features/evidence/form/NewDetailsScreen';
