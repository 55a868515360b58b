export { RentScreen as default } from '@/features/rent/RentScreen';
