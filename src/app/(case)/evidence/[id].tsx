export { ViewerScreen as default } from '@/features/evidence/viewer/ViewerScreen';
