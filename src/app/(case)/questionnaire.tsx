export { QuestionnaireScreen as default } from '@/features/defenses/QuestionnaireScreen';
