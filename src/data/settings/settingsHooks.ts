import { useDatabaseMutation, useDatabaseQuery } from '../databaseHooks';
import { getSettings, updateSettings } from './settingsRepository';

export function useSettings() {
  return useDatabaseQuery(['settings'], getSettings);
}

export function useUpdateSettings() {
  return useDatabaseMutation(['settings'], updateSettings);
}
