export { EditDateScreen as default } from '@/features/dates/EditDateScreen';
