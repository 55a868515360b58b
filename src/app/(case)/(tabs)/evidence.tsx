export { EvidenceScreen as default } from '@/features/evidence/list/EvidenceScreen';
