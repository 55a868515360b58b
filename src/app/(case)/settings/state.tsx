export { ChangeStateScreen as default } from '@/features/case/ChangeStateScreen';
