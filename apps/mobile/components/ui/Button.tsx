import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { opacities, radii, shadows, sizes, spacing, type ColorName } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'success' | 'secondary' | 'danger' | 'plain';

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorName; foreground: ColorName }> = {
  primary: { background: 'accent', foreground: 'onAccent' },
  success: { background: 'success', foreground: 'onAccent' },
  secondary: { background: 'controlFill', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onAccent' },
  plain: { foreground: 'accent' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  size?: 'regular' | 'small';
  /** Replaces `label` for screen readers where several buttons share one label. */
  accessibleLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  size = 'regular',
  accessibleLabel,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  const isSmall = size === 'small';

  return (
    <Touchable
      aria-label={accessibleLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View
        style={[
          styles.pill,
          styles[size],
          background && { backgroundColor: colors[background] },
          variant === 'success' && shadows.success,
        ]}
      >
        <View style={[styles.content, isLoading && styles.hidden]}>
          {icon && (
            <Icon
              name={icon}
              size={isSmall ? sizes.iconSmall : sizes.icon}
              color={colors[foreground]}
            />
          )}
          <AppText
            variant={isSmall ? 'secondary' : 'headline'}
            color={foreground}
            isStrong
            isCentered
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
        {isLoading && (
          <ActivityIndicator
            aria-hidden
            color={colors[foreground]}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    justifyContent: 'center',
    borderRadius: radii.sheet,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  regular: { minHeight: sizes.button },
  small: { minHeight: sizes.buttonSmall },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
  disabled: { opacity: opacities.disabled },
});
