import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { radii, spacing } from '../../theme/tokens';

const GRABBER_WIDTH = 36;
const GRABBER_HEIGHT = 5;

export function Grabber() {
  const { colors } = useTheme();
  return <View style={[styles.grabber, { backgroundColor: colors.separator }]} />;
}

const styles = StyleSheet.create({
  grabber: {
    alignSelf: 'center',
    width: GRABBER_WIDTH,
    height: GRABBER_HEIGHT,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
  },
});
