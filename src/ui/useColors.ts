import { useColorScheme } from 'react-native';

import { colorSchemes, type Colors } from './tokens';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? colorSchemes.dark : colorSchemes.light;
}
