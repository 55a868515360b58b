export { GuidanceScreen as default } from '@/features/guidance/GuidanceScreen';
