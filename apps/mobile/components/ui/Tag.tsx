import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { radii, spacing, typography, type Tone } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TagProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  allowFontScaling?: boolean;
}

export function Tag({ label, tone, icon, allowFontScaling }: TagProps) {
  const { background, foreground } = useTheme().tones[tone];

  return (
    <View style={[styles.tag, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={typography.caption.fontSize} color={foreground} />}
      <AppText
        variant="caption"
        tone={tone}
        isStrong
        allowFontScaling={allowFontScaling}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1, paddingHorizontal: spacing.xxs },
});
