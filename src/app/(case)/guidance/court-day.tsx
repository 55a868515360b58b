export { CourtDayScreen as default } from '@/features/guidance/CourtDayScreen';
