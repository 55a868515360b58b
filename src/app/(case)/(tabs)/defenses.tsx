export { DefensesScreen as default } from '@/features/defenses/DefensesScreen';
