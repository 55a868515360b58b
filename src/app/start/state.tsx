export { StartStateScreen as default } from '@/features/case/StartStateScreen';
