export { RentEntryScreen as default } from '@/features/rent/RentEntryScreen';
