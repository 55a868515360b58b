export { StagesScreen as default } from '@/features/guidance/StagesScreen';
