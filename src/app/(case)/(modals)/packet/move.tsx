export { MoveExhibitScreen as default } from '@/features/packet/MoveExhibitScreen';
