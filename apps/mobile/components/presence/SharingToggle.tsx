import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { useSharingControl } from '../../hooks/presence/use-sharing-control';
import { radii, shadows, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Toggle } from '../ui/Toggle';
import { useIsTextLarge } from '../ui/use-is-text-large';
import { SharingSheet } from './SharingSheet';

const MAX_STACKED_WIDTH = 96;

interface SharingToggleProps {
  /** A pill over the map, instead of a column in the corner of a panel. */
  isFloating?: boolean;
}

/** The compact form of `SharingRow`. */
export function SharingToggle({ isFloating = false }: SharingToggleProps) {
  const { t } = useTranslation('presence');
  const { colors } = useTheme();
  const { status, toggleProps, isSheetOpen, closeSheet } = useSharingControl();
  // With large text, the toggle wraps onto its own line of the panel.
  const isStacked = !useIsTextLarge() && !isFloating;
  const pillStyle = [styles.pill, { backgroundColor: colors.card }];

  return (
    <View style={[isStacked ? styles.column : styles.row, isFloating && pillStyle]}>
      <Toggle {...toggleProps} />
      <AppText
        variant="caption"
        isCentered
        isStrong={isFloating}
        maxFontSizeMultiplier={1.3}
        style={isStacked && styles.stackedCaption}
      >
        {t(`sharing.caption.${status}`)}
      </AppText>
      {isSheetOpen && <SharingSheet onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  pill: {
    ...shadows.floating,
    flexDirection: 'row-reverse',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.pill,
  },
  column: { maxWidth: MAX_STACKED_WIDTH, alignItems: 'center' },
  stackedCaption: { marginTop: -spacing.xs },
});
