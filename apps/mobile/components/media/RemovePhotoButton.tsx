import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface RemovePhotoButtonProps {
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

/** A small badge in the corner of a thumbnail, inside a full-size touch target. */
export function RemovePhotoButton({ label, isDisabled, onPress }: RemovePhotoButtonProps) {
  const { colors } = useTheme();

  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.target}>
      <View style={[styles.badge, { backgroundColor: colors.card }]}>
        <Icon name="close" size={sizes.iconSmall} color={colors.text} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.sm,
  },
  badge: { padding: spacing.xs, borderRadius: radii.pill },
});
