export { RestoredScreen as default } from '@/features/backup/RestoredScreen';
