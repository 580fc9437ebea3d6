import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';

interface ListEdgeFadeProps {
  surface: 'card' | 'background';
  height: number;
}

/** Blends the rows at the bottom edge of its parent into `surface`, instead of cutting them. */
export function ListEdgeFade({ surface, height }: ListEdgeFadeProps) {
  const color = useTheme().colors[surface];

  return (
    <LinearGradient
      colors={[`${color}00`, color, color]}
      locations={[0, 0.7, 1]}
      style={[styles.fade, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
