export { NewDateScreen as default } from '@/features/dates/NewDateScreen';
