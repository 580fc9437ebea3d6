import { useColorScheme } from 'react-native';
import { usePreferencesStore } from '../../stores/preferences-store';
import { palettes } from '../../theme/tokens';

const THEMES = {
  light: { colorScheme: 'light', ...palettes.light },
  dark: { colorScheme: 'dark', ...palettes.dark },
} as const;

export function useTheme() {
  const systemScheme = useColorScheme();
  const appearance = usePreferencesStore((state) => state.appearance);
  if (appearance !== 'system') return THEMES[appearance];
  return systemScheme === 'dark' ? THEMES.dark : THEMES.light;
}
