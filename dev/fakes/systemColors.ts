import { useColorScheme } from 'react-native';

const SYSTEM_COLORS = {
  light: {
    surface: '#F7F7F9',
    control: '#E4E4E9',
    text: '#111114',
    secondaryText: '#45454C',
    action: '#0050B8',
    destructive: '#B3160E',
  },
  dark: {
    surface: '#26262A',
    control: '#3A3A40',
    text: '#F5F5F7',
    secondaryText: '#C9C9D0',
    action: '#8CBEFF',
    destructive: '#FFA199',
  },
};

/** The colors of controls that the operating system draws, which ignore the app's theme. */
export function useSystemColors() {
  return SYSTEM_COLORS[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
