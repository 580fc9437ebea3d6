import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/core/use-theme';
import { spacing } from '../../theme/tokens';

/** Keeps the status bar legible over a map or a photo. */
export function StatusBarFade() {
  const { background } = useTheme().colors;
  const insets = useSafeAreaInsets();

  return (
    <LinearGradient
      colors={[background, `${background}cc`, `${background}00`]}
      style={[styles.fade, { height: insets.top + spacing.lg }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
});
