import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { opacities, radii, shadows, sizes, type ColorName } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'floating' | 'filled' | 'secondary' | 'plain';
  color?: ColorName;
  isDisabled?: boolean;
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'floating',
  color = 'accent',
  isDisabled = false,
  isRepeatable,
}: IconButtonProps) {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'floating' && [shadows.floating, { backgroundColor: colors.card }],
        variant === 'filled' && { backgroundColor: colors[color] },
        variant === 'secondary' && { backgroundColor: colors.controlFill },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={variant === 'filled' ? colors.onAccent : colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: opacities.disabled },
});
