export { AddEvidenceSheet as default } from '@/features/evidence/add/AddEvidenceSheet';
