import { darkTheme, lightTheme, type Theme } from '@pairfold/theme';
import { useColorScheme } from 'react-native';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
