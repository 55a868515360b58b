export { CountyScreen as default } from '@/features/help/CountyScreen';
