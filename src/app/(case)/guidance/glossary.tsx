export { GlossaryScreen as default } from '@/features/guidance/GlossaryScreen';
