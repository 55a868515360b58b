export { NewNoteScreen as default } from '@/features/evidence/form/NewNoteScreen';
