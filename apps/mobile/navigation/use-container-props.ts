import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { useTheme } from '../hooks/core/use-theme';

/** The props that every `NavigationContainer` shares. */
export function useContainerProps() {
  const { colorScheme, colors } = useTheme();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const themeColors = {
    primary: colors.accent,
    background: colors.background,
    card: colors.card,
    text: colors.text,
    border: colors.separator,
    notification: colors.danger,
  };
  return { theme: { ...baseTheme, colors: themeColors }, documentTitle: { enabled: false } };
}
