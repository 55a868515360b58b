export { CaseDetailsScreen as default } from '@/features/case/CaseDetailsScreen';
