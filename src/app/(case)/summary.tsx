export { SummaryScreen as default } from '@/features/packet/SummaryScreen';
