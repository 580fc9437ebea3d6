import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { radii, shadows, sizes, spacing, type Tone } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import type { LabeledAction } from './types';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  /** Replaces the icon. */
  leading?: ReactNode;
  title: string;
  message?: string;
  action?: LabeledAction;
  onDismiss?: () => void;
  isFloating?: boolean;
}

export function Notice({
  tone,
  icon,
  leading,
  title,
  message,
  action,
  onDismiss,
  isFloating,
}: NoticeProps) {
  const { t } = useTranslation();
  const { background, foreground } = useTheme().tones[tone];

  return (
    <View
      style={[
        styles.notice,
        action && styles.topAligned,
        isFloating && shadows.floating,
        { backgroundColor: background },
      ]}
    >
      {leading ?? <Icon name={icon} color={foreground} />}
      <View style={styles.body}>
        <View accessible role="alert">
          <AppText variant="secondary" tone={tone} isStrong>
            {title}
          </AppText>
          {message ? (
            <AppText variant="caption" tone={tone}>
              {message}
            </AppText>
          ) : null}
        </View>
        {action && (
          <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText variant="secondary" tone={tone} isStrong style={styles.actionLabel}>
              {action.label}
            </AppText>
            <Icon name="chevron-right" size={sizes.iconSmall} color={foreground} />
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <Touchable aria-label={t('actions.dismiss')} onPress={onDismiss} style={styles.dismiss}>
          <Icon name="close" color={foreground} />
        </Touchable>
      )}
    </View>
  );
}

// Negative margins let the touch targets extend into the notice's padding.
const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  topAligned: { alignItems: 'flex-start' },
  body: { flex: 1 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.md,
  },
  actionLabel: { flexShrink: 1 },
  dismiss: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -spacing.md,
    marginStart: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
