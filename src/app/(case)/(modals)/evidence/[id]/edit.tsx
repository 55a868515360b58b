export { EditEvidenceScreen as default } from '@/features/evidence/form/EditEvidenceScreen';
