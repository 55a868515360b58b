export { PaperGuideSheet as default } from '@/features/case/PaperGuideSheet';
