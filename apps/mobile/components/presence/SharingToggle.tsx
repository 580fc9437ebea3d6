import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { useSharingControl } from '../../hooks/presence/use-sharing-control';
import { radii, shadows, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Toggle } from '../ui/Toggle';
import { SharingSheet } from './SharingSheet';

/** The pill over the map that switches sharing. */
export function SharingToggle() {
  const { t } = useTranslation('presence');
  const { colors } = useTheme();
  const { status, toggleProps, isSheetOpen, closeSheet } = useSharingControl();

  return (
    <View style={[styles.pill, { backgroundColor: colors.card }]}>
      <Toggle {...toggleProps} />
      <AppText variant="caption" isCentered isStrong maxFontSizeMultiplier={1.3}>
        {t(`sharing.caption.${status}`)}
      </AppText>
      {isSheetOpen && <SharingSheet onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...shadows.floating,
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.pill,
  },
});
